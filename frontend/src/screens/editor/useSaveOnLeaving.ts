import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { confirm } from '../../components/feedback';
import { useDraftSession } from './sessionContext';

/** Saves the last keystrokes on Back and on backgrounding, and asks before leaving only if that fails. */
export function useSaveOnLeaving(): void {
  const { t } = useTranslation();
  const session = useDraftSession();
  const navigation = useNavigation();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => session.send({ type: 'report' }));
    return () => subscription.remove();
  }, [session]);

  useEffect(() => {
    let released = false;
    async function mayLeave(): Promise<boolean> {
      await session.collect().catch(() => undefined);
      if (!session.isSafe) await session.change({});
      if (session.isSafe) return true;
      return confirm({
        title: t('general.discard.title'),
        message: t('editor.notSaved'),
        action: t('general.discard.leave'),
        cancelLabel: t('general.discard.stay'),
        danger: true,
      });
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
