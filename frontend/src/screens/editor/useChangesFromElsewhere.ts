import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { showToast } from '../../components/feedback';
import { onDraftReplaced } from '../../services/stores/drafts';
import { i18n } from '../../utils/i18n';
import type { ScreenProps } from '../../utils/routes';
import { useDraftSession } from './sessionContext';

/** Keeps the open draft in step with what syncing does to its stored copy. */
export function useChangesFromElsewhere(): void {
  const session = useDraftSession();
  const navigation = useNavigation<ScreenProps<'PostEditor'>['navigation']>();
  useEffect(() => {
    void session.catchUp();
    return onDraftReplaced(({ id, next }) => {
      if (id !== session.draft.id) return;
      if (next?.id === id) return void session.catchUp();
      if (next) {
        const { postId, basedOn, isSecondVersion } = next;
        void session.change({ id: next.id, postId, basedOn, isSecondVersion });
        navigation.setParams({ draftId: next.id });
      } else if (session.isSafe && navigation.isFocused()) {
        session.end();
        navigation.goBack();
        showToast(i18n.t('editor.drafts.endedElsewhere'));
      }
    });
  }, [session, navigation]);
}
