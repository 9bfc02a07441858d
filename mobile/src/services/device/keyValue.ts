import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// SQLite on a phone and IndexedDB in a browser; the library picks.
const storage = createAsyncStorage('workforce');

export const keyValue = {
  get: (key: string): Promise<string | null> => storage.getItem(key),
  set: (key: string, value: string): Promise<void> => storage.setItem(key, value),
  remove: (key: string): Promise<void> => storage.removeItem(key),
  getMany: (keys: string[]): Promise<Record<string, string | null>> => storage.getMany(keys),
  setMany: (entries: Record<string, string>): Promise<void> => storage.setMany(entries),
  removeMany: (keys: string[]): Promise<void> => storage.removeMany(keys),

  async keys(prefix: string = ''): Promise<string[]> {
    return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
  },
};
