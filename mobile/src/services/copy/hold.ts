import type { AccountScope } from '../state';
import { saveRecords } from './disk';
import type { Held, Kind, Records, Stamp } from './kinds';
import { type Sweep, type Table, tableChanged } from './slice';

interface Extras<Value> {
  /** Asked about each record that this reply did not bring. */
  drop?(held: Held<Value>): boolean;
  sweep?: Sweep;
}

/** Puts the server's records in the copy, unless it has newer ones. Resolves once they are on disk. */
export async function holdRecords<K extends Kind>(
  scope: AccountScope,
  kind: K,
  records: Records[K][],
  stamp: Stamp,
  { drop, sweep }: Extras<Records[K]> = {},
): Promise<void> {
  if (scope.signal.aborted) {
    return;
  }
  const { copy, outbox } = scope.getState();
  const table: Table<Records[K]> = { ...copy.tables[kind] };
  const written = records
    .filter(record => (table[record.id]?.order ?? 0) <= stamp.order)
    .map(record => ({ ...stamp, record }));
  written.forEach(held => {
    table[held.record.id] = held;
  });

  const waiting = drop ? outbox.items.filter(item => !item.rejection) : [];
  const inOutbox = new Set(waiting.map(item => item.recordId));
  const dropped = Object.values(table)
    .filter(
      held =>
        held.order < stamp.order &&
        !inOutbox.has(held.record.id) &&
        drop &&
        (drop(held) || 'withdrawn' in held.record),
    )
    .map(held => held.record.id);
  dropped.forEach(id => delete table[id]);

  scope.put(tableChanged({ kind, table, sweep }));
  await saveRecords(scope.account(), kind, { written, dropped, sweep });
}
