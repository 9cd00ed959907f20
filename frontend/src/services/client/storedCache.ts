import { SECOND } from '@porchlight/common/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  Persister,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { useEffect, useMemo } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { shallow } from 'zustand/shallow';
import { hasEnded, type Session } from '../../contexts/session';
import { onAppState } from '../../utils/appState';
import { isMissing } from '../../utils/errors';
import { cacheKey } from '../../utils/userStorage';
import { firstPages } from './queries';

/** The cache shares a small quota with drafts and the outbox, and Android reads no entry past 2 MB. */
const MAX_BYTES = 1_900_000;
const MAX_PAGES = 3;

const encoder = new TextEncoder();

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  data instanceof Object && 'pageParams' in data;

type StoredQuery = DehydratedState['queries'][number];

function toStored({ state, ...query }: StoredQuery): StoredQuery {
  const data = isPaged(state.data) ? firstPages(state.data, MAX_PAGES) : state.data;
  // A failed refetch leaves good data, which should come back as such.
  return { ...query, state: { ...state, data, status: 'success', error: null, fetchFailureReason: null } };
}

const bytesOf = (json: string): number => encoder.encode(json).length;

/** The cache as JSON, with the most recently fetched queries that fit. */
export function packCache(client: PersistedClient): string {
  const pack = (queries: StoredQuery[]): string =>
    JSON.stringify({ ...client, clientState: { mutations: [], queries } });
  const all = client.clientState.queries.map(toStored);
  const whole = pack(all);
  if (bytesOf(whole) <= MAX_BYTES) return whole;

  let room = MAX_BYTES;
  const newestFirst = all.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  return pack(
    newestFirst.filter((query) => {
      const bytes = bytesOf(JSON.stringify(query));
      if (bytes > room) return false;
      room -= bytes;
      return true;
    }),
  );
}

export const clearStoredCache = (userId: string): Promise<void> => AsyncStorage.removeItem(cacheKey(userId));

/** Most refetches bring nothing new. */
function onlyWhenChanged(persister: Persister): Persister {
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
  const persister = useMemo(() => onlyWhenChanged(persisterOf(session)), [session]);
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
