import { randomBytes } from 'node:crypto';
import { zipSync } from 'fflate';
import { sql } from 'kysely';
import iconv from 'iconv-lite';
import { afterAll, describe, expect, test } from 'vitest';
import { startServer } from '../support';
import { csv, customerRows, workbook } from './files';

const server = await startServer();
afterAll(server.close);

const shared = await server.addIsp();
const bytesOf = (file: string | Buffer) => Buffer.from(file);
const preview = (file: string | Buffer, query = '') =>
  shared.manager.post(`/customers/import?dryRun=true&${query}`, bytesOf(file));

async function freshIsp() {
  const isp = await server.addIsp();
  return {
    ...isp,
    load: (file: string | Buffer, query = '') =>
      isp.manager.ok.post(`/customers/import?${query}`, bytesOf(file)),
    customers: async () => (await isp.manager.ok.get('/customers')).items,
  };
}

describe('files as people save them', () => {
  const CLEAN =
    'Account no,Name,Phone,Due\n00042,José Núñez,01712345678,1500.00\nB7,Müller,01811000222,12.5\n';
  const expected = [
    { accountNo: '00042', name: 'José Núñez', phone: '01712345678', balanceDueMinor: 150_000 },
    { accountNo: 'B7', name: 'Müller', phone: '01811000222', balanceDueMinor: 1250 },
  ];
  const semicolons = CLEAN.replaceAll(',', ';');

  test.each<[string, string | Buffer]>([
    ['the clean file', CLEAN],
    ['a byte-order mark and Windows line ends', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
    ["Excel's plain CSV", iconv.encode(CLEAN, 'windows-1252')],
    [
      "Excel's Unicode text",
      iconv.encode(CLEAN.replaceAll(',', '\t'), 'utf16le', { addBOM: true }),
    ],
    [
      'semicolons and decimal commas',
      semicolons.replace('1500.00', '1.500,00').replace('12.5', '12,5'),
    ],
    [
      'thousands that only the column explains',
      semicolons.replace('1500.00', '1.500').replace('12.5', '12,50'),
    ],
    ['thousands commas', CLEAN.replace('1500.00', '"1,500.00"')],
    ['a title and empty rows', `Customers, January\n\n${CLEAN.replace('\nB7', '\n,,,\n\nB7')}`],
    [
      'other headings in capitals',
      CLEAN.replace(/.*/, 'A/C NO,CUSTOMER NAME,MOBILE,AMOUNT DUE (BDT)'),
    ],
    ['Bengali digits', CLEAN.replace(/\d/g, digit => '০১২৩৪৫৬৭৮৯'[Number(digit)]!)],
    ['guarded zeros', CLEAN.replace('00042', '="00042"').replace('0171', "'0171")],
    [
      'a workbook whose format shows the zeros',
      workbook({
        Customers: [
          ['Customers'],
          [],
          ['Account no', 'Name', 'Phone', 'Due'],
          [{ attributes: 's="1"', value: '42' }, 'José Núñez', '01712345678', 1500],
          ['B7', 'Müller', '01811000222', 12.499999999999998],
        ],
      }),
    ],
  ])('%s', async (_name, file) => {
    expect((await preview(file)).body).toMatchObject({
      created: 2,
      preview: expected,
      problems: [],
    });
  });

  test('the sheet with the headings is read, and the others are mentioned', async () => {
    const file = workbook({
      Notes: [['Read', 'me']],
      North: [
        ['Account', 'Name'],
        ['1', 'Ana'],
      ],
      South: [
        ['Account', 'Name'],
        ['2', 'Bo'],
      ],
    });
    expect((await preview(file)).body).toMatchObject({
      sheet: 'North',
      sheets: ['Notes', 'North', 'South'],
      preview: [{ name: 'Ana' }],
      problems: [{ message: expect.stringContaining('Import "South" separately') }],
    });
    expect((await preview(file, 'sheet=South')).body.preview).toMatchObject([{ name: 'Bo' }]);
  });

  test('each row that cannot be read is named with its cause, and the rest go in', async () => {
    const { body } = await preview(
      [
        'account,name,phone,due,lat,lng',
        '1,Good,,,,',
        '',
        '2,,,,,',
        '1,Again,,,,',
        '3,Rounded,1.71E+09,,,',
        '4,Unclear,,1.500,,',
        '5,Half,,,23.8,',
        '6,Khan, Ali,,,,',
        '7,Far,,,91,90',
      ].join('\n'),
    );
    expect(body).toMatchObject({ created: 1, skipped: 7, decimalMarkUnclear: true });
    expect(
      body.problems.map(
        ({ row, message }: { row: number; message: string }) => `${row} ${message}`,
      ),
    ).toEqual(
      [
        /^4 The row has no name/,
        /^5 .*already in row 2/,
        /^6 Phone: .*rounded/,
        /^7 Balance: "1.500" could have/,
        /^8 Latitude and longitude/,
        /^9 .*6 columns and this row has 7/,
        /^10 Latitude/,
      ].map(pattern => expect.stringMatching(pattern)),
    );
  });

  test("a workbook's error cell is not taken for an empty one", async () => {
    const file = workbook({
      A: [
        ['Account', 'Name', 'Due'],
        ['1', 'Ana', { attributes: 't="e"', value: '#REF!' }],
      ],
    });
    expect((await preview(file)).body.problems).toEqual([
      { row: 2, message: 'Balance: "#REF!" is a spreadsheet error, not a value' },
    ]);
  });

  test.each<[string, string | Buffer, RegExp]>([
    ['an empty file', '', /empty/],
    ['prose', 'Dear manager\nSee attached', /No table/],
    ['a broken workbook', workbook({ A: [['a']] }).subarray(0, 200), /cannot be read/],
    ['a quotation mark that never closes', 'account,name\n1,Ana\n2,"Bo\n3,Cy\n', /Row 3 opens/],
    ['one that the next row closes', 'account,name\n1,"Ana\n2,"Bo"\n3,Cy\n', /Row 2 opens/],
    ['an endless row', `account,name\n1,Ana\n${','.repeat(1e6)}`, /Row 3 is far too long/],
  ])('%s is refused with the reason', async (_name, file, message) => {
    expect(await preview(file)).toMatchObject({
      status: 422,
      body: { message: expect.stringMatching(message) },
    });
  });
});

describe('importing', () => {
  test('a preview writes nothing, an import makes searchable customers and tasks, and a second duplicates nothing', async () => {
    const isp = await freshIsp();
    const file = csv(customerRows(450));
    expect(await isp.load(file, 'dryRun=true')).toMatchObject({ created: 450, updated: 0 });
    expect(await isp.customers()).toEqual([]);
    expect(await isp.load(file)).toMatchObject({ created: 450, updated: 0, problems: [] });
    expect(await isp.manager.ok.get('/customers/import')).toMatchObject({ done: 450, total: 450 });
    expect(await isp.load(file)).toMatchObject({ created: 0, updated: 450, unchanged: 450 });
    expect((await isp.technician.ok.get('/customers?search=AC0000449')).items).toHaveLength(1);
    expect(await server.sql(isp.organisation.id, sql`select count(*) from location_tasks`)).toEqual(
      [{ count: 225 }],
    );
  });

  test('what a row does not give stays as it was', async () => {
    const isp = await freshIsp();
    const before = await isp.addCustomer({ accountNo: 'A1', active: false });
    await isp.load('account,name,phone,address,due,lat,lng\nA1,Renamed,,,,,');
    await isp.load('account,name,balance,coordinates\nA1,Renamed,99,"0, 0"');
    expect(await isp.customers()).toEqual([{ ...before, name: 'Renamed' }]);
    expect(await isp.load('account,name,due\nA1,Renamed,0')).toMatchObject({
      balancesReplaced: 1,
      preview: [{ balanceDueMinor: 0 }],
    });
  });

  test('an account number that has lost its zeros does not become a second customer', async () => {
    const isp = await freshIsp();
    await isp.addCustomer({ accountNo: '007' });
    expect(await isp.load('account,name\n7,Ana')).toMatchObject({
      created: 0,
      problems: [{ row: 2, message: expect.stringContaining('"007"') }],
    });
    expect(await isp.load('account,name\n7,Ana\n007,Bo')).toMatchObject({ created: 1, updated: 1 });
  });

  test('a plain balance is left out until its meaning is given', async () => {
    const file = 'id,username,fullname,balance\n1,user1,Ana,150.00';
    expect((await preview(file)).body).toMatchObject({
      balance: null,
      preview: [{ accountNo: 'user1', balanceDueMinor: 0 }],
      problems: [{ row: 1, message: expect.stringContaining('balance=deposit') }],
    });
    expect((await preview(file, 'balance=owed')).body.preview[0].balanceDueMinor).toBe(15_000);
    expect((await preview(file, 'balance=deposit')).body.preview[0].balanceDueMinor).toBe(-15_000);
  });

  test('passwords and unmapped columns are not stored, and passwords cannot be mapped', async () => {
    const isp = await freshIsp();
    const file =
      'name,city,street,portal_login,portal_pass,note\nAna,Dhaka,Lake Rd,ana,hunter2,vip';
    expect(JSON.stringify(await isp.load(file))).not.toContain('hunter2');
    const stored = await server.sql(isp.organisation.id, sql`select * from customers`);
    expect(stored).toMatchObject([{ accountNo: 'ana', addressText: 'Lake Rd, Dhaka' }]);
    expect(JSON.stringify(stored)).not.toMatch(/hunter2|vip/);
    expect((await preview(file, 'columns=name,skip,skip,accountNo,phone')).body.code).toBe(
      'bad_columns',
    );
  });

  test('unknown headings need a mapping', async () => {
    const isp = await freshIsp();
    const file = 'Kunde,Nr\nAna,5';
    expect((await preview(file)).body).toMatchObject({
      created: 0,
      columns: [{ heading: 'Kunde', example: 'Ana', role: 'skip' }, {}],
    });
    expect((await isp.manager.post('/customers/import', bytesOf(file))).status).toBe(422);
    expect(await isp.load(file, 'columns=name,accountNo')).toMatchObject({ created: 1 });
  });

  test('only managers import, and a mistyped option is refused, not ignored', async () => {
    const file = bytesOf('account,name\n1,Ana');
    expect((await shared.technician.post('/customers/import', file)).status).toBe(403);
    expect((await shared.technician.get('/customers/import')).status).toBe(403);
    expect((await shared.manager.post('/customers/import?dryrun=true', file)).status).toBe(400);
  });
});

describe('limits', () => {
  function bomb() {
    const file = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(1e6) }));
    const unpackedSizeAt = file.lastIndexOf('PK\x01\x02') + 24;
    file.writeUInt32LE(1e9, unpackedSizeAt);
    return file;
  }

  test.each<[string, () => Buffer]>([
    ['over 20 MB', () => Buffer.alloc(20 * 1024 * 1024 + 1, 'a')],
    ['over 200,000 rows', () => bytesOf(`account,name\n${'1,a\n'.repeat(200_001)}`)],
    ['a workbook that unpacks to a gigabyte', bomb],
    [
      'a workbook with a cell in its far corner',
      () => workbook({ A: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
    ],
  ])(
    '%s: refused, and nothing is written',
    async (_name, file) => {
      expect((await shared.manager.post('/customers/import', file())).status).toBe(413);
      expect((await shared.manager.ok.get('/customers')).items).toEqual([]);
    },
    90_000,
  );
});
