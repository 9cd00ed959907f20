import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import type { TokenStore } from '../device/Device';
import { useDevice } from './device';
import { useRequired } from './required';

const SIGNED_IN_USER = 'signedInUser';

export interface Session {
  token: string;
  userId: string;
}

interface SessionState {
  session: Session | null;
  /** The present session, or else the one that ended last. */
  lastSession: Session | null;
  /** The server ended the last session, not the user. */
  wasRefused: boolean;
  begin(session: Session): Promise<void>;
  /** Signing out resolves once the user's screens have unmounted. */
  end(how: 'refused' | 'signedOut'): Promise<void>;
}

/** An iPhone's keychain outlives a reinstall and AsyncStorage does not, so a session needs both. */
export async function readStoredSession(tokenStore: TokenStore): Promise<Session | null> {
  const [token, userId] = await Promise.all([tokenStore.read(), AsyncStorage.getItem(SIGNED_IN_USER)]);
  return token && userId ? { token, userId } : null;
}

const storeSession = (tokenStore: TokenStore, { token, userId }: Session): Promise<unknown> =>
  Promise.all([tokenStore.write(token), AsyncStorage.setItem(SIGNED_IN_USER, userId)]);

export async function readOrRestoreSession(tokenStore: TokenStore): Promise<Session | null> {
  const stored = await readStoredSession(tokenStore);
  const restored = stored ? null : await tokenStore.restore?.();
  if (restored) await storeSession(tokenStore, restored);
  return restored ?? stored;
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
  const { tokenStore } = useDevice();
  const [state, setState] = useState({ session: initial, lastSession: initial, wasRefused: false });
  const awaitingCommit = useRef<(() => void)[]>([]);
  useEffect(() => awaitingCommit.current.splice(0).forEach((resolve) => resolve()), [state]);
  const value = useMemo<SessionState>(
    () => ({
      ...state,
      async begin(session) {
        await storeSession(tokenStore, session);
        setState({ session, lastSession: session, wasRefused: false });
      },
      async end(how) {
        if (state.session) ended.add(state.session);
        const unmounted =
          how === 'signedOut' && new Promise<void>((resolve) => awaitingCommit.current.push(resolve));
        // The server also closes the socket of a session that its user has just ended.
        setState((present) =>
          how === 'refused' && present.session !== state.session
            ? present
            : { ...present, session: null, wasRefused: how === 'refused' },
        );
        // Another browser tab may have signed in afresh.
        if ((await tokenStore.read()) === state.session?.token)
          await Promise.all([tokenStore.clear(), AsyncStorage.removeItem(SIGNED_IN_USER)]);
        await unmounted;
      },
    }),
    [state, tokenStore],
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
