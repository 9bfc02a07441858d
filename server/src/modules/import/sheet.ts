import type { SheetRow } from '@workforce/domain';

/** One way to read a file as a table: a workbook's sheet, or a text with one separator. */
export interface Sheet {
  name: string | null;
  /** The encoding of a text that is not Unicode. */
  legacyEncoding: string | null;
  /** The rows that are not empty, from the top each time, letting other requests run meanwhile. */
  rows(): AsyncGenerator<SheetRow>;
}
