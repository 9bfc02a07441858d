import { type NewCustomer, newCustomerSchema } from '../schemas';
import type { AmountColumn } from './amounts';
import {
  type Cell,
  cellText,
  isEmptyRow,
  readCode,
  readDegrees,
  readDegreesPair,
  readText,
} from './cells';
import { ROLE_LABELS } from './headings';
import { RowFault } from './refusals';
import type { BalanceMeaning, ColumnRole, ImportColumn } from './schemas';

/** All that is settled for a file before any row becomes a customer. */
export interface RowRules {
  columns: readonly ImportColumn[];
  places: Record<ColumnRole, number[]>;
  /** How many cells a row may have. */
  width: number;
  amounts: AmountColumn;
  /** Without it, balances are left out. */
  balance: BalanceMeaning | undefined;
}

/** Reads each column that has a role, and names the column in a fault. */
function read<Value>(
  cells: readonly Cell[],
  { places }: RowRules,
  role: ColumnRole,
  reader: (cell?: Cell) => Value,
): Value[] {
  try {
    return places[role].map(place => reader(cells[place]));
  } catch (fault) {
    throw fault instanceof RowFault
      ? new RowFault(`${ROLE_LABELS[role]}: ${fault.message}`)
      : fault;
  }
}

const joined = (parts: string[], separator: string): string | undefined =>
  parts.filter(Boolean).join(separator) || undefined;

function readPlace(cells: readonly Cell[], rules: RowRules): Pick<NewCustomer, 'lat' | 'lng'> {
  const [lat, lng] = read(cells, rules, 'coordinates', readDegreesPair)[0] ?? [
    ...read(cells, rules, 'lat', readDegrees),
    ...read(cells, rules, 'lng', readDegrees),
  ];
  // Billing systems write 0, 0 for a place that they do not know.
  if (!lat && !lng) {
    return {};
  }
  if (lat === undefined || lng === undefined) {
    throw new RowFault('Latitude and longitude must both be given, or neither');
  }
  return { lat, lng };
}

function readDue(cells: readonly Cell[], rules: RowRules): number | undefined {
  const { balance, amounts } = rules;
  const [amount] = balance ? read(cells, rules, 'balance', cell => amounts.read(cell)) : [];
  return amount && balance === 'deposit' ? -amount : amount;
}

function checkShape(cells: readonly Cell[], { columns, width }: RowRules): void {
  // A missing value moves the rest one column left, which could put a password in another's place.
  const isShort = cells.length < columns.length && columns.some(column => column.secret);
  if (isShort || cells.length > width || !isEmptyRow(cells.slice(columns.length))) {
    throw new RowFault(
      `The headings have ${columns.length} columns and this row has ${cells.length}. Check its separators and quotation marks`,
    );
  }
  if (
    columns.every(
      ({ role, heading }, place) => role === 'skip' || cellText(cells[place]) === heading,
    )
  ) {
    throw new RowFault('The row repeats the headings');
  }
}

const FIELD_ROLES: Record<string, ColumnRole> = { balanceDueMinor: 'balance' };

/** A row's customer, holding only what the row gives, or the reason why it has none. */
export function readCustomerRow(cells: readonly Cell[], rules: RowRules): NewCustomer | RowFault {
  try {
    checkShape(cells, rules);
    const { data, error } = newCustomerSchema.safeParse({
      accountNo: read(cells, rules, 'accountNo', readCode)[0],
      name: joined(read(cells, rules, 'name', readText), ' '),
      phone: joined(read(cells, rules, 'phone', readCode), ', '),
      addressText: joined(read(cells, rules, 'addressText', readText), ', '),
      balanceDueMinor: readDue(cells, rules),
      ...readPlace(cells, rules),
    });
    if (data) {
      return data;
    }
    const { path, message } = error.issues[0]!;
    const field = String(path[0]);
    const label = ROLE_LABELS[FIELD_ROLES[field] ?? (field as ColumnRole)];
    return new RowFault(
      message === 'Required' ? `The row has no ${label.toLowerCase()}` : `${label}: ${message}`,
    );
  } catch (fault) {
    if (fault instanceof RowFault) {
      return fault;
    }
    throw fault;
  }
}
