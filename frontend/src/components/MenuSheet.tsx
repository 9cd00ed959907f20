import type { ReactNode } from 'react';
import { SettingsCard } from './SettingsCard';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';
import { Sheet, useAfterSheet } from './Sheet';

export type MenuItem = SettingsRowProps & { onPress(): void };

interface Props {
  open: boolean;
  onClose(): void;
  title: string;
  /** False leaves an item out. Items with `chosen` make it a picker. */
  items: (MenuItem | false | undefined)[];
}

/** A choice applies at once. An action waits until the sheet has gone, so that it may open another. */
export function MenuSheet({ items, ...sheet }: Props): ReactNode {
  const { closeThen, onGone } = useAfterSheet(sheet.onClose);

  function pick({ chosen, onPress }: MenuItem): void {
    if (chosen === undefined) return closeThen(onPress);
    onPress();
    sheet.onClose();
  }

  return (
    <Sheet {...sheet} onGone={onGone}>
      <SettingsCard>
        {items.map(
          (item, index) =>
            item && (
              <SettingsRow
                key={index}
                trailing={item.chosen === undefined ? null : undefined}
                {...item}
                onPress={() => pick(item)}
              />
            ),
        )}
      </SettingsCard>
    </Sheet>
  );
}
