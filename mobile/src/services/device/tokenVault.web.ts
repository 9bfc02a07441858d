import type { TokenVault } from './types';

const KEY = 'workforce.token';

export const tokenVault: TokenVault = {
  read: async (): Promise<string | null> => localStorage.getItem(KEY),
  save: async (token: string): Promise<void> => localStorage.setItem(KEY, token),
  clear: async (): Promise<void> => localStorage.removeItem(KEY),
};
