import iconv from 'iconv-lite';
import { afterAll, expect, test } from 'vitest';
import { type Isp, startServer } from '../support';

const server = await startServer();
afterAll(server.close);

const isps = new Map<string, Isp>();
async function managerIn(country: string) {
  isps.set(country, isps.get(country) ?? (await server.addIsp({ country })));
  return isps.get(country)!.manager;
}

const fileOf = (name: string, encoding: string) =>
  iconv.encode(`Account,Name\r\n1,Ana\r\n2,${name}`, encoding);

test.each([
  ['BD', 'windows-1252', 'José'],
  ['BD', 'windows-1252', 'Müller'],
  ['BD', 'windows-1252', 'O’Brien'],
  ['BD', 'windows-1252', 'Conceição Núñez – Café “Sol”'],
  ['NO', 'windows-1252', 'Søren Ås'],
  ['PL', 'windows-1250', 'Łukasz Wałęsa'],
  ['TR', 'windows-1254', 'İpek Küçük Yılmaz'],
  ['UA', 'windows-1251', 'Іван Петренко'],
  ['PK', 'windows-1256', 'محمد علي'],
  ['PK', 'windows-1252', 'José Müller O’Brien'],
  ['TH', 'windows-874', 'สมชาย ใจดี'],
  ['CN', 'gb18030', '王小明'],
  ['JP', 'shift_jis', '山田 たろう'],
  ['KR', 'euc-kr', '김민준'],
  ['TR', 'utf-8', 'José'],
  ['BD', 'utf-8', 'রহিম'],
  ['BD', 'utf-16', 'রহিম'],
  ['BD', 'utf-16be', 'Łukasz'],
])('in %s, %s is read without a question: %s', async (country, encoding, name) => {
  const manager = await managerIn(country);
  expect(
    await manager.ok.post('/customers/import?dryRun=true', fileOf(name, encoding)),
  ).toMatchObject({ preview: [{}, { name }], problems: [], encodingUnclear: false });
});

test.each([
  ['BD', 'windows-1256', 'محمد علي'],
  ['BD', 'windows-1251', 'Анна'],
  ['BD', 'windows-1254', 'Ayşe Yılmaz'],
  ['BD', 'windows-1250', 'Łukasz'],
  ['BD', 'windows-1250', 'Dvořák'],
  ['BD', 'windows-874', 'สมชาย'],
  ['BD', 'gb18030', '王小明'],
  ['BD', 'shift_jis', '山田'],
  ['BD', 'macintosh', 'José'],
  ['BD', 'macintosh', 'López'],
  ['BD', 'cp850', 'Müller'],
  ['UA', 'windows-1252', 'José'],
  ['PK', 'windows-1252', 'Núñez'],
  ['CN', 'windows-1252', 'Müller'],
])('in %s, %s stores nothing until it is named: %s', async (country, encoding, name) => {
  const manager = await managerIn(country);
  const file = fileOf(name, encoding);
  const message = expect.stringMatching(/not Unicode, and row 3 reads ".+".*encoding=/);
  expect(await manager.post('/customers/import', file)).toMatchObject({
    status: 422,
    body: { code: 'unclear_encoding', message },
  });
  expect((await manager.ok.get('/customers')).items).toEqual([]);
  expect(await manager.ok.post('/customers/import?dryRun=true', file)).toMatchObject({
    encodingUnclear: true,
    problems: expect.arrayContaining([{ row: 3, message }]),
  });
  expect(
    await manager.ok.post(`/customers/import?dryRun=true&encoding=${encoding}`, file),
  ).toMatchObject({ preview: [{}, { name }], problems: [], encodingUnclear: false });
});

test('a name that Excel saved as question marks does not replace the real one', async () => {
  const { manager, addCustomer } = await server.addIsp();
  const { id } = await addCustomer({ accountNo: '2', name: 'রহিম উদ্দিন' });
  const file = fileOf('রহিম উদ্দিন', 'windows-1252');
  expect(await manager.ok.post('/customers/import', file)).toMatchObject({
    created: 1,
    problems: [{ row: 3, message: expect.stringContaining('lost its letters') }],
  });
  expect((await manager.ok.get(`/customers/${id}`)).name).toBe('রহিম উদ্দিন');
});
