import {
  customerTerms,
  matchesSearch,
  searchWays,
  unpackCustomer,
  type PackedCustomer,
} from '@workforce/domain';
import fc from 'fast-check';
import { parseStored } from '../storage';
import { CHUNK_SIZE } from './chunk';
import { CustomerCopy, type CopyState } from './customerCopy';
import { Directory, MAX_MATCHES } from './directory';

const organisation = { id: 'org', country: 'BD' };
const idOf = (n: number) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;

function packed(n: number, name = `Customer ${n}`, balance = 0): PackedCustomer {
  return [idOf(n), name, `PN-${n}`, `017${10_000_000 + n}`, '', null, null, balance, true];
}

function directoryOf(customers: PackedCustomer[]) {
  const directory = new Directory(organisation);
  directory.put(customers.map(customer => directory.entryOf(customer)));
  return directory;
}

/** A server whose feed is a log, and a phone whose disk outlives each launch. */
function world(size: number) {
  const server = {
    log: Array.from({ length: size }, (_, n) => packed(n)),
    pagesLeft: Infinity,
    sent: 0,
  };
  const disk = { values: new Map<string, string>(), writes: 0, full: false };

  function launch() {
    const signal = { aborted: false };
    let state: CopyState;
    const copy = new CustomerCopy({
      organisation,
      signal,
      letScreenDraw: () => new Promise(resolve => setTimeout(resolve, 0)),
      onChange: next => (state = next),
      storage: {
        get: async (name, schema) => parseStored(disk.values.get(name), schema),
        async remove(name) {
          disk.values.delete(name);
        },
        async set(name, value) {
          if (disk.full) throw new Error('The disk is full');
          disk.writes++;
          disk.values.set(name, JSON.stringify(value));
        },
      },
      async fetchChanges(since = '0') {
        if (server.pagesLeft-- <= 0) throw new Error('No network');
        const restarted = Number(since) > server.log.length;
        const start = restarted ? 0 : Number(since);
        const items = server.log.slice(start, start + 300);
        const end = start + items.length;
        server.sent += items.length;
        return { items, since: String(end), more: end < server.log.length, restarted };
      },
    });
    return { signal, refresh: () => copy.refresh().then(() => state) };
  }
  return { server, disk, launch };
}

describe('searching', () => {
  test('finds by name, account or phone, with whole terms first', () => {
    const directory = directoryOf([
      ...Array.from({ length: 500 }, (_, n) => packed(1200 + n, 'Rahima Begum')),
      packed(12, 'Abdur Rahim'),
      packed(7, 'রহিম উদ্দিন'),
    ]);
    const first = (text: string) => directory.search(text)[0]?.accountNo;

    expect(['12', 'pn-12', 'RAHIM', 'rah abd', '+880 1710 000012'].map(first)).toEqual(
      Array(5).fill('PN-12'),
    );
    expect(first('রহি')).toBe('PN-7');
    expect(directory.search('rah')).toHaveLength(MAX_MATCHES);
    expect([directory.search('zz'), directory.search('%'), directory.search('')]).toEqual([
      [],
      [],
      [],
    ]);
  });

  test("agrees with the server's rule, also after renames", () => {
    const text = fc.string({ unit: fc.constantFrom(...'abর1 -'), maxLength: 6 });
    const customers = fc.array(fc.tuple(fc.nat(MAX_MATCHES - 1), text), { size: 'medium' });
    fc.assert(
      fc.property(customers, text, (changes, query) => {
        fc.pre(query.trim() !== '');
        const directory = directoryOf([]);
        for (const [n, name] of changes) {
          directory.put([directory.entryOf(packed(n, name))]);
          directory.search(query);
        }
        const wanted = [...new Map(changes)]
          .map(([n, name]) => unpackCustomer(packed(n, name), 'org'))
          .filter(one => matchesSearch(customerTerms(one, 'BD'), searchWays(query, 'BD')));
        expect(new Set(directory.search(query))).toEqual(new Set(wanted));
      }),
      { seed: 20_000, numRuns: 100 },
    );
  });
});

describe('keeping the copy', () => {
  test('a relaunch with no network finds everyone', async () => {
    const { server, launch } = world(700);
    await launch().refresh();
    server.pagesLeft = 0;

    const { directory, whole } = await launch().refresh();

    expect([directory.size, whole]).toEqual([700, true]);
    expect(directory.search('pn-699')).toMatchObject([{ name: 'Customer 699' }]);
  });

  test('one change is one customer fetched and one chunk written', async () => {
    const { server, disk, launch } = world(700);
    await launch().refresh();
    [server.sent, disk.writes] = [0, 0];
    server.log.push(packed(CHUNK_SIZE, 'Renamed', 500));

    const app = launch();
    await app.refresh();
    const { directory } = await app.refresh();

    expect([server.sent, disk.writes, directory.size]).toEqual([1, 2, 700]);
    expect(directory.search('renamed')).toMatchObject([{ balanceDueMinor: 500 }]);
  });

  test('a first download that is cut off goes on from where it stopped', async () => {
    const { server, launch } = world(700);
    server.pagesLeft = 1;
    expect(await launch().refresh()).toMatchObject({ whole: false, error: expect.any(Error) });

    server.pagesLeft = Infinity;
    const { directory, whole } = await launch().refresh();

    expect([directory.size, whole, server.sent]).toEqual([700, true, 700]);
  });

  test('a change that a full disk could not take is never skipped', async () => {
    const { server, disk, launch } = world(700);
    const app = launch();
    await app.refresh();
    disk.full = true;
    server.log.push(packed(1, 'Renamed'));
    expect((await app.refresh()).directory.get(idOf(1))?.name).toBe('Renamed');

    disk.full = false;
    server.log.push(packed(699, 'Also renamed'));
    await app.refresh();

    expect((await launch().refresh()).directory.search('renamed')).toHaveLength(2);
  });

  test('a damaged chunk, or a restored server, starts the copy again', async () => {
    const { server, disk, launch } = world(700);
    await launch().refresh();
    disk.values.set([...disk.values.keys()][1], '[[');
    expect((await launch().refresh()).directory.size).toBe(700);

    server.log.length = 10;
    await launch().refresh();
    expect((await launch().refresh()).directory.size).toBe(10);
  });

  test('nothing is written after sign-out', async () => {
    const { server, disk, launch } = world(700);
    const app = launch();
    const refreshing = app.refresh();
    await new Promise(resolve => setTimeout(resolve, 0));
    app.signal.aborted = true;
    await refreshing;

    expect([server.sent, disk.writes]).toEqual([300, 0]);
  });
});
