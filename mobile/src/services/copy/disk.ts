import { type Account, type HomeCounts, homeCountsSchema } from '@workforce/domain';
import { z } from 'zod';
import { accountStorage, bestEffort } from '../storage';
import { ALL_KINDS, type Held, KINDS, type Kind } from './kinds';
import { type CopyState, type Sweep, emptyCopy } from './slice';

/** A value of another version is ignored and fetched again. */
const COPY_VERSION = 1;

const version = z.literal(COPY_VERSION);
const sweepSchema = z.object({ v: version, at: z.number(), whole: z.boolean() });

function heldSchema<Value>(record: z.ZodType<Value>): z.ZodType<Held<Value>> {
  return z
    .object({ v: version, fetchedAt: z.number(), record })
    .transform(saved => ({ fetchedAt: saved.fetchedAt, record: saved.record as Value, order: 0 }));
}

const toSaved = ({ fetchedAt, record }: Held<unknown>): object => ({
  v: COPY_VERSION,
  fetchedAt,
  record,
});

export async function readCopy(account: Account): Promise<CopyState> {
  const cache = accountStorage(account, 'cache');
  const copy = emptyCopy();
  const readKind = async (kind: Kind): Promise<void> => {
    const schema = heldSchema<{ id: string }>(KINDS[kind].schema);
    const held = Object.values(await cache.getAll(`copy/${kind}/`, schema));
    Object.assign(copy.tables[kind], Object.fromEntries(held.map(one => [one.record.id, one])));
    copy.sweeps[kind] = (await cache.get(`sweep/${kind}`, sweepSchema)) ?? undefined;
  };
  await Promise.all(ALL_KINDS.map(readKind));
  const counts = await cache.get('counts', heldSchema(homeCountsSchema));
  return { ...copy, counts, unreadAlerts: counts?.record.unreadAlerts ?? 0 };
}

export async function saveRecords(
  account: Account,
  kind: Kind,
  change: { written: Held<{ id: string }>[]; dropped: string[]; sweep?: Sweep },
): Promise<void> {
  const cache = accountStorage(account, 'cache');
  const nameOf = (id: string): string => `copy/${kind}/${id}`;
  const values = Object.fromEntries(
    change.written.map(held => [nameOf(held.record.id), toSaved(held)]),
  );
  if (change.sweep) {
    values[`sweep/${kind}`] = { v: COPY_VERSION, ...change.sweep };
  }
  await Promise.all([
    bestEffort(cache.setMany(values)),
    bestEffort(cache.removeMany(change.dropped.map(nameOf))),
  ]);
}

export function saveCounts(account: Account, counts: Held<HomeCounts>): Promise<void> {
  return bestEffort(accountStorage(account, 'cache').set('counts', toSaved(counts)));
}
