import { loadAsync } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { useDevice } from '../../contexts/device';
import { readOrRestoreSession, type Session } from '../../contexts/session';
import { interfaceFonts } from '../../theme/fonts';
import { restoreLanguage } from '../../utils/language';

interface Props {
  children(storedSession: Session | null): ReactNode;
}

/** Holds the splash until the session, fonts and language are read. The app opens even if one fails. */
export function Startup({ children }: Props): ReactNode {
  const { tokenVault } = useDevice();
  const [session, setSession] = useState<Session | null>();
  useEffect(() => {
    void Promise.allSettled([
      readOrRestoreSession(tokenVault),
      loadAsync(interfaceFonts),
      restoreLanguage(),
    ]).then(([stored]) => {
      setSession(stored.status === 'fulfilled' ? stored.value : null);
      return hideAsync();
    });
  }, [tokenVault]);
  return session === undefined ? null : children(session);
}
