import { BLANK_CUSTOMER, type CustomerFields, editCustomer, isSameCustomer } from '../edits';
import type { NewCustomer } from '../schemas';
import { type SheetRow, quoted } from './cells';
import { RowFault } from './refusals';
import { type RowRules, readCustomerRow } from './rows';
import type { ImportProblem, ImportResult } from './schemas';

const PREVIEW_ROWS = 20;
const LISTED_PROBLEMS = 1000;

export interface ImportEntry {
  row: number;
  given: NewCustomer;
}

/** A stored customer. Coordinates that did not come from a file were set by staff. */
export type KnownCustomer = CustomerFields & { placeImported: boolean };

type Counts = Pick<
  ImportResult,
  'created' | 'updated' | 'unchanged' | 'balancesReplaced' | 'locationsKept' | 'skipped'
>;

const isPlacedByStaff = ({ lat, placeImported }: KnownCustomer): boolean =>
  lat !== null && !placeImported;

/** Decides what becomes of each row, and keeps count. */
export class ImportTally {
  readonly counts: Counts = {
    created: 0,
    updated: 0,
    unchanged: 0,
    balancesReplaced: 0,
    locationsKept: 0,
    skipped: 0,
  };
  readonly preview: CustomerFields[] = [];
  readonly problems: ImportProblem[] = [];
  /** The first row whose coordinates were passed over. */
  firstLocationKept: number | undefined;

  private readonly rules: RowRules;
  private readonly accountsInFile: ReadonlySet<string>;
  private readonly firstRows = new Map<string, number>();

  constructor(rules: RowRules, accountsInFile: ReadonlySet<string>) {
    this.rules = rules;
    this.accountsInFile = accountsInFile;
  }

  /** Nothing for a row that cannot be read or that repeats an account number. */
  read({ row, cells }: SheetRow): ImportEntry[] {
    const given = readCustomerRow(cells, this.rules);
    if (given instanceof RowFault) {
      return this.skip(row, given.message);
    }
    const firstRow = this.firstRows.get(given.accountNo);
    if (firstRow !== undefined) {
      return this.skip(
        row,
        `Account number ${quoted(given.accountNo)} is already in row ${firstRow}`,
      );
    }
    this.firstRows.set(given.accountNo, row);
    return [{ row, given }];
  }

  /**
   * The customer to write, if there is anything to write. `alike` are the stored customers whose
   * account number is the entry's, but for letter case and leading zeros.
   */
  settle<Known extends KnownCustomer>(
    { row, given }: ImportEntry,
    alike: readonly Known[],
  ): Array<Known | CustomerFields> {
    const known = alike.find(customer => customer.accountNo === given.accountNo);
    const twin = alike.find(customer => !this.accountsInFile.has(customer.accountNo));
    if (!known && twin) {
      return this.skip(
        row,
        `Account number ${quoted(given.accountNo)} differs from the existing ${quoted(twin.accountNo)} only in leading zeros or letter case. Write it the same way, or add this customer by hand`,
      );
    }
    const customer = editCustomer(known ?? BLANK_CUSTOMER, given);
    if (
      known &&
      isPlacedByStaff(known) &&
      (known.lat !== customer.lat || known.lng !== customer.lng)
    ) {
      customer.lat = known.lat;
      customer.lng = known.lng;
      this.counts.locationsKept += 1;
      this.firstLocationKept ??= row;
    }
    if (this.preview.length < PREVIEW_ROWS) {
      this.preview.push(editCustomer(BLANK_CUSTOMER, customer));
    }
    if (!known) {
      this.counts.created += 1;
      return [customer];
    }
    const isSame = isSameCustomer(known, customer);
    this.counts.updated += 1;
    this.counts.unchanged += Number(isSame);
    this.counts.balancesReplaced += Number(known.balanceDueMinor !== customer.balanceDueMinor);
    return isSame ? [] : [customer];
  }

  private skip(row: number, message: string): [] {
    if (++this.counts.skipped <= LISTED_PROBLEMS) {
      this.problems.push({ row, message });
    }
    return [];
  }
}
