import AsyncStorage from '@react-native-async-storage/async-storage';
import { storeUserEntry, userKey } from '../../utils/userStorage';
import type { Shelf } from './Outbox';

export const shelfOf = (userId: string): Shelf => ({
  read: () => AsyncStorage.getItem(userKey(userId, 'outbox')),
  write: (text) => storeUserEntry(userId, 'outbox', text),
});
