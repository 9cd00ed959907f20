import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppError } from './errors';

/** The AsyncStorage key of something that belongs to one user. Signing out removes them all. */
export const userKey = (userId: string, name: string): string => `user/${userId}/${name}`;

export const cacheKey = (userId: string): string => userKey(userId, 'cache');

/**
 * Stores what must not be lost. All entries share about 5 MB (6 on Android), so the offline cache gives way.
 * The write starts before this returns, so that a browser tab that is closing still finishes it.
 */
export async function storeUserEntry(userId: string, name: string, text: string): Promise<void> {
  const store = (): Promise<void> => AsyncStorage.setItem(userKey(userId, name), text);
  await store()
    .catch(() => AsyncStorage.removeItem(cacheKey(userId)).then(store))
    .catch(() => Promise.reject(new AppError('deviceFull')));
}

export async function userKeys(userId: string, namePrefix = ''): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(userKey(userId, namePrefix)));
}

/** What is stored as JSON under the names that start so. */
export async function readUserEntries<Entry>(userId: string, namePrefix: string): Promise<Entry[]> {
  const entries = await AsyncStorage.multiGet(await userKeys(userId, namePrefix));
  return entries.flatMap(([, text]) => (text ? [JSON.parse(text) as Entry] : []));
}

export async function clearUserStorage(userId: string): Promise<void> {
  await AsyncStorage.multiRemove(await userKeys(userId));
}

/** Everyone of whom something is stored. */
export async function storedUserIds(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).flatMap((key) => key.match(/^user\/([^/]+)\//)?.[1] ?? []);
}
