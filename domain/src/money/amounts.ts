import { toLatinDigits } from '../common';
import { refuseMoney } from './refusals';

/** As much of an organisation as reading and writing its amounts needs. */
export interface Currency {
  currency: string;
  currencyDecimals: number;
}

export type DecimalMark = '.' | ',';

/** Whole numbers of up to 15 digits are exact in JavaScript. */
const MAX_DIGITS = 15;
const MAX_TEXT_LENGTH = 64;

const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const CURRENCY_SIGN = '[$€£¥৳₹₨₦₱]|tk\\.?|rs\\.?|rp\\.?';

/** Thousands in threes (1,500,000) or in the South Asian way (15,00,000), with one separator. */
const GROUPED = /^[1-9]\d{0,2}([,. '])(?:\d{2,3}\1)*\d{3}$/;

function tidy(text: string, currency: string): string {
  const sign = `(?:${CURRENCY_SIGN}|${currency})`;
  return toLatinDigits(text)
    .replace(DIRECTION_MARKS, '')
    .replace(/\s+/g, ' ')
    .replace(/[٬’]/g, "'")
    .replace(/٫/g, '.')
    .replace(/،/g, ',')
    .replace(/−/g, '-')
    .trim()
    .replace(new RegExp(`^(-?) ?${sign} ?`, 'i'), '$1')
    .replace(new RegExp(` ?(?:${sign}|/[-=])$`, 'i'), '');
}

function split(
  text: string,
  decimals: number,
  mark?: DecimalMark,
): { whole: string; fraction: string } {
  const digitsOf = (part: string): string => part.replace(/\D/g, '');
  // With no mark given, "1.500" is fifteen hundred only in a currency that has no decimals.
  const hasPoint = mark ? text.includes(mark) : decimals > 0 && /^\d+\.\d+$/.test(text);
  if (/^\d+$/.test(text) || (GROUPED.test(text) && !hasPoint)) {
    return { whole: digitsOf(text), fraction: '' };
  }
  const [, whole = '', point = '', fraction = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const wholeReads = /^\d*$/.test(whole) || (GROUPED.test(whole) && !whole.includes(point));
  if (!wholeReads || whole + fraction === '' || point !== (mark ?? point)) {
    throw refuseMoney.unreadable();
  }
  // Zeros beyond the last decimal change nothing, unless they might be meant as thousands.
  const mayBeThousands = !mark && fraction.length === 3;
  const excess = fraction.slice(decimals);
  if (/[1-9]/.test(excess) || (excess !== '' && mayBeThousands)) {
    throw refuseMoney.tooFine(decimals);
  }
  return { whole: digitsOf(whole), fraction: fraction.slice(0, decimals) };
}

/**
 * Reads an amount as people write it into whole minor units, which may be zero or negative.
 * Give `mark` when the source's decimal mark is known. Throws a 422 refusal with the reason.
 */
export function parseAmount(
  text: string,
  { currency, currencyDecimals }: Currency,
  mark?: DecimalMark,
): number {
  if (text.length > MAX_TEXT_LENGTH) {
    throw refuseMoney.unreadable();
  }
  const signed = tidy(text, currency);
  const { whole, fraction } = split(signed.replace(/^[-+] ?/, ''), currencyDecimals, mark);
  const digits = (whole + fraction.padEnd(currencyDecimals, '0')).replace(/^0+/, '');
  if (digits.length > MAX_DIGITS) {
    throw refuseMoney.tooManyDigits();
  }
  return signed.startsWith('-') && digits !== '' ? -Number(digits) : Number(digits);
}

/** "1,500.00". `parseAmount` reads it back. */
export function amountText(minor: number, { currencyDecimals }: Currency): string {
  const digits = String(Math.abs(minor)).padStart(currencyDecimals + 1, '0');
  const point = digits.length - currencyDecimals;
  const whole = digits.slice(0, point).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${minor < 0 ? '-' : ''}${whole}${currencyDecimals > 0 ? '.' : ''}${digits.slice(point)}`;
}

/** "BDT 1,500.00" */
export function moneyText(minor: number, money: Currency): string {
  return `${money.currency} ${amountText(minor, money)}`;
}
