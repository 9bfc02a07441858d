import type { Currency } from '../../money/amounts';
import { AmountColumn } from './amounts';
import { type SheetRow, cellText, codeText, quoted } from './cells';
import { isMinorUnitsHeading, mapColumns, meaningOfHeading, placesOf } from './headings';
import { refuseImport } from './refusals';
import type { RowRules } from './rows';
import { COLUMN_ROLES, type ImportColumn, type ImportQuery, MAX_IMPORT_ROWS } from './schemas';

/** A first look at every row, for what only a whole column can tell. */
export class ImportSurvey {
  readonly columns: ImportColumn[];
  readonly balanceColumn: ImportColumn | undefined;
  readonly amounts: AmountColumn;
  /** Every account number in the file. */
  readonly accounts = new Set<string>();
  rowCount = 0;
  /** The first imported value outside ASCII, by which a person can judge a guessed encoding. */
  firstAccented: { row: number; value: string } | undefined;

  private readonly answers: ImportQuery;
  private narrowest = Infinity;

  constructor(header: SheetRow, answers: ImportQuery, money: Currency) {
    this.answers = answers;
    this.columns = mapColumns(header.cells, answers.columns);
    this.balanceColumn = this.columns.find(column => column.role === 'balance');
    const inMinorUnits = isMinorUnitsHeading(this.balanceColumn?.heading ?? '');
    this.amounts = new AmountColumn(
      inMinorUnits ? { ...money, currencyDecimals: 0 } : money,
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
      if (!this.firstAccented && column.role !== 'skip' && /[\u0080-\uffff]/.test(String(cell))) {
        this.firstAccented = { row, value: quoted(cellText(cell)) };
      }
    });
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
