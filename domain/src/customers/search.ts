import { type CountryCode, getCountryCallingCode } from 'libphonenumber-js';
import { toLatinDigits } from '../common';
import type { Customer } from './schemas';

export type Searchable = Pick<Customer, 'name' | 'accountNo' | 'phone'>;

/** The ways to match a query, best first. Each lists prefixes that must all begin some term. */
export type SearchWays = string[][];

/** Marks keep account numbers, phones and words of names from answering for each other. */
const ACCOUNT_MARK = '=';
const PHONE_MARK = '#';

const MAX_TERM_LENGTH = 64;

/** Latin accents, Hebrew and Arabic vowel signs, and invisible joiners: people type without them. */
const OPTIONAL_SIGNS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|\u0670|\u0640|\p{Cf}/gu;

/** Letters that differ only by the keyboard that typed them. */
const SAME_LETTER: Record<string, string> = {
  ı: 'i',
  ς: 'σ',
  đ: 'd',
  ł: 'l',
  ø: 'o',
  ي: 'ی',
  ى: 'ی',
  ك: 'ک',
};
const VARIANT_LETTER = /[ıςđłøيىك]/g;

/** Chinese names have no spaces, so each character counts as a word. */
const IDEOGRAPH = /[\u3400-\u9fff]/g;
const WORD = /[\p{L}\p{M}\p{N}]+/gu;

const clip = (term: string): string =>
  term.length > MAX_TERM_LENGTH ? [...term].slice(0, MAX_TERM_LENGTH).join('') : term;

function wordsOf(text: string): string[] {
  const plain = toLatinDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_SIGNS, '')
    .replace(VARIANT_LETTER, letter => SAME_LETTER[letter]!)
    .replace(IDEOGRAPH, ' $& ');
  return (plain.match(WORD) ?? []).map(clip);
}

/** A number without its leading zeros, and also without the country's code if it starts so. */
function phoneForms(digits: string, country: string): string[] {
  const bare = digits.replace(/^0+/, '');
  const code = getCountryCallingCode(country as CountryCode);
  const forms = bare.startsWith(code) ? [bare, bare.slice(code.length).replace(/^0+/, '')] : [bare];
  return forms.map(form => PHONE_MARK + form);
}

export const isNameTerm = (term: string): boolean =>
  !term.startsWith(ACCOUNT_MARK) && !term.startsWith(PHONE_MARK);

/** What a customer can be found by: sorted, distinct, and free of spaces. */
export function customerTerms({ name, accountNo, phone }: Searchable, country: string): string[] {
  const account = wordsOf(accountNo);
  const phones = toLatinDigits(phone)
    .split(/[,;/|\n]/)
    .map(number => number.replace(/\D/g, ''))
    .filter(Boolean);
  const terms = [
    ...wordsOf(name),
    ...[account.join(''), ...account.slice(-1)].map(form => ACCOUNT_MARK + clip(form)),
    ...phones.flatMap(digits => phoneForms(digits, country)),
  ];
  return [...new Set(terms)].sort();
}

/** Text with no letter or digit gives no ways, and so finds nobody. */
export function searchWays(text: string, country: string): SearchWays {
  const words = [...new Set(wordsOf(text))];
  if (words.length === 0) {
    return [];
  }
  const joined = clip(wordsOf(text).join(''));
  const phones = /^\d+$/.test(joined) ? phoneForms(joined, country) : [];
  return [
    [ACCOUNT_MARK + joined],
    ...phones.map(form => [form]),
    words.filter(word => !words.some(other => other !== word && other.startsWith(word))),
  ];
}

export function matchesSearch(terms: readonly string[], ways: SearchWays): boolean {
  return ways.some(way => way.every(prefix => terms.some(term => term.startsWith(prefix))));
}
