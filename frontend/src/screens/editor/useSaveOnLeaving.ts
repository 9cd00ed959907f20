import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useUnloadGuard } from '../../components/useWebPage';
import { useWords } from '../../contexts/words';
import { useDiscardDraft } from '../../features/drafts/useDiscardDraft';
import { confirmDiscard } from '../../features/forms/confirmDiscard';
import { onAppState } from '../../utils/appState';
import { isBlank } from './DraftSession';
import { useDraftSession, useEditing } from './sessionContext';

/** Saves the last keystrokes on Back and on backgrounding, and asks before leaving only if that fails. */
export function useSaveOnLeaving(): void {
  const { t } = useWords();
  const session = useDraftSession();
  const navigation = useNavigation();
  const failed = useEditing((state) => state.saving === 'failed');

  useEffect(
    () =>
      onAppState((state) => {
        session.send({ type: 'report' });
        if (state === 'active') void session.catchUp();
      }),
    [session],
  );

  useUnloadGuard(() => failed);

  useEffect(() => navigation.addListener('focus', () => void session.catchUp()), [navigation, session]);

  // A blank draft is not stored, so nothing else would free the photos that were added to it and removed.
  const discardDraft = useDiscardDraft(session.draft.groupId);
  const tidyUp = useEffectEvent(() => {
    const { draft } = session;
    if (isBlank(draft) && Object.keys(draft.copies).length) void discardDraft(draft);
  });
  useEffect(() => () => tidyUp(), []);

  useEffect(() => {
    let released = false;
    async function mayLeave(): Promise<boolean> {
      await session.collect().catch(() => undefined);
      if (!session.isSafe) await session.change({});
      return session.isSafe || confirmDiscard(t('editor.notSaved'));
    }
    return navigation.addListener('beforeRemove', async (event) => {
      // A browser's page answers at once. A phone's takes a moment, and the screen waits for it.
      session.send({ type: 'blur' });
      session.send({ type: 'report' });
      if (released || session.isSafe) return;
      event.preventDefault();
      released = await mayLeave();
      if (released) navigation.dispatch(event.data.action);
    });
  }, [navigation, session, t]);
}
