import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useMemo, useState, type ReactNode } from 'react';
import type { TokenVault } from '../device/tokenVault';
import { useDevice } from './device';
import { useRequired } from './required';

const SIGNED_IN_USER = 'signedInUser';

export interface Session {
  token: string;
  userId: string;
}

interface SessionState {
  session: Session | null;
  /** The server ended the last session, not the user. */
  wasRefused: boolean;
  begin(session: Session): Promise<void>;
  end(how: 'refused' | 'signedOut'): Promise<void>;
}

/** An iPhone's keychain outlives a reinstall and AsyncStorage does not, so a session needs both. */
export async function readStoredSession(vault: TokenVault): Promise<Session | null> {
  const [token, userId] = await Promise.all([vault.read(), AsyncStorage.getItem(SIGNED_IN_USER)]);
  return token && userId ? { token, userId } : null;
}

const ended = new WeakSet<Session>();

/** True from the very call that ends it. React draws that later, and a wipe may come in between. */
export const hasEnded = (session: Session): boolean => ended.has(session);

const Sessions = createContext<SessionState | null>(null);

export function SessionProvider({
  initial,
  children,
}: {
  initial: Session | null;
  children: ReactNode;
}): ReactNode {
  const { tokenVault } = useDevice();
  const [state, setState] = useState({ session: initial, wasRefused: false });
  const value = useMemo<SessionState>(
    () => ({
      ...state,
      async begin(session) {
        await Promise.all([
          tokenVault.write(session.token),
          AsyncStorage.setItem(SIGNED_IN_USER, session.userId),
        ]);
        setState({ session, wasRefused: false });
      },
      async end(how) {
        if (state.session) ended.add(state.session);
        // The server also closes the socket of a session that its user has just ended.
        setState((present) =>
          how === 'refused' && present.session !== state.session
            ? present
            : { session: null, wasRefused: how === 'refused' },
        );
        // Another browser tab may have signed in afresh.
        if ((await tokenVault.read()) !== state.session?.token) return;
        await Promise.all([tokenVault.clear(), AsyncStorage.removeItem(SIGNED_IN_USER)]);
      },
    }),
    [state, tokenVault],
  );
  return <Sessions value={value}>{children}</Sessions>;
}

export const useSessionState = (): SessionState => useRequired(Sessions, 'SessionProvider');

/** For the screens that only a signed-in user sees. */
export function useSession(): Session {
  const { session } = useSessionState();
  if (!session) throw new Error('This component needs a signed-in user.');
  return session;
}
