import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { TokenVault } from '../tokenVault';

const KEY = 'sessionToken';

export const secureTokenVault: TokenVault = {
  read: () => getItemAsync(KEY),
  write: (token) => setItemAsync(KEY, token),
  clear: () => deleteItemAsync(KEY),
};
