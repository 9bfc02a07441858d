import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normaliseEmail, normalisePhone, readIdentifier } from './identifiers';
import { ROLES, hasRank } from './roles';

const SEEDED = { seed: 880, numRuns: 300 };

test.each([
  ['01712-345678', 'BD', '+8801712345678'],
  ['(+880) 1712.345678', 'BD', '+8801712345678'],
  ['008801712345678', 'BD', '+8801712345678'],
  ['+8801712345678', 'PK', '+8801712345678'],
  ['۰۳۰۰ ۱۲۳۴۵۶۷', 'PK', '+923001234567'],
  ['5001 2345', 'KW', '+96550012345'],
  ['0171', 'BD', null],
  ['01712345678901234', 'BD', null],
  ['rina@example.com', 'BD', null],
])('the number %s in %s is %s', (typed, country, expected) => {
  expect(normalisePhone(typed, country)).toBe(expected);
});

test.each([
  [' Rina.Akter+isp@Example.COM\n', 'rina.akter+isp@example.com'],
  ['\u200erina-1@example.com', 'rina-1@example.com'],
  ['rina@', null],
  ['rina@@example.com', null],
  ['01712345678', null],
])('the e-mail %j is %s', (typed, expected) => {
  expect(normaliseEmail(typed)).toBe(expected);
});

test('a number is the same in any script, with any prefix and any spacing', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^1[3-9]\d{8}$/),
      fc.constantFrom('0', '+880', '880', '00880'),
      fc.constantFrom(0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xff10),
      fc.array(fc.constantFrom('', ' ', '-', '\u00a0', '\u200f'), { minLength: 15 }),
      (number, prefix, zero, gaps) => {
        const typed = (prefix + number).replace(
          /\d/g,
          (digit, index) => String.fromCharCode(zero + Number(digit)) + gaps[index],
        );
        expect(normalisePhone(typed, 'BD')).toBe(`+880${number}`);
      },
    ),
    SEEDED,
  );
});

test('whatever is typed, what is read from it reads the same again', () => {
  const texts = fc.oneof(fc.emailAddress(), fc.stringMatching(/^[+\d ()-]{5,20}$/), fc.string());
  fc.assert(
    fc.property(texts, text => {
      const read = readIdentifier(text);
      expect(read && readIdentifier(read.kind === 'email' ? read.email : read.typed)).toEqual(read);
    }),
    SEEDED,
  );
});

test.each([
  ['owner', ['owner']],
  ['manager', ['owner', 'manager']],
  ['staff', ROLES],
] as const)('the rank of %s is held by %j', (rank, roles) => {
  expect(ROLES.filter(role => hasRank(role, rank))).toEqual(roles);
});
