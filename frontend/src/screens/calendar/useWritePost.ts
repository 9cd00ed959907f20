import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { EntryParams } from '../../utils/routes';
import { paramsOf, type AnyEntry } from '../../utils/shownEntry';

export interface GroupQuestion {
  open: boolean;
  onClose(): void;
  onChoose(groupId: string): void;
}

/** Opens the post editor on an entry. A personal one belongs to no group, so `GroupPickerSheet` asks first. */
export function useWritePost(): [write: (entry: AnyEntry) => void, question: GroupQuestion] {
  const navigation = useNavigation();
  const [waiting, setWaiting] = useState<EntryParams>();
  const write = useCallback(
    (entry: AnyEntry) => {
      const params = paramsOf(entry);
      if (entry.groupId) navigation.navigate('PostEditor', { groupId: entry.groupId, ...params });
      else setWaiting(params);
    },
    [navigation],
  );
  const onClose = (): void => setWaiting(undefined);

  function onChoose(groupId: string): void {
    onClose();
    if (waiting) navigation.navigate('PostEditor', { groupId, ...waiting });
  }

  return [write, { open: !!waiting, onClose, onChoose }];
}
