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

interface Written {
  json: string;
  bytes: number;
}

const encoder = new TextEncoder();

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  data instanceof Object && 'pageParams' in data;

/** The JSON of an object with both sets of fields. The values of `written` are JSON already. */
function objectOf(plain: object, written: Record<string, string>): string {
  const fields = Object.entries(plain)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, JSON.stringify(value)])
    .concat(Object.entries(written));
  // `join` would copy a long reply once for each object around it.
  const text = fields.reduce((before, [name, json]) => `${before && `${before},`}"${name}":${json}`, '');
  return `{${text}}`;
}

const writtenReplies = new WeakMap<object, Written>();

/** Done once for each reply, so that a change to one query does not serialise them all again. */
function writeReply(reply: unknown): Written {
  const known = reply instanceof Object && writtenReplies.get(reply);
  if (known) return known;
  const json = JSON.stringify(isPaged(reply) ? firstPages(reply, MAX_PAGES) : reply);
  const written = { json, bytes: encoder.encode(json).length };
  if (reply instanceof Object) writtenReplies.set(reply, written);
  return written;
}

function writeQuery({ queryKey, queryHash, state }: DehydratedState['queries'][number]): Written {
  const { data, ...rest } = state;
  // A failed refetch leaves good data, which should come back as such.
  const settled = { ...rest, status: 'success', error: null, fetchFailureReason: null };
  const reply = writeReply(data);
  const frame = JSON.stringify({ queryKey, queryHash, state: { ...settled, data: null } });
  return {
    json: objectOf({ queryKey, queryHash }, { state: objectOf(settled, { data: reply.json }) }),
    bytes: encoder.encode(frame).length + reply.bytes,
  };
}

/** The cache as JSON, with the most recently fetched queries that fit. */
export function packCache({ buster, timestamp, clientState }: PersistedClient): string {
  const newestFirst = [...clientState.queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const kept: string[] = [];
  let room = MAX_BYTES;
  for (const { json, bytes } of newestFirst.map(writeQuery)) {
    if (bytes > room) continue;
    room -= bytes;
    kept.push(json);
  }
  const queries = `[${kept.join()}]`;
  return objectOf({ buster, timestamp }, { clientState: objectOf({ mutations: [] }, { queries }) });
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
