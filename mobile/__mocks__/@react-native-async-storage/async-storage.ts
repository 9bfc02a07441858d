import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { storage } from '../../test/phone/storage';

const { state } = storage;

async function setMany(entries: Record<string, string>) {
  storage.assertWritable();
  Object.entries(entries).forEach(([key, value]) => state.values.set(key, value));
}

async function removeMany(keys: string[]) {
  keys.forEach(key => state.values.delete(key));
}

export function createAsyncStorage(): AsyncStorage {
  return {
    getItem: async key => state.values.get(key) ?? null,
    setItem: (key, value) => setMany({ [key]: value }),
    removeItem: key => removeMany([key]),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, state.values.get(key) ?? null])),
    setMany,
    removeMany,
    // SQLite promises no order, and least of all the order of writing.
    getAllKeys: async () => [...state.values.keys()].reverse(),
    clear: async () => state.values.clear(),
  };
}
