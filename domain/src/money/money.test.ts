import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { Refusal } from '../common';
import { amountText, moneyText, parseAmount } from './amounts';
import { parseCollectionAmount, remainingDue } from './collecting';

const BDT = { currency: 'BDT', currencyDecimals: 2 };
const IDR = { currency: 'IDR', currencyDecimals: 0 };
const KWD = { currency: 'KWD', currencyDecimals: 3 };
const SEEDED = { seed: 1500, numRuns: 500 };

const currencies = fc.constantFrom(BDT, IDR, KWD);
const amounts = fc.integer({ min: -1e12, max: 1e12 });

describe('reading an amount', () => {
  test.each([
    ['1500', BDT, 150_000],
    ['1,500', BDT, 150_000],
    ['1500.00', BDT, 150_000],
    ['১৫০০', BDT, 150_000],
    ['১,৫০০.৫০', BDT, 150_050],
    ['١٬٥٠٠٫٥', BDT, 150_050],
    ['\u200f۱۵۰۰', BDT, 150_000],
    ['1,50,000', BDT, 15_000_000],
    ['1\u00a0500,5', BDT, 150_050],
    ['1.500,50', BDT, 150_050],
    ['15,50', BDT, 1550],
    ['.5', BDT, 50],
    ['1500.', BDT, 150_000],
    ['1500.0000', BDT, 150_000],
    ['0.29', BDT, 29],
    ['1.15', BDT, 115],
    ['৳ 1500', BDT, 150_000],
    [' Tk. 1,500/- ', BDT, 150_000],
    ['1500 bdt', BDT, 150_000],
    ['-20', BDT, -2000],
    ['-৳20', BDT, -2000],
    ['-0', BDT, 0],
    ['Rp 150.000', IDR, 150_000],
    ['1.500.000,00', IDR, 1_500_000],
    ['1500.00', IDR, 1500],
    ['1.500', KWD, 1500],
    ['1,500', KWD, 1_500_000],
    ['0,500', KWD, 500],
  ])('%j in %o is %i', (text, money, minor) => {
    expect(parseAmount(text, money)).toBe(minor);
  });

  test.each([
    ['', BDT, 'in digits'],
    ['.', BDT, 'in digits'],
    ['1e3', BDT, 'in digits'],
    ['15k', BDT, 'in digits'],
    ['1,5,00', BDT, 'in digits'],
    ['15 00', BDT, 'in digits'],
    ['1.500.00', BDT, 'in digits'],
    ['--5', BDT, 'in digits'],
    ['9'.repeat(100_000), BDT, 'in digits'],
    ['0', BDT, 'more than 0'],
    ['-1500', BDT, 'more than 0'],
    ['100000.01', BDT, 'at most BDT 100,000.00'],
    ['9'.repeat(20), BDT, 'too large'],
    ['10.005', BDT, 'at most 2 decimals'],
    ['1.500', BDT, 'at most 2 decimals'],
    ['1500,000', BDT, 'at most 2 decimals'],
    ['1500.5', IDR, 'whole number'],
    ['1500.000', IDR, 'whole number'],
    ['1.0005', KWD, 'at most 3 decimals'],
  ])('bad payment %# is refused with its reason', (text, money, reason) => {
    expect(() => parseCollectionAmount(text, money)).toThrow(reason);
  });

  test('a known decimal mark leaves nothing to guess', () => {
    expect(parseAmount('1.500', BDT, '.')).toBe(150);
    expect(parseAmount('1.500', BDT, ',')).toBe(150_000);
    expect(parseAmount('1,500', KWD, ',')).toBe(1500);
    expect(() => parseAmount('15,50', BDT, '.')).toThrow('in digits');
  });

  test('reads back whatever it wrote, in any digits', () => {
    const zeros = fc.constantFrom(0x30, 0x660, 0x9e6);
    fc.assert(
      fc.property(amounts, currencies, zeros, (minor, money, zero) => {
        const local = (digit: string) => String.fromCharCode(zero + Number(digit));
        expect(parseAmount(moneyText(minor, money).replace(/\d/g, local), money)).toBe(minor);
        expect(parseAmount(amountText(minor, money).replaceAll(',', ''), money)).toBe(minor);
      }),
      SEEDED,
    );
  });

  test('any text gives whole minor units or a 422', () => {
    const texts = fc.string({ unit: fc.constantFrom(..."0012359.,, '-৫٫e") });
    fc.assert(
      fc.property(texts, currencies, (text, money) => {
        try {
          return Number.isSafeInteger(parseAmount(text, money));
        } catch (error) {
          return error instanceof Refusal && error.status === 422;
        }
      }),
      SEEDED,
    );
  });
});

test.each([
  [150_000, BDT, 'BDT 1,500.00'],
  [5, BDT, 'BDT 0.05'],
  [-123_456_789, BDT, 'BDT -1,234,567.89'],
  [0, IDR, 'IDR 0'],
  [150_000, IDR, 'IDR 150,000'],
  [1500, KWD, 'KWD 1.500'],
])('%i in %o is written %s', (minor, money, text) => {
  expect(moneyText(minor, money)).toBe(text);
});

test('what is due stops at zero', () => {
  expect([remainingDue(2000, 1500), remainingDue(1000, 1500), remainingDue(-5)]).toEqual([
    500, 0, 0,
  ]);
});
