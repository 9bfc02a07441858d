import type { CustomerFeed, Organisation, PackedCustomer } from '@workforce/domain';
import { z } from 'zod';
import { CHUNK_SIZE, entrySchema } from './chunk';
import { Directory } from './directory';

/** Search terms are stored too, so a change to how they are made needs a new prefix here. */
const PREFIX = 'customers.1/';
const MARK = `${PREFIX}mark`;

/** Written last, so the chunks on disk are never older than it says. */
const markSchema = z.object({ since: z.string(), size: z.number(), whole: z.boolean() });
const chunkSchema = z.array(entrySchema);

/** About 100 kB, which a poor link fetches in time and a slow phone checks in one go. */
export const FEED_PAGE_SIZE = 500;

/** Making search terms is the slowest step, so it pauses after this many customers. */
const SLICE_SIZE = 100;

export interface CopySources {
  organisation: Pick<Organisation, 'id' | 'country'>;
  storage: {
    get<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | null>;
    set(name: string, value: unknown): Promise<void>;
    remove(name: string): Promise<void>;
  };
  fetchChanges(since: string | undefined): Promise<CustomerFeed>;
  letScreenDraw(): Promise<void>;
  /** Aborted at sign-out, after which nothing may be written. */
  signal: { readonly aborted: boolean };
  onChange(state: CopyState): void;
}

export interface CopyState {
  directory: Directory;
  /** Amounts due by customer, from receipts that are newer than the directory. */
  receipted: ReadonlyMap<string, number>;
  /** The feed has been read to its end at least once. */
  whole: boolean;
  /** Why the last refresh failed. */
  error: unknown;
}

/** One account's copy of its organisation's customers, kept up to date by changes only. */
export class CustomerCopy {
  private readonly sources: CopySources;
  private directory: Directory;
  private since: string | undefined;
  private whole = false;
  private receipted: ReadonlyMap<string, number> = new Map();
  private readonly unsaved = new Set<number>();
  private running: Promise<void>;
  private next: Promise<void> | null = null;

  constructor(sources: CopySources) {
    this.sources = sources;
    this.directory = new Directory(sources.organisation);
    this.running = this.load();
  }

  /** Never rejects. Calls made during a pass share one more pass after it. */
  refresh(): Promise<void> {
    this.next ??= this.running.then(() => {
      this.next = null;
      return this.pull().catch(error => this.publish(error));
    });
    this.running = this.next;
    return this.next;
  }

  /** Stands until a later pass has read the feed to its end: the signal may drop before that. */
  noteReceipt(customerId: string, dueMinor: number): void {
    this.receipted = new Map(this.receipted).set(customerId, dueMinor);
    this.publish();
  }

  private publish(error: unknown = null): void {
    if (!this.sources.signal.aborted) {
      const { directory, receipted, whole } = this;
      this.sources.onChange({ directory, receipted, whole, error });
    }
  }

  /** A copy with any part missing is left unused, and fetched again from the start. */
  private async load(): Promise<void> {
    const { storage, organisation } = this.sources;
    const mark = await storage.get(MARK, markSchema);
    if (!mark) {
      return;
    }
    const directory = new Directory(organisation);
    for (let number = 0; number * CHUNK_SIZE < mark.size; number++) {
      directory.put((await storage.get(PREFIX + number, chunkSchema)) ?? []);
      if (directory.size < Math.min(mark.size, (number + 1) * CHUNK_SIZE)) {
        return;
      }
      directory.chunks[number]!.index();
    }
    this.directory = directory;
    this.since = mark.since;
    this.whole = mark.whole;
    this.publish();
  }

  private async pull(): Promise<void> {
    const { fetchChanges, organisation, signal, storage } = this.sources;
    const { receipted } = this;
    for (let more = true; more && !signal.aborted;) {
      const page = await fetchChanges(this.since);
      if (page.restarted || this.since === undefined) {
        await storage.remove(MARK);
        this.directory = new Directory(organisation);
        this.whole = false;
        this.unsaved.clear();
      }
      await this.absorb(page.items);
      more = page.more;
      const moved = page.since !== this.since || !this.whole;
      this.since = page.since;
      this.whole ||= !more;
      if (!more && this.receipted === receipted) {
        this.receipted = new Map();
      }
      this.publish();
      if (moved) {
        // On a full phone the copy lives in memory, and the next change tries the disk again.
        await this.save().catch(() => undefined);
      }
    }
  }

  private async absorb(items: PackedCustomer[]): Promise<void> {
    const { directory } = this;
    for (let start = 0; start < items.length; start += SLICE_SIZE) {
      if (start > 0) {
        await this.sources.letScreenDraw();
      }
      const entries = items.slice(start, start + SLICE_SIZE).map(item => directory.entryOf(item));
      directory.put(entries).forEach(number => this.unsaved.add(number));
    }
    for (const chunk of directory.chunks.filter(({ isIndexed }) => !isIndexed)) {
      await this.sources.letScreenDraw();
      chunk.index();
    }
  }

  private async save(): Promise<void> {
    const { directory, since, whole } = this;
    for (const number of [...this.unsaved]) {
      await this.write(PREFIX + number, directory.chunks[number]!.entries);
      this.unsaved.delete(number);
    }
    await this.write(MARK, { since, size: directory.size, whole });
  }

  private async write(name: string, value: unknown): Promise<void> {
    if (!this.sources.signal.aborted) {
      await this.sources.storage.set(name, value);
    }
  }
}
