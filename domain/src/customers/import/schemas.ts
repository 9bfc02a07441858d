import { z } from 'zod';
import { flagSchema, idSchema, optionalText } from '../../common';
import { customerSchema } from '../schemas';

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 200_000;
export const MAX_IMPORT_COLUMNS = 256;

export const COLUMN_ROLES = [
  'accountNo',
  'name',
  'phone',
  'addressText',
  'lat',
  'lng',
  'coordinates',
  'balance',
  'skip',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

export const BALANCE_MEANINGS = ['owed', 'deposit'] as const;
export type BalanceMeaning = (typeof BALANCE_MEANINGS)[number];

const oneOf = (values: readonly string[]): string => `Must be one of ${values.join(', ')}`;

/** Strict, so that a misspelt `dryRun` is refused and not taken for a real import. */
export const importQuerySchema = z.strictObject({
  dryRun: flagSchema.default(false),
  /** What each column holds, from left to right, in place of what its heading suggests. */
  columns: z
    .string()
    .transform(list => list.split(','))
    .pipe(z.array(z.enum(COLUMN_ROLES, oneOf(COLUMN_ROLES))).max(MAX_IMPORT_COLUMNS))
    .optional(),
  balance: z.enum(BALANCE_MEANINGS, oneOf(BALANCE_MEANINGS)).optional(),
  decimalMark: z.enum(['.', ','], 'Must be a point or a comma').optional(),
  encoding: optionalText(40).optional(),
  sheet: z.string().max(100).optional(),
  /** Chosen by the caller, to recognise this run in `GET /customers/import`. */
  runId: idSchema.optional(),
  /** Without effect, as on every call: the token names the organisation. */
  orgId: z.unknown().optional(),
});
export type ImportQuery = z.infer<typeof importQuerySchema>;

export const importProblemSchema = z.object({ row: z.number().int(), message: z.string() });
export type ImportProblem = z.infer<typeof importProblemSchema>;

export const importColumnSchema = z.object({
  heading: z.string(),
  role: z.enum(COLUMN_ROLES),
  /** A password column: it has no example and cannot be given a role. */
  secret: z.boolean(),
  example: z.string(),
});
export type ImportColumn = z.infer<typeof importColumnSchema>;

/** A value in quotation marks, as the file's encoding makes it read. */
const textSampleSchema = z.object({ row: z.number().int(), text: z.string() });
export type TextSample = z.infer<typeof textSampleSchema>;

export const importResultSchema = z.object({
  created: z.number().int(),
  /** Rows whose account number was already known, the `unchanged` ones among them. */
  updated: z.number().int(),
  unchanged: z.number().int(),
  /** Known customers whose balance the file replaces with another. */
  balancesReplaced: z.number().int(),
  /** Known customers whose coordinates, set by staff, stay although the file has others. */
  locationsKept: z.number().int(),
  skipped: z.number().int(),
  preview: z.array(customerSchema.omit({ id: true, orgId: true })),
  /** Remarks on the whole file, then the first of the skipped rows. */
  problems: z.array(importProblemSchema),
  columns: z.array(importColumnSchema),
  /** Null when no column is a balance, or nothing says what it means. */
  balance: z.enum(BALANCE_MEANINGS).nullable(),
  /** Some amounts can be read two ways, and nothing else in their column decides. */
  decimalMarkUnclear: z.boolean(),
  /** The encoding of a text file that is not Unicode. */
  legacyEncoding: z.string().nullable(),
  /** The value by which to judge that encoding. */
  textSample: textSampleSchema.nullable(),
  /** The text looks wrong in that encoding, so nothing is imported until `encoding` is given. */
  encodingUnclear: z.boolean(),
  sheet: z.string().nullable(),
  sheets: z.array(z.string()),
});
export type ImportResult = z.infer<typeof importResultSchema>;

/** How far the organisation's latest import has come, in rows. */
export const importProgressSchema = z.object({
  runId: idSchema.nullable(),
  done: z.number().int(),
  total: z.number().int(),
});
export type ImportProgress = z.infer<typeof importProgressSchema>;
