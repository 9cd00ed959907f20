import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { showError } from '../../components/feedback';
import { useSession } from '../../contexts/session';
import { blankDraft, saveDraft, titleFromEntry } from '../../services/stores/drafts';
import { dayOf } from '../../utils/dates';
import { paramsOf, type AnyEntry } from '../../utils/shownEntry';

export interface GroupQuestion {
  open: boolean;
  onClose(): void;
  onChoose(groupId: string): void;
}

/** Opens the post editor on an entry. A personal one belongs to no group, so `GroupPickerSheet` asks first. */
export function useWritePost(): [write: (entry: AnyEntry) => void, question: GroupQuestion] {
  const navigation = useNavigation();
  const { userId } = useSession();
  const [waiting, setWaiting] = useState<AnyEntry>();
  const write = (entry: AnyEntry): void => {
    if (entry.groupId) navigation.navigate('PostEditor', { groupId: entry.groupId, ...paramsOf(entry) });
    else setWaiting(entry);
  };
  const onClose = (): void => setWaiting(undefined);

  function onChoose(groupId: string): void {
    onClose();
    if (!waiting) return;
    const params = paramsOf(waiting);
    if (params) return navigation.navigate('PostEditor', { groupId, ...params });
    // The server knows nothing of the phone's own events, so their posts get a title and a date but no link.
    const draft = { ...blankDraft(groupId), title: titleFromEntry(waiting), date: dayOf(waiting.start) };
    saveDraft(userId, draft).then(
      () => navigation.navigate('PostEditor', { groupId, draftId: draft.id }),
      showError,
    );
  }

  return [write, { open: !!waiting, onClose, onChoose }];
}
