import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { showToast } from '../../../components/feedback';
import { useUnloadGuard } from '../../../components/useWebPage';
import { draftPhotosOf } from '../../../features/photos/useDraftPhotos';
import { useMediaAccess } from '../../../services/media';
import { listDrafts } from '../../../services/stores/drafts';
import { describeError } from '../../../utils/errors';
import { i18n } from '../../../utils/i18n';
import {
  isAnyDraftPublishing,
  publishDraft,
  publishEvents,
  sessionOf,
  stopAllPublishing,
} from './publishDraft';

/** Sends the posts that the app's closing cut short, and says how each ended once its editor is closed. */
export function useBackgroundPublishing(): void {
  const access = useMediaAccess();
  const client = useQueryClient();
  const navigation = useNavigation();

  useEffect(() => {
    const { userId } = access;
    let isSignedIn = true;
    void listDrafts(userId).then((drafts) => {
      for (const draft of drafts.filter(({ publishing }) => isSignedIn && publishing === 'pending'))
        void publishDraft(sessionOf(userId, draft, true), {
          client,
          photos: draftPhotosOf(access, draft.groupId),
        });
    });
    return () => {
      isSignedIn = false;
      stopAllPublishing();
    };
  }, [access, client]);

  useEffect(
    () =>
      publishEvents.add((event) => {
        // A late reply may be to whoever was signed in before.
        if (event.session.isOpen || event.session.userId !== access.userId) return;
        const { t } = i18n;
        const { id: draftId, groupId, postId, title } = event.session.draft;
        const label = t('editor.background.open');
        if (event.result === 'stored') {
          showToast(t('editor.background.published', { title }), {
            label,
            onPress: () => navigation.navigate('Post', { groupId, postId }),
          });
        } else if (event.result === 'failed') {
          showToast(t('editor.background.failed', { reason: describeError(event.error) }), {
            label,
            onPress: () => navigation.dispatch(StackActions.push('PostEditor', { groupId, draftId })),
          });
        }
      }),
    [access, navigation],
  );

  // With the tab closed, friends would get nothing until the next visit.
  useUnloadGuard(isAnyDraftPublishing);
}
