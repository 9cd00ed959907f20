import AsyncStorage from '@react-native-async-storage/async-storage';

/** The AsyncStorage key of something that belongs to one user. Signing out removes them all. */
export const userKey = (userId: string, name: string): string => `user/${userId}/${name}`;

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
