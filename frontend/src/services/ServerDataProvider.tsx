import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useDevice } from '../contexts/device';
import { useSessionState } from '../contexts/session';
import { connectApi } from './api';
import { createQueryClient } from './queries';
import { useSignOutCatchUp } from './signOut';
import { useReachability } from './socket/useReachability';
import { forgetStoredCache, storedCacheOf } from './storedCache';

let signedInUserId: string | undefined;

/** Call it before a wipe, since a waiting write may come before React has drawn the session's end. */
export function stopStoringCache(): void {
  signedInUserId = undefined;
}

function UserCache({ userId, children }: { userId?: string; children: ReactNode }): ReactNode {
  const [client] = useState(createQueryClient);
  const [stored] = useState(() => userId && storedCacheOf(userId, () => userId === signedInUserId));
  if (!stored) return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
  return (
    <PersistQueryClientProvider client={client} persistOptions={stored}>
      {children}
    </PersistQueryClientProvider>
  );
}

/** Points the API client at the session, and gives each user a cache of their own. */
export function ServerDataProvider({ children }: { children: ReactNode }): ReactNode {
  const { serverUrl, photos } = useDevice();
  const { session, end } = useSessionState();
  useLayoutEffect(() => {
    signedInUserId = session?.userId;
    // This may be a lost phone, so what the groups shared goes. Unsent work waits for its writer to sign in again.
    function onRefused(): void {
      stopStoringCache();
      void Promise.allSettled([
        end('refused'),
        session && forgetStoredCache(session.userId),
        photos.forgetSeen(),
      ]);
    }
    connectApi({ serverUrl, token: session?.token, onRefused });
  }, [serverUrl, photos, session, end]);
  useReachability();
  useSignOutCatchUp();
  return (
    <UserCache key={session?.userId} userId={session?.userId}>
      {children}
    </UserCache>
  );
}
