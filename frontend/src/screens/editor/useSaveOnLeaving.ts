import type { Post } from '@porchlight/common/contracts/posts';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/feedback';
import { useUnloadGuard } from '../../components/useWebPage';
import { confirmDiscard } from '../../features/forms/useDiscardGuard';
import { useDiscardDraft } from '../../features/posts/useDrafts';
import { postKey } from '../../services/posts';
import { onAppState } from '../../utils/appState';
import { isBlank, type DraftSession } from './DraftSession';
import { matchesPost } from './publish/content';
import { askAboutUnpublishedChanges } from './publish/questions';
import { useDraftSession, useEditing } from './sessionContext';

const isUnpublishedEdit = ({ draft, store, isPublishing, hasEnded }: DraftSession): boolean =>
  !!draft.version && store.getState().saving !== 'untouched' && !isPublishing && !hasEnded;

/** Saves the last keystrokes and photos on Back and on backgrounding. It asks only about an edit, or if that fails. */
export function useSaveOnLeaving(): void {
  const { t } = useTranslation();
  const session = useDraftSession();
  const navigation = useNavigation();
  const client = useQueryClient();
  const failed = useEditing((state) => state.saving === 'failed');

  useEffect(
    () =>
      onAppState((state) => {
        session.send({ type: 'report' });
        if (state === 'active') void session.catchUp();
      }),
    [session],
  );

  useEffect(() => session.open(), [session]);

  useUnloadGuard(() => failed || session.hasPendingWork);

  useEffect(() => navigation.addListener('focus', () => void session.catchUp()), [navigation, session]);

  // A blank draft is not stored, so nothing else would free the photos that were added to it and removed.
  const discardDraft = useDiscardDraft(session.draft.groupId);
  const tidyUp = useEffectEvent(() => {
    const { draft } = session;
    if (isBlank(draft) && Object.keys(draft.copies).length) void discardDraft(draft);
  });
  useEffect(() => () => tidyUp(), []);

  const mayLeave = useEffectEvent(async (): Promise<boolean> => {
    await session.collect().catch(() => undefined);
    if (!session.isSafe) await session.change({});
    if (!session.isSafe) return confirmDiscard(t('editor.notSaved'));
    if (!isUnpublishedEdit(session)) return true;
    const { draft } = session;
    const post = client.getQueryState<Post>(postKey(draft.groupId, draft.postId));
    const isUnchanged = post?.data && !post.error && matchesPost(draft, post.data);
    const answer = isUnchanged ? 'discard' : await askAboutUnpublishedChanges();
    if (answer === 'discard') {
      session.end();
      await discardDraft(draft);
    }
    return !!answer;
  });

  useEffect(() => {
    let stage: 'open' | 'asking' | 'released' = 'open';
    return navigation.addListener('beforeRemove', async (event) => {
      // A browser's page answers at once. A phone's takes a moment, and the screen waits for it.
      session.send({ type: 'blur' });
      session.send({ type: 'report' });
      if (stage === 'released' || (session.isSafe && !isUnpublishedEdit(session))) {
        if (session.isPublishing) showToast(t('editor.background.pending'));
        return;
      }
      event.preventDefault();
      if (stage === 'asking') return;
      stage = 'asking';
      stage = (await mayLeave().finally(() => (stage = 'open'))) ? 'released' : 'open';
      if (stage === 'released' && session.isOpen) navigation.dispatch(event.data.action);
    });
  }, [navigation, session, t]);
}
