import { packedCustomerSchema } from '@workforce/domain';
import { z } from 'zod';

/** Small enough to read, index or write within a frame or so. */
export const CHUNK_SIZE = 200;

/** A customer and its search terms, each between spaces. */
export const entrySchema = z.tuple([packedCustomerSchema, z.string()]);
export type Entry = z.infer<typeof entrySchema>;

function firstAtOrAfter(keys: readonly string[], wanted: string): number {
  let [low, high] = [0, keys.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    [low, high] = keys[middle]! < wanted ? [middle + 1, high] : [low, middle];
  }
  return low;
}

/** A run of customers with an index of its own, so that no step ever sorts them all. */
export class Chunk {
  readonly entries: Entry[] = [];
  /** Sorted `term slot` pairs; null after a change of terms. */
  private keys: string[] | null = null;

  get isIndexed(): boolean {
    return this.keys !== null;
  }

  put(slot: number, entry: Entry): void {
    if (this.entries[slot]?.[1] !== entry[1]) {
      this.keys = null;
    }
    this.entries[slot] = entry;
  }

  index(): string[] {
    this.keys ??= this.entries
      .flatMap(([, terms], slot) =>
        terms
          .trim()
          .split(' ')
          .map(term => `${term} ${slot}`),
      )
      .sort();
    return this.keys;
  }

  /**
   * Adds to `found`, until it holds `limit`, the entries in which every prefix begins a term.
   * A prefix that ends in a space must be the whole term.
   */
  collect(prefixes: readonly string[], found: Set<Entry>, limit: number): void {
    const keys = this.index();
    const { start, end } = prefixes
      .map(prefix => ({
        start: firstAtOrAfter(keys, prefix),
        end: firstAtOrAfter(keys, `${prefix}\uffff`),
      }))
      .reduce((rarest, run) => (run.end - run.start < rarest.end - rarest.start ? run : rarest));
    for (let at = start; at < end && found.size < limit; at++) {
      const entry = this.entries[Number(keys[at]!.split(' ')[1])]!;
      if (prefixes.every(prefix => entry[1].includes(` ${prefix}`))) {
        found.add(entry);
      }
    }
  }
}
