import type { Account } from '@workforce/domain';
import type { z } from 'zod';
import { keyValue } from '../device/keyValue';

/** `cache` is wiped at sign-out; `kept` and `outbox` wait for that user's next sign-in. */
export type Shelf = 'cache' | 'kept' | 'outbox';

/** An account, or the key of one. */
export type Owner = Account | string;

export interface AccountStorage {
  /** Null for a value that is missing or does not fit the schema. */
  get<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | null>;
  /** The readable values whose names start with `prefix`, by name. */
  getAll<Value>(prefix: string, schema: z.ZodType<Value>): Promise<Record<string, Value>>;
  names(prefix?: string): Promise<string[]>;
  set(name: string, value: unknown): Promise<void>;
  setMany(values: Record<string, unknown>): Promise<void>;
  remove(name: string): Promise<void>;
  removeMany(names: string[]): Promise<void>;
  clear(): Promise<void>;
}

export const accountKey = ({ organisation, user }: Account): string =>
  `${organisation.id}.${user.id}`;

/** SQLite on older Android takes at most 999 keys in a statement. */
const KEYS_PER_CALL = 500;

function inSlices(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / KEYS_PER_CALL) }, (_, slice) =>
    keys.slice(slice * KEYS_PER_CALL, (slice + 1) * KEYS_PER_CALL),
  );
}

export function parseStored<Value>(
  text: string | null | undefined,
  schema: z.ZodType<Value>,
): Value | null {
  try {
    return text == null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

const readOne = (key: string): Promise<string | null> => keyValue.get(key).catch(() => null);

/** One row that the database cannot read fails its whole statement, but must not hide the rest. */
async function readSlice(keys: string[]): Promise<(string | null | undefined)[]> {
  try {
    const texts = await keyValue.getMany(keys);
    return keys.map(key => texts[key]);
  } catch {
    return Promise.all(keys.map(readOne));
  }
}

export function accountStorage(owner: Owner, shelf: Shelf): AccountStorage {
  const root = `account/${typeof owner === 'string' ? owner : accountKey(owner)}/${shelf}/`;
  const keyOf = (name: string): string => root + name;

  const names = async (prefix: string = ''): Promise<string[]> =>
    (await keyValue.keys(root + prefix)).map(key => key.slice(root.length));

  const removeMany = async (doomed: string[]): Promise<void> => {
    await Promise.all(inSlices(doomed.map(keyOf)).map(keys => keyValue.removeMany(keys)));
  };

  return {
    names,
    removeMany,
    get: async (name, schema) => parseStored(await readOne(keyOf(name)), schema),
    async getAll<Value>(prefix: string, schema: z.ZodType<Value>): Promise<Record<string, Value>> {
      const found = await names(prefix);
      const texts = (await Promise.all(inSlices(found.map(keyOf)).map(readSlice))).flat();
      return Object.fromEntries(
        found.flatMap((name, index) => {
          const value = parseStored(texts[index], schema);
          return value === null ? [] : [[name, value]];
        }),
      );
    },
    set: (name, value) => keyValue.set(keyOf(name), JSON.stringify(value)),
    setMany: values =>
      keyValue.setMany(
        Object.fromEntries(
          Object.entries(values).map(([name, value]) => [keyOf(name), JSON.stringify(value)]),
        ),
      ),
    remove: name => keyValue.remove(keyOf(name)),
    clear: async () => removeMany(await names()),
  };
}
