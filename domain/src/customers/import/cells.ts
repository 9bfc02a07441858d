import { toLatinDigits } from '../../common';
import { RowFault } from './refusals';

/** A workbook's number arrives as a number, and everything else as text. */
export type Cell = string | number;

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: Cell[];
}

/** Control characters, and the marks that pasted text brings along. Joiners belong to words. */
const INVISIBLE = /\p{Cc}|[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/gu;
const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|SPILL!|##+)$/;
/** Excel's plain CSV has a question mark for each letter outside its code page, such as Bengali. */
const LOST_LETTERS = /(^| )\?\?/;
const NOTHING = /^(NULL|null|\\N|N\/A|n\/a|NaN|nan|[-–—])$/;

/** Spreadsheets keep 15 digits; the rest is noise from binary fractions. */
const numberText = (value: number): string => String(Number(value.toPrecision(15)));

const NEEDS_TIDYING = /[^ -~]|^ | $| {2}/;

export function cellText(cell: Cell = ''): string {
  if (typeof cell === 'number') {
    return numberText(cell);
  }
  return !NEEDS_TIDYING.test(cell)
    ? cell
    : cell.replace(INVISIBLE, ' ').replace(/\s+/g, ' ').trim().normalize('NFC');
}

/** Digits and marks of any script or width, as ASCII. */
export const plainFigures = (text: string): string =>
  toLatinDigits(text).replace(/[，－．]/g, mark => mark.normalize('NFKC'));

export const isEmptyRow = (cells: readonly Cell[]): boolean =>
  cells.every(cell => cellText(cell) === '');

export const quoted = (text: string): string =>
  `"${text.length > 40 ? `${[...text].slice(0, 40).join('')}…` : text}"`;

/** A cell's text; empty also where an export wrote its word for "no value". */
export function readText(cell?: Cell): string {
  const text = cellText(cell);
  if (SPREADSHEET_ERROR.test(text)) {
    throw new RowFault(`${quoted(text)} is a spreadsheet error, not a value`);
  }
  if (text.includes('\ufffd')) {
    throw new RowFault(
      `${quoted(text)} has characters that cannot be read. Save the file as "CSV UTF-8"`,
    );
  }
  if (LOST_LETTERS.test(text)) {
    throw new RowFault(
      `${quoted(text)} lost its letters when the file was saved. Save the original as xlsx or "CSV UTF-8"`,
    );
  }
  return NOTHING.test(text) ? '' : text;
}

/** An account or phone number, without the `'007` or `="007"` that guards its leading zeros. */
export function codeText(cell?: Cell): string {
  const text = toLatinDigits(cellText(cell))
    .replace(/^="(.*)"$|^'(.*)$/, '$1$2')
    .trim();
  // Some exports write every whole number with a decimal.
  return text.replace(/^([1-9]\d*)\.0$/, '$1');
}

export function readCode(cell?: Cell): string {
  const text = readText(cell) && codeText(cell);
  if (/^\d([.,]\d+)?E\+\d+$/i.test(text) || (typeof cell === 'number' && cell >= 1e15)) {
    throw new RowFault(
      `${quoted(text)} was rounded by a spreadsheet. Format the column as text and enter it again`,
    );
  }
  return text;
}

export function readDegrees(cell?: Cell): number | undefined {
  const text = plainFigures(readText(cell));
  const plain = text.replace(/[,٫]/, '.').replace('−', '-').replace(/ ?°$/, '');
  if (text !== '' && !/^[-+]?\d*\.?\d+(e[-+]?\d+)?$/i.test(plain)) {
    throw new RowFault(`${quoted(text)} is not in decimal degrees, like 23.8103`);
  }
  return text === '' ? undefined : Number(plain);
}

/** Latitude and longitude in one cell. */
export function readDegreesPair(cell?: Cell): Array<number | undefined> {
  const text = plainFigures(readText(cell));
  const parts = text.split(/ ?; ?|,? /.test(text) ? / ?; ?| ?, | / : ',');
  // Without a point, "23,8103" is likelier one number than two.
  if (text !== '' && (parts.length !== 2 || /^-?[1-9]\d*,\d+$/.test(text))) {
    throw new RowFault(`${quoted(text)} is not a latitude and a longitude, like 23.8103, 90.4125`);
  }
  return parts.map(readDegrees);
}
