import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { TokenVault } from '../tokenVault';

const KEY = 'sessionToken';

export const secureTokenVault: TokenVault = {
  read: () => getItemAsync(KEY),
  // iOS starts the app when a background upload ends. On a locked phone, it would then open signed out.
  write: (token) => setItemAsync(KEY, token, { keychainAccessible: AFTER_FIRST_UNLOCK }),
  clear: () => deleteItemAsync(KEY),
};
