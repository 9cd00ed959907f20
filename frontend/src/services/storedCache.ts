import { SECOND } from '@porchlight/common/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Persister, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { useEffect, useMemo } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { shallow } from 'zustand/shallow';
import { hasEnded, type Session } from '../contexts/session';
import { onAppState } from '../utils/appState';
import { isMissing } from '../utils/faults';
import { cacheKey } from '../utils/userStorage';
import { packCache } from './packCache';

export const forgetStoredCache = (userId: string): Promise<void> => AsyncStorage.removeItem(cacheKey(userId));

/** Most refetches bring nothing new. */
function onlyWithNews(persister: Persister): Persister {
  let stored: unknown[] | undefined;
  return {
    ...persister,
    persistClient(client) {
      const before = stored;
      stored = client.clientState.queries.flatMap(({ queryHash, state }) => [
        queryHash,
        state.data,
        state.isInvalidated,
      ]);
      if (!shallow(stored, before)) return persister.persistClient(client);
    },
  };
}

const persisterOf = (session: Session): Persister =>
  createAsyncStoragePersister({
    key: cacheKey(session.userId),
    // Its own wait could not be cut short.
    throttleTime: 0,
    serialize: packCache,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      setItem: (key, value) => !hasEnded(session) && AsyncStorage.setItem(key, value),
    },
  });

/** A write holds the app up, so it waits for a quiet moment, or for the app to leave the screen. */
export function useStoredCache(session: Session): Omit<PersistQueryClientOptions, 'queryClient'> {
  const persister = useMemo(() => onlyWithNews(persisterOf(session)), [session]);
  const persistClient = useDebouncedCallback(persister.persistClient, SECOND, { maxWait: 15 * SECOND });
  useEffect(() => onAppState((state) => state !== 'active' && persistClient.flush()), [persistClient]);
  return {
    maxAge: Infinity,
    buster: Constants.expoConfig?.version ?? '',
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && !isMissing(state.error) && !meta?.memoryOnly,
    },
    persister: { ...persister, persistClient },
  };
}
