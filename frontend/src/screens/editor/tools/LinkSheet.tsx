import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/Sheet';
import { LinkForm, type LinkChoice } from './LinkForm';
import { useDraftSession } from '../sessionContext';

interface Props {
  open: boolean;
  onClose(): void;
}

export function LinkSheet({ open, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { send } = useDraftSession();
  const chosen = useRef<LinkChoice>(undefined);

  function choose(choice: LinkChoice): void {
    chosen.current = choice;
    onClose();
  }

  // The page can take the focus back only once the sheet has let go of it.
  function apply(): void {
    if (chosen.current) send({ type: 'setLink', ...chosen.current });
    chosen.current = undefined;
  }

  return (
    <Sheet open={open} onClose={onClose} onGone={apply} title={t('editor.tools.link')}>
      <LinkForm onDone={choose} />
    </Sheet>
  );
}
