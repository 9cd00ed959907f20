import AsyncStorage from '@react-native-async-storage/async-storage';

/** The AsyncStorage key of something that belongs to one user. Signing out removes them all. */
export const userKey = (userId: string, name: string): string => `user/${userId}/${name}`;

export async function userKeys(userId: string, namePrefix = ''): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(userKey(userId, namePrefix)));
}

export async function clearUserStorage(userId: string): Promise<void> {
  await AsyncStorage.multiRemove(await userKeys(userId));
}
