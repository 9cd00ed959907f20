import type { TokenVault } from '../tokenVault';

const KEY = 'sessionToken';

export const webTokenVault: TokenVault = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
