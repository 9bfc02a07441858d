import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AmountColumn } from './amounts';
import { type Cell, readDegreesPair } from './cells';
import { columnsFault, mapColumns } from './headings';
import { RowFault } from './refusals';

function balances(cells: Cell[], currencyDecimals = 2, mark?: '.' | ',') {
  const column = new AmountColumn({ currency: 'XXX', currencyDecimals }, mark);
  cells.forEach(cell => column.see(cell));
  return cells.map(cell => {
    try {
      return column.read(cell);
    } catch (fault) {
      expect(fault).toBeInstanceOf(RowFault);
      return 'fault';
    }
  });
}

test.each<[Cell[], number, unknown[]]>([
  [['1.500', '2,50'], 2, [150_000, 250]],
  [['1,500', '2.50'], 2, [150_000, 250]],
  [['1,500', '15,00,000'], 2, [150_000, 150_000_000]],
  [['１２．５'], 2, [1250]],
  [['1.500'], 2, ['fault']],
  [['1,500', '2,5'], 2, ['fault', 250]],
  [['1,500', '2,50', '3.50'], 2, ['fault', 250, 350]],
  [['150.000'], 0, [150_000]],
  [['150000.00'], 0, [150_000]],
  [['1,500'], 3, ['fault']],
  [['1.500', '0.250'], 3, [1500, 250]],
  [
    ['(12.50)', '3.00-', '-', '', '1.5E+3', 'ten'],
    2,
    [-1250, -300, undefined, undefined, 150_000, 'fault'],
  ],
  [[0.1 + 0.2, '1.500,00', 1.234], 2, [30, 150_000, 'fault']],
])('the column %j with %i decimals reads as %j', (cells, decimals, expected) => {
  expect(balances(cells, decimals)).toEqual(expected);
});

test('a chosen decimal mark settles an amount that reads two ways', () => {
  expect(balances(['1.500'], 2, ',')).toEqual([150_000]);
  expect(balances(['1.500'], 2, '.')).toEqual([150]);
});

test('a column in one locale is read rightly or questioned, never misread', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'en-IN', 'bn-BD', 'de-CH');
  const amounts = fc.array(
    fc.oneof(
      fc.integer({ min: -1e9, max: 1e9 }),
      fc.nat(999).map(whole => whole * 100_000),
    ),
  );
  fc.assert(
    fc.property(locales, amounts, (locale, minors) => {
      balances(minors.map(minor => (minor / 100).toLocaleString(locale))).forEach((read, place) => {
        expect([minors[place], 'fault']).toContain(read);
      });
      const withDecimals = minors.map(minor =>
        (minor / 100).toLocaleString(locale, { minimumFractionDigits: 2 }),
      );
      expect(balances(withDecimals)).toEqual(minors);
    }),
    { seed: 11, numRuns: 100 },
  );
});

test.each(['23.8,90.4', '23.8, 90.4', '23,8; 90,4', '23,8 90,4', '২৩.৮, ৯০.৪'])(
  '%s is a place',
  text => {
    expect(readDegreesPair(text)).toEqual([23.8, 90.4]);
  },
);

test.each([
  ['ID,Username,Full Name,Balance,Due', 'skip,accountNo,name,skip,balance'],
  ['First name,Last name,Login,Street,City', 'name,name,accountNo,addressText,addressText'],
  ['Name,First name,Last name,Account', 'name,skip,skip,accountNo'],
  ['Name,Surname,Account', 'name,name,accountNo'],
  ['গ্রাহক আইডি,নাম,মোবাইল,ঠিকানা,বকেয়া', 'accountNo,name,phone,addressText,balance'],
  ['account,name,gps,lat,lng', 'accountNo,name,skip,lat,lng'],
])('the headings %s are taken for %s', (headings, roles) => {
  expect(
    mapColumns(headings.split(','))
      .map(column => column.role)
      .join(),
  ).toBe(roles);
});

test('a mapping needs an account number and a name, and no half of a place', () => {
  const fault = (...roles: Parameters<typeof columnsFault>[0][number]['role'][]) =>
    columnsFault(roles.map(role => ({ role })));
  expect(fault('accountNo', 'name', 'name')).toBeUndefined();
  expect(fault('name')).toMatch(/account number/);
  expect(fault('accountNo', 'name', 'balance', 'balance')).toMatch(/Only one/);
  expect(fault('accountNo', 'name', 'lat')).toMatch(/longitude/);
});
