import { loadAsync } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { showToast } from '../../components/feedback';
import { useDevice } from '../../contexts/device';
import { readOrRestoreSession, type Session } from '../../contexts/session';
import { interfaceFonts } from '../../theme/fonts';
import { useOnline } from '../../utils/appState';
import { i18n, restoreLanguage, setLanguage } from '../../utils/i18n';

interface Props {
  children(storedSession: Session | null): ReactNode;
}

/** Holds the splash until the session, fonts and language are read. The app opens even if one fails. */
export function Startup({ children }: Props): ReactNode {
  const { tokenStore } = useDevice();
  const [session, setSession] = useState<Session | null>();
  useEffect(() => {
    void Promise.allSettled([
      readOrRestoreSession(tokenStore),
      loadAsync(interfaceFonts),
      restoreLanguage(),
    ]).then(([stored]) => {
      setSession(stored.status === 'fulfilled' ? stored.value : null);
      return hideAsync();
    });
  }, [tokenStore]);
  return session === undefined ? null : children(session);
}

/** Speaks the account's language. A browser fetches the catalogue, so offline it waits for the connection. */
export function useAccountLanguage(language: string | undefined): void {
  const { webPage } = useDevice();
  const online = useOnline();
  useEffect(() => {
    if (!language) return;
    setLanguage(language).catch(() => {
      if (!online || !webPage) return;
      // A tab that has outlived its release asks for a file that the server no longer has.
      const { t } = i18n;
      showToast(t('general.languageNotLoaded'), { label: t('general.reload'), onPress: webPage.reload });
    });
  }, [language, online, webPage]);
}
