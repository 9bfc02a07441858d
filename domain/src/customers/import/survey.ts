import type { Currency } from '../../money/amounts';
import { AmountColumn } from './amounts';
import { type SheetRow, cellText, codeText, quoted } from './cells';
import { codePageOf } from './codePages';
import { isMinorUnitsHeading, mapColumns, meaningOfHeading, placesOf } from './headings';
import { refuseImport } from './refusals';
import type { RowRules } from './rows';
import {
  COLUMN_ROLES,
  type ImportColumn,
  type ImportQuery,
  MAX_IMPORT_ROWS,
  type TextSample,
} from './schemas';

/** A first look at every row, for what only a whole column can tell. */
export class ImportSurvey {
  readonly columns: ImportColumn[];
  readonly balanceColumn: ImportColumn | undefined;
  readonly amounts: AmountColumn;
  /** Every account number in the file. */
  readonly accounts = new Set<string>();
  rowCount = 0;
  /** The first imported value outside ASCII, by which a person can judge an encoding. */
  firstAccented: TextSample | undefined;
  /** The first one that casts doubt on the country's code page. */
  firstOdd: TextSample | undefined;

  private readonly answers: ImportQuery;
  private readonly oddity: RegExp;
  private narrowest = Infinity;

  constructor(
    header: SheetRow,
    answers: ImportQuery,
    organisation: Currency & { country: string },
  ) {
    this.oddity = codePageOf(organisation.country).oddity;
    this.answers = answers;
    this.columns = mapColumns(header.cells, answers.columns);
    this.balanceColumn = this.columns.find(column => column.role === 'balance');
    const inMinorUnits = isMinorUnitsHeading(this.balanceColumn?.heading ?? '');
    this.amounts = new AmountColumn(
      inMinorUnits ? { ...organisation, currencyDecimals: 0 } : organisation,
      answers.decimalMark,
    );
  }

  see({ row, cells }: SheetRow): void {
    if (++this.rowCount > MAX_IMPORT_ROWS) {
      throw refuseImport.tooManyRows();
    }
    if (cells.length >= this.columns.length) {
      this.narrowest = Math.min(this.narrowest, cells.length);
    }
    this.columns.forEach((column, place) => {
      const cell = cells[place];
      if (!cell || column.secret) {
        return;
      }
      column.example ||= cellText(cell).slice(0, 60);
      if (column.role === 'accountNo') {
        this.accounts.add(codeText(cell));
      } else if (column.role === 'balance') {
        this.amounts.see(cell);
      }
      if (!this.firstOdd && column.role !== 'skip') {
        this.seeText(row, String(cell));
      }
    });
  }

  private seeText(row: number, text: string): void {
    if (/[\u0080-\uffff]/.test(text)) {
      this.firstAccented ??= { row, text: quoted(cellText(text)) };
      const oddAt = text.search(this.oddity);
      if (oddAt >= 0) {
        this.firstOdd = { row, text: quoted(cellText(text.slice(Math.max(0, oddAt - 30)))) };
      }
    }
  }

  rules(): RowRules {
    const { columns, amounts, answers, balanceColumn, narrowest } = this;
    return {
      columns,
      places: Object.fromEntries(
        COLUMN_ROLES.map(role => [role, placesOf(columns, role)]),
      ) as RowRules['places'],
      amounts,
      // Some exports end every row but the headings with a separator.
      width: narrowest === Infinity ? columns.length : narrowest,
      balance: balanceColumn && (answers.balance ?? meaningOfHeading(balanceColumn.heading)),
    };
  }
}
