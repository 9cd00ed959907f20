import AsyncStorage from '@react-native-async-storage/async-storage';
import { userKey } from '../../utils/userStorage';
import type { Shelf } from './Outbox';

export function shelfOf(userId: string): Shelf {
  const key = userKey(userId, 'outbox');
  return { read: () => AsyncStorage.getItem(key), write: (text) => AsyncStorage.setItem(key, text) };
}
