import { z } from 'zod';

/** Any UUID. Some platforms print them in capitals; the database answers in lower case. */
export const idSchema = z.guid('Not a valid id').toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

const YEARS = /^(19[7-9]\d|2\d{3})-/;

export const instantSchema = z.iso
  .datetime({ offset: true, error: 'Not an ISO 8601 time' })
  .regex(YEARS, 'The year must be from 1970 to 2999');

/** A calendar day in the organisation's time zone, as YYYY-MM-DD. */
export const daySchema = z.iso
  .date('Not a date like 2027-01-31')
  .regex(YEARS, 'The year must be from 1970 to 2999');

/** `true` or `false` in a query string. */
export const flagSchema = z.stringbool({ truthy: ['true'], falsy: ['false'] });

/** Trimmed text that may be empty. PostgreSQL cannot store NUL. */
export function optionalText(max: number): z.ZodString {
  return z
    .string({ error: issue => (issue.input == null ? 'Required' : 'Must be text') })
    .trim()
    .max(max, `At most ${max} characters`)
    .refine(text => !text.includes('\0'), 'Holds a character that cannot be stored');
}

export function requiredText(max: number): z.ZodString {
  return optionalText(max).min(1, 'Required');
}

/** A whole number whose error names the allowed range. */
export function wholeNumber(min: number, max: number, unit: string = ''): z.ZodNumber {
  const error = `Must be a whole number from ${min} to ${max} ${unit}`.trim();
  return z.number(error).int(error).min(min, error).max(max, error);
}
