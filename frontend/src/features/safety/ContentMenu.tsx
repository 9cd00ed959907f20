import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import type { ReportSubject } from './ReportSheet';
import { useSafetyMenu } from './useSafetyMenu';

interface SheetProps extends ComponentProps<typeof MenuSheet> {
  /** Left out for what is not sent yet. */
  subject: ReportSubject | undefined;
  onBlocked?(): void;
}

/** The menu of something that someone wrote. Report and Block go above its destructive items. */
export function ContentMenuSheet({ subject, items, onBlocked, ...sheet }: SheetProps): ReactNode {
  const { itemsFor, reportSheet } = useSafetyMenu(onBlocked);
  const usual = items.filter((item) => item && !item.danger);
  const destructive = items.filter((item) => item && item.danger);
  return (
    <>
      <MenuSheet {...sheet} items={[...usual, ...(subject ? itemsFor(subject) : []), ...destructive]} />
      {reportSheet}
    </>
  );
}

type Props = Omit<SheetProps, 'open' | 'onClose'> &
  Pick<ComponentProps<typeof IconButton>, 'label' | 'size' | 'tone'>;

/** The same behind a button. Until its first tap it is only the button, so a list can have one in each row. */
export function ContentMenu({ label, size, tone, ...menu }: Props): ReactNode {
  // It keeps what it was opened on, though its row may be recycled meanwhile.
  const [shown, setShown] = useState<Omit<SheetProps, 'onClose'>>();
  const current = shown?.subject?.id === menu.subject?.id ? menu : undefined;
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={label}
        size={size}
        tone={tone}
        onPress={() => setShown({ ...menu, open: true })}
      />
      {shown && (
        <ContentMenuSheet {...shown} {...current} onClose={() => setShown({ ...shown, open: false })} />
      )}
    </>
  );
}
