import {
  type Customer,
  type Organisation,
  type PackedCustomer,
  customerTerms,
  searchWays,
  unpackCustomer,
} from '@workforce/domain';
import { CHUNK_SIZE, Chunk, type Entry } from './chunk';

export const MAX_MATCHES = 40;

const byName = (a: Entry, b: Entry): number => (a[0][1] < b[0][1] ? -1 : 1);

/** All of an organisation's customers, in memory. Each keeps the place that it was first given. */
export class Directory {
  readonly chunks: Chunk[] = [];
  private readonly places = new Map<string, number>();
  private readonly organisation: Pick<Organisation, 'id' | 'country'>;

  constructor(organisation: Pick<Organisation, 'id' | 'country'>) {
    this.organisation = organisation;
  }

  get size(): number {
    return this.places.size;
  }

  entryOf(packed: PackedCustomer): Entry {
    const { id, country } = this.organisation;
    return [packed, ` ${customerTerms(unpackCustomer(packed, id), country).join(' ')} `];
  }

  /** Adds or replaces customers, and gives the numbers of the chunks that changed. */
  put(entries: readonly Entry[]): Set<number> {
    const changed = new Set<number>();
    for (const entry of entries) {
      const place = this.places.get(entry[0][0]) ?? this.places.size;
      const number = Math.floor(place / CHUNK_SIZE);
      this.places.set(entry[0][0], place);
      this.chunks[number] ??= new Chunk();
      this.chunks[number].put(place % CHUNK_SIZE, entry);
      changed.add(number);
    }
    return changed;
  }

  get(id: string): Customer | undefined {
    const place = this.places.get(id);
    return place === undefined
      ? undefined
      : this.customerOf(this.chunks[Math.floor(place / CHUNK_SIZE)]!.entries[place % CHUNK_SIZE]!);
  }

  /** The best matches, whole terms first. With no text, everyone if they are few, else nobody. */
  search(text: string): Customer[] {
    if (text.trim() === '') {
      const everyone = this.size <= MAX_MATCHES ? this.chunks.flatMap(chunk => chunk.entries) : [];
      return everyone.sort(byName).map(entry => this.customerOf(entry));
    }
    const ways = searchWays(text, this.organisation.country);
    const wholeTerms = ways.map(way => way.map(prefix => `${prefix} `));
    const found = new Set<Entry>();
    const ranked = [...wholeTerms, ...ways].flatMap(prefixes => {
      const before = found.size;
      for (let at = 0; at < this.chunks.length && found.size < MAX_MATCHES; at++) {
        this.chunks[at]!.collect(prefixes, found, MAX_MATCHES);
      }
      return [...found].slice(before).sort(byName);
    });
    return ranked.map(entry => this.customerOf(entry));
  }

  private customerOf([packed]: Entry): Customer {
    return unpackCustomer(packed, this.organisation.id);
  }
}
