import type { ReactNode } from 'react';
import { Sheet } from '../../../components/Sheet';
import { useAfterSheet } from '../../../components/useAfterSheet';
import { EntryRow } from '../../../features/calendarEntries/EntryRow';
import { factsOnDay } from '../../../features/calendarEntries/entryWords';
import type { ShownEntry } from '../../../utils/shownEntry';
import type { Pile } from './PileBlock';

interface Props extends Pile {
  day: string;
  open: boolean;
  onClose(): void;
  onOpen(entry: ShownEntry): void;
}

export function PileSheet({ entries, hours, day, open, onClose, onOpen }: Props): ReactNode {
  const { closeThen, onGone } = useAfterSheet(onClose);
  return (
    <Sheet open={open} onClose={onClose} onGone={onGone} title={hours} gap={4}>
      {entries.map((entry) => (
        <EntryRow
          key={entry.key}
          entry={entry}
          facts={factsOnDay(entry, day)}
          onPress={() => closeThen(() => onOpen(entry))}
        />
      ))}
    </Sheet>
  );
}
