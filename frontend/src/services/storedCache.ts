import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Persister, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { shallow } from 'zustand/shallow';
import { isMissing } from '../utils/faults';
import { userKey } from '../utils/userStorage';
import { packCache } from './packCache';

/** The cache mostly changes because of a tap, whose screen should be painted first. */
const AFTER_THE_PAINT = 300;

const cacheKey = (userId: string): string => userKey(userId, 'cache');

export const forgetStoredCache = (userId: string): Promise<void> => AsyncStorage.removeItem(cacheKey(userId));

/** A write holds the app up, and most refetches bring nothing new. */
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
    persister: onlyWithNews(
      createAsyncStoragePersister({
        key: cacheKey(userId),
        async serialize(client) {
          await new Promise((resolve) => setTimeout(resolve, AFTER_THE_PAINT));
          return packCache(client);
        },
        storage: {
          getItem: (key) => AsyncStorage.getItem(key),
          removeItem: (key) => AsyncStorage.removeItem(key),
          setItem: (key, value) => isInUse() && AsyncStorage.setItem(key, value),
        },
      }),
    ),
  };
}
