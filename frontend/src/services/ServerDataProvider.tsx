import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useDevice } from '../contexts/device';
import { useSessionState } from '../contexts/session';
import { connectApi } from './api';
import { createQueryClient } from './queries';
import { useReachability } from './socket/useReachability';
import { storedCacheOf } from './storedCache';

let signedInUserId: string | undefined;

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
  const { serverUrl } = useDevice();
  const { session, end } = useSessionState();
  useLayoutEffect(() => {
    signedInUserId = session?.userId;
    connectApi({ serverUrl, token: session?.token, onRefused: () => void end('refused') });
  }, [serverUrl, session, end]);
  useReachability();
  return (
    <UserCache key={session?.userId} userId={session?.userId}>
      {children}
    </UserCache>
  );
}
