import { FontDisplay, loadAsync } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { showToast } from '../../components/feedback';
import { useDevice } from '../../contexts/device';
import { readOrRestoreSession, type Session } from '../../contexts/session';
import type { Device } from '../../device/Device';
import { interfaceFonts } from '../../theme/fonts';
import { useOnline } from '../../utils/appState';
import { i18n, restoreLanguage, setLanguage } from '../../utils/i18n';

const swappedFonts = Object.fromEntries(
  Object.entries(interfaceFonts).map(([face, uri]) => [face, { uri, display: FontDisplay.SWAP }]),
);

interface Props {
  loadSignedInApp(device: Device): Promise<void>;
  children(storedSession: Session | null): ReactNode;
}

/** Holds the splash until the first screen can be drawn. The app opens even if a part of that fails. */
export function Startup({ loadSignedInApp, children }: Props): ReactNode {
  const device = useDevice();
  const [session, setSession] = useState<Session | null>();
  useEffect(() => {
    async function start(): Promise<void> {
      const stored = readOrRestoreSession(device.tokenStore).catch(() => null);
      await Promise.allSettled([stored.then((found) => found && loadSignedInApp(device)), restoreLanguage()]);
      const fonts = loadAsync(swappedFonts).catch(() => undefined);
      // A browser draws in its own font until these have come.
      if (!device.webPage) await fonts;
      setSession(await stored);
      await hideAsync();
    }
    void start();
  }, [device, loadSignedInApp]);
  return session === undefined ? null : children(session);
}

/** Switches to the account's language. A browser fetches the catalogue, so offline it waits for the connection. */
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
