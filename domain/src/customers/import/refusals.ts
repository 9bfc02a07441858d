import { Refusal, refuse } from '../../common';
import type { TextSample } from './schemas';

const unreadable = (message: string): Refusal => new Refusal(422, 'unreadable_file', message);
const badColumns = (message: string): Refusal => new Refusal(422, 'bad_columns', message);

export const refuseImport = {
  tooManyBytes: (): Refusal =>
    refuse.tooLarge('The file is over 20 MB. Split it and import each part'),
  tooManyRows: (): Refusal =>
    refuse.tooLarge('The file has over 200,000 rows. Split it and import each part'),
  workbookTooLarge: (): Refusal =>
    refuse.tooLarge(
      'The workbook unpacks to far more than an import can hold. Save its customers as CSV',
    ),
  empty: (): Refusal => unreadable('The file is empty'),
  noTable: (): Refusal =>
    unreadable(
      'No table was found in the file. Save it as CSV or xlsx, with headings above the customers',
    ),
  badWorkbook: (): Refusal =>
    unreadable('The workbook cannot be read. Save it again as xlsx or CSV'),
  badEncoding: (): Refusal =>
    unreadable('That text encoding is not known. Save the file as "CSV UTF-8"'),
  unclearEncoding: ({ row, text }: TextSample, encoding: string): Refusal =>
    new Refusal(
      422,
      'unclear_encoding',
      `The file is not Unicode, and row ${row} reads ${text} in ${encoding}. Save it as "CSV UTF-8", or name its encoding (encoding=${encoding} if that text is right)`,
    ),
  noSuchSheet: (): Refusal => unreadable('The workbook has no sheet of that name'),
  openQuote: (row: number): Refusal =>
    unreadable(`Row ${row} opens a quotation mark and does not close it`),
  longRow: (row: number): Refusal =>
    unreadable(`Row ${row} is far too long. It may open a quotation mark and not close it`),
  secretColumn: (heading: string): Refusal =>
    badColumns(`The column "${heading}" holds passwords, which are never imported`),
  columnCount: (count: number): Refusal => badColumns(`The file has only ${count} columns`),
  columns: badColumns,
  running: (): Refusal =>
    new Refusal(409, 'import_running', 'Another import is still running. Try again when it ends'),
};

/** Why one row cannot be imported. Not an Error: a stack for each of 200,000 rows is slow. */
export class RowFault {
  readonly message: string;

  constructor(message: string) {
    this.message = message;
  }
}
