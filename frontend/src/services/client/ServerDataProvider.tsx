import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useDevice } from '../../contexts/device';
import { useSessionState, type Session } from '../../contexts/session';
import { useSignOutCatchUp } from '../signOut';
import { useReachability } from '../socket/useReachability';
import { connectApi } from './api';
import { createQueryClient } from './queries';
import { clearStoredCache, useStoredCache } from './storedCache';

function UserCache({ session, children }: { session: Session; children: ReactNode }): ReactNode {
  const [client] = useState(createQueryClient);
  return (
    <PersistQueryClientProvider client={client} persistOptions={useStoredCache(session)}>
      {children}
    </PersistQueryClientProvider>
  );
}

function VisitorCache({ children }: { children: ReactNode }): ReactNode {
  const [client] = useState(createQueryClient);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

/** Points the API client at the session, and gives each user a cache of their own. */
export function ServerDataProvider({ children }: { children: ReactNode }): ReactNode {
  const { serverUrl, photos } = useDevice();
  const { session, end } = useSessionState();
  useLayoutEffect(() => {
    // This may be a lost phone, so what the groups shared goes. Unsent work waits for its writer to sign in again.
    function onRefused(): void {
      void Promise.allSettled([
        end('refused'),
        session && clearStoredCache(session.userId),
        photos.clearCache(),
      ]);
    }
    connectApi({ serverUrl, token: session?.token, onRefused });
  }, [serverUrl, photos, session, end]);
  useReachability();
  useSignOutCatchUp();
  if (!session) return <VisitorCache>{children}</VisitorCache>;
  return (
    <UserCache key={session.userId} session={session}>
      {children}
    </UserCache>
  );
}
