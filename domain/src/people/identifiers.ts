import {
  type CountryCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import { z } from 'zod';
import { toLatinDigits } from '../common';

export type Identifier = { kind: 'email'; email: string } | { kind: 'phone'; typed: string };

/** Spaces, and the direction marks that come along when text is pasted from a chat. */
const INVISIBLE = /[\s\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const PHONE_PUNCTUATION = /[-\u2010-\u2015\u2212().]/g;

export const isCountry = (code: string): boolean => isSupportedCountry(code);

/** An e-mail address or a mobile number, however it was typed; null if it is neither. */
export function readIdentifier(input: string): Identifier | null {
  const text = toLatinDigits(input).replace(INVISIBLE, '').toLowerCase();
  if (text.includes('@')) {
    return z.regexes.email.test(text) ? { kind: 'email', email: text } : null;
  }
  const typed = text.replace(PHONE_PUNCTUATION, '');
  return /^\+?\d{7,17}$/.test(typed) ? { kind: 'phone', typed } : null;
}

/** A number in international form (+8801712345678), read as people of a country write it. */
export function normalisePhone(input: string, country: string): string | null {
  const identifier = readIdentifier(input);
  if (identifier?.kind !== 'phone') {
    return null;
  }
  const phone = parsePhoneNumberFromString(identifier.typed, country as CountryCode);
  return phone?.isPossible() ? phone.number : null;
}

export function normaliseEmail(input: string): string | null {
  const identifier = readIdentifier(input);
  return identifier?.kind === 'email' ? identifier.email : null;
}
