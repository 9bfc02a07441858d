import { customerTerms, matchesSearch, searchWays } from '@workforce/domain';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { startServer } from '../support';

const server = await startServer();
afterAll(server.close);

type Isp = Awaited<ReturnType<typeof server.addIsp>>;

async function search(isp: Isp, text: string, limit = 50) {
  const accounts: string[] = [];
  let cursor = '';
  do {
    const query = new URLSearchParams({ search: text, limit: String(limit), cursor });
    const page = await isp.technician.ok.get(`/customers?${query}`);
    accounts.push(...page.items.map((customer: { accountNo: string }) => customer.accountNo));
    cursor = page.nextCursor;
  } while (cursor);
  return accounts;
}

const isp = await server.addIsp();
await isp.addCustomer({ name: 'Md. Rahim Uddin', accountNo: 'AB-0042', phone: '01712-345678' });
await isp.addCustomer({ name: 'আব্দুর রহিম', accountNo: 'B7', phone: '+8801811000222' });
await isp.addCustomer({ name: 'محمد علي', accountNo: 'C7', phone: '' });
await isp.addCustomer({ name: 'José Núñez', accountNo: 'D7', phone: '' });
await isp.addCustomer({
  name: 'The New Dhaka Tea And Spice Trading Company Limited',
  accountNo: 'E7',
  phone: '',
});

test.each([
  ['uddin', ['AB-0042']],
  ['UDD rah', ['AB-0042']],
  ['md rahim uddin', ['AB-0042']],
  ['rahim karim', []],
  ['রহিম', ['B7']],
  ['علی', ['C7']],
  ['nunez', ['D7']],
  ['limited spice', ['E7']],
  ['ab-0042', ['AB-0042']],
  ['0042', ['AB-0042']],
  ['+880 1712 345', ['AB-0042']],
  ['০১৮১১০০০২২২', ['B7']],
  ['%', []],
  ["'; drop table customers; --", []],
])('searching for %s finds %j', async (text, accounts) => {
  expect(await search(isp, text)).toEqual(accounts);
});

test('an edit replaces what a customer is found by', async () => {
  const { id } = await isp.addCustomer({ name: 'Old Title', accountNo: 'Z1', phone: '01999111' });
  await isp.manager.ok.patch(`/customers/${id}`, { name: 'Fresh Title', phone: '01555222' });
  expect(await search(isp, 'old')).toEqual([]);
  expect(await search(isp, '01999')).toEqual([]);
  expect(await search(isp, 'title')).toEqual(['Z1']);
  expect(await search(isp, 'title fresh')).toEqual(['Z1']);
});

test('paging through the index lists once each customer that the rule matches', async () => {
  const own = await server.addIsp();
  const words = (max: number) =>
    fc
      .array(fc.string({ unit: fc.constantFrom('a', 'b', 'র', '1'), minLength: 1, maxLength: 3 }), {
        minLength: 1,
        maxLength: max,
      })
      .map(list => list.join(' '));
  const customers = [];
  for (const [place, name] of fc.sample(words(9), { seed: 5, numRuns: 40 }).entries()) {
    customers.push(await own.addCustomer({ name, accountNo: `1-${place}`, phone: `011${place}` }));
  }
  for (const text of ['1', '11', ...fc.sample(words(3), { seed: 6, numRuns: 30 })]) {
    const expected = customers.filter(customer =>
      matchesSearch(customerTerms(customer, 'BD'), searchWays(text, 'BD')),
    );
    expect((await search(own, text, 4)).sort(), text).toEqual(
      expected.map(customer => customer.accountNo).sort(),
    );
  }
});
