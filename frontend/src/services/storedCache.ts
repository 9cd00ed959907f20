import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { isMissing } from '../utils/faults';
import { userKey } from '../utils/userStorage';
import { firstPages } from './queries';

/** The cache shares a small quota with drafts and the outbox, and Android reads no entry past 2 MB. */
const MOST_BYTES = 1_900_000;
const MOST_PAGES = 3;
/** The cache mostly changes because of a tap, whose screen should be painted first. */
const AFTER_THE_PAINT = 300;

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  data instanceof Object && 'pageParams' in data;

interface Written {
  text: string;
  size: number;
}

const written = new WeakMap<object, Written>();

/** Done once for each reply, so that a change to one query does not serialise them all again. */
function write(value: unknown): Written {
  const known = value instanceof Object && written.get(value);
  if (known) return known;
  const text = JSON.stringify(isPaged(value) ? firstPages(value, MOST_PAGES) : value);
  const result = { text, size: new TextEncoder().encode(text).length };
  if (value instanceof Object) written.set(value, result);
  return result;
}

/** Keeps the most recently fetched queries that fit. */
function serializeWithinCap({ buster, timestamp, clientState }: PersistedClient): string {
  const newestFirst = [...clientState.queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const kept: string[] = [];
  let bytes = 0;
  for (const { queryKey, queryHash, state } of newestFirst) {
    // A failed refetch leaves good data, which should come back as such.
    const settled = { ...state, data: undefined, status: 'success', error: null, fetchFailureReason: null };
    const [frame, data] = [write({ queryKey, queryHash, state: settled }), write(state.data)];
    const text = `${frame.text.slice(0, -'}}'.length)},"data":${data.text}}}`;
    const size = frame.size + data.size + ',"data":,'.length;
    if (bytes + size > MOST_BYTES) continue;
    bytes += size;
    kept.push(text);
  }
  return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":{"mutations":[],"queries":[${kept.join()}]}}`;
}

const cacheKey = (userId: string): string => userKey(userId, 'cache');

export const forgetStoredCache = (userId: string): Promise<void> => AsyncStorage.removeItem(cacheKey(userId));

/** `isInUse` stops a throttled write from landing after its user has signed out. */
export function storedCacheOf(
  userId: string,
  isInUse: () => boolean,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    maxAge: Infinity,
    buster: Constants.expoConfig?.version ?? '',
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && !isMissing(state.error) && !meta?.memoryOnly,
    },
    persister: createAsyncStoragePersister({
      key: cacheKey(userId),
      async serialize(client) {
        await new Promise((resolve) => setTimeout(resolve, AFTER_THE_PAINT));
        return serializeWithinCap(client);
      },
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        setItem: (key, value) => isInUse() && AsyncStorage.setItem(key, value),
      },
    }),
  };
}
