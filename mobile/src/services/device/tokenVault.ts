import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenVault } from './types';

const service = 'workforce.token';

export const tokenVault: TokenVault = {
  async read(): Promise<string | null> {
    const item = await getGenericPassword({ service });
    return item ? item.password : null;
  },

  async save(token: string): Promise<void> {
    // The default item is unreadable while an iPhone is locked, which is when pings upload.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword('token', token, { service, accessible });
  },

  async clear(): Promise<void> {
    await resetGenericPassword({ service });
  },
};
