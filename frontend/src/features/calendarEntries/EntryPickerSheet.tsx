import type { ReactNode } from 'react';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useWords } from '../../contexts/words';
import type { EntryParams } from '../../utils/routes';
import { paramsOf, type ShownEntry } from '../../utils/shownEntry';
import { EntryChoices } from './EntryChoices';

interface Props {
  groupId: string;
  open: boolean;
  onClose(): void;
  onChoose(entry: ShownEntry, params: EntryParams): void;
}

/** Picks the entry that a post in this group is about. It closes itself on a choice. */
export function EntryPickerSheet({ groupId, open, onClose, onChoose }: Props): ReactNode {
  const { t } = useWords();

  function choose(entry: ShownEntry): void {
    const params = paramsOf(entry);
    if (params) onChoose(entry, params);
    onClose();
  }

  return (
    <Sheet open={open} onClose={onClose} title={t('calendar.picker.title')} gap={4}>
      <Text kind="meta">{t('calendar.picker.privacy')}</Text>
      <EntryChoices groupId={groupId} onChoose={choose} />
    </Sheet>
  );
}
