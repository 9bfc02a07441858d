import { type Cell, type SheetRow, cellText } from './cells';
import { refuseImport } from './refusals';
import {
  type BalanceMeaning,
  type ColumnRole,
  type ImportColumn,
  MAX_IMPORT_COLUMNS,
} from './schemas';

type DataRole = Exclude<ColumnRole, 'skip'>;

const list = (words: string): string[] => words.normalize('NFC').trim().split(/\s+/);

const OWED = list(`due balancedue balancedueminor duebalance amountdue dueamount totaldue dues owed
  amountowed outstanding outstandingbalance outstandingamount arrears debt বকেয়া বাকি tunggakan`);
const DEPOSIT = list(
  'deposit credit creditbalance prepaidbalance wallet walletbalance advance অগ্রিম',
);

/** Headings without case, spaces or punctuation. Where several are present the earliest wins. */
const HEADINGS: Record<DataRole, string[]> = {
  accountNo: list(`accountno accountnumber account acctno accno acno accountid customerno
    customernumber customercode clientcode username userid login portallogin pppoeid pppoeusername
    customerid clientid subscriberid হিসাবনং গ্রাহকআইডি আইডি idpelanggan code id`),
  name: list(`fullname customername clientname subscribername name customer client subscriber
    গ্রাহকেরনাম নাম namapelanggan nama nombre nome nom الاسم نام`),
  phone: list(`mobile mobileno mobilenumber phone phoneno phonenumber telephone tel cell cellphone
    contactno contactnumber contact মোবাইল মোবাইলনম্বর ফোন nohp telepon teléfono telefone الهاتف`),
  addressText: list(`addresstext fulladdress installationaddress serviceaddress address ঠিকানা
    alamat dirección endereço adresse العنوان`),
  lat: list('lat latitude'),
  lng: list('lng lon long longitude'),
  coordinates: list('coordinates gps gpscoordinates latlng latlong'),
  balance: [...OWED, ...DEPOSIT, ...list('balance accountbalance currentbalance saldo ব্যালেন্স')],
};

/** Columns that are joined, in this order. A name's parts count only if no whole is there. */
const PARTS: Partial<Record<DataRole, string[]>> = {
  name: list('firstname middlename lastname surname'),
  phone: list('phone1 phone2 mobile1 mobile2'),
  addressText: list(`address1 address2 addressline1 addressline2 house street street1 street2 road
    area city town district zip zipcode postcode postalcode`),
};
const JOINED: readonly ColumnRole[] = ['name', 'phone', 'addressText', 'skip'];

const ROLE_OF = new Map(
  [HEADINGS, PARTS].flatMap(table =>
    Object.entries(table).flatMap(([role, keys]) => keys.map(key => [key, role] as const)),
  ),
);

export const ROLE_LABELS: Record<ColumnRole, string> = {
  accountNo: 'Account number',
  name: 'Name',
  phone: 'Phone',
  addressText: 'Address',
  lat: 'Latitude',
  lng: 'Longitude',
  coordinates: 'Latitude and longitude',
  balance: 'Balance',
  skip: 'Not imported',
};

const SECRET =
  /passw|passphrase|pass(?![a-z])|passcode|pwd|secret|token|psk|sandi|senha|contrase|পাসও/i;

/** A unit in brackets, as in "Due (BDT)", is no part of the name. */
const keyOf = (heading: Cell): string =>
  cellText(heading)
    .slice(0, 100)
    .toLowerCase()
    .replace(/\(.*\)$/, '')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');

const rolesNamed = (cells: readonly Cell[]): number =>
  new Set(cells.map(cell => ROLE_OF.get(keyOf(cell))).filter(Boolean)).size;

/** How far down the headings may be, in rows that are not empty. */
export const HEADER_SEARCH_ROWS = 30;

export interface Header extends SheetRow {
  /** Higher for a row that is more surely a row of headings. */
  score: number;
  /** False when it is only the widest row, and so may be a customer. */
  recognised: boolean;
}

/** The row that names most fields. If none names two, the first of the widest rows. */
export function findHeader(rows: readonly SheetRow[]): Header | undefined {
  return rows
    .map(({ row, cells: all }): Header => {
      const cells = all.slice(0, MAX_IMPORT_COLUMNS);
      const named = rolesNamed(cells);
      const filled = cells.filter(cell => cellText(cell) !== '').length;
      const recognised = named > 1;
      return {
        row,
        cells: all,
        recognised,
        score: recognised ? named * MAX_IMPORT_COLUMNS : filled,
      };
    })
    .filter(header => header.score > 1)
    .sort((one, other) => other.score - one.score)[0];
}

function guessRoles(headings: readonly Cell[]): ColumnRole[] {
  const keys = headings.map(keyOf);
  const roles = keys.map((): ColumnRole => 'skip');
  for (const [role, names] of Object.entries(HEADINGS) as Array<[DataRole, string[]]>) {
    const whole = names.map(name => keys.indexOf(name)).find(place => place >= 0);
    // "Name" beside "Surname" alone is a first name; any other whole name needs no parts.
    const isWholeName =
      role === 'name' &&
      whole !== undefined &&
      (keys[whole] !== 'name' || keys.includes('firstname'));
    const parts = isWholeName ? [] : (PARTS[role] ?? []);
    keys.forEach((key, place) => {
      if (place === whole || parts.includes(key)) {
        roles[place] = role;
      }
    });
  }
  const hasBoth = roles.includes('lat') && roles.includes('lng');
  const spare: ColumnRole[] = hasBoth ? ['coordinates'] : ['lat', 'lng'];
  return roles.map(role => (spare.includes(role) ? 'skip' : role));
}

/** What each column holds: as chosen, or else as its heading suggests. */
export function mapColumns(
  headings: readonly Cell[],
  chosen?: readonly ColumnRole[],
): ImportColumn[] {
  const cells = headings.slice(0, MAX_IMPORT_COLUMNS);
  if (chosen && chosen.length > cells.length) {
    throw refuseImport.columnCount(cells.length);
  }
  const roles = chosen ?? guessRoles(cells);
  return cells.map((cell, place) => {
    const heading = cellText(cell).slice(0, 100);
    const secret = SECRET.test(heading);
    const role = roles[place] ?? 'skip';
    if (secret && chosen && role !== 'skip') {
      throw refuseImport.secretColumn(heading);
    }
    return { heading, role: secret ? 'skip' : role, secret, example: '' };
  });
}

/** The places of a role's columns, in the order in which their values are joined. */
export function placesOf(columns: readonly ImportColumn[], role: ColumnRole): number[] {
  const parts = (role !== 'skip' && PARTS[role]) || [];
  const rank = (place: number): number => parts.indexOf(keyOf(columns[place]!.heading));
  return [...columns.keys()]
    .filter(place => columns[place]!.role === role)
    .sort((one, other) => rank(one) - rank(other));
}

/** Why these columns cannot be imported, if they cannot. */
export function columnsFault(columns: readonly Pick<ImportColumn, 'role'>[]): string | undefined {
  const roles = columns.map(column => column.role);
  const missing = (['accountNo', 'name'] as const).find(role => !roles.includes(role));
  const doubled = roles.find(
    (role, place) => !JOINED.includes(role) && roles.indexOf(role) < place,
  );
  if (missing) {
    return `Choose the column that holds the ${ROLE_LABELS[missing].toLowerCase()}`;
  }
  if (doubled) {
    return `Only one column can hold the ${ROLE_LABELS[doubled].toLowerCase()}`;
  }
  if (
    roles.includes('lat') !== roles.includes('lng') ||
    (roles.includes('lat') && roles.includes('coordinates'))
  ) {
    return 'Choose one column each for latitude and longitude, or one that holds both';
  }
  return undefined;
}

/** What a balance's heading says that it means. Plain "balance" is a debt to some and a deposit to others. */
export function meaningOfHeading(heading: string): BalanceMeaning | undefined {
  const key = keyOf(heading);
  if (OWED.includes(key)) {
    return 'owed';
  }
  return DEPOSIT.includes(key) ? 'deposit' : undefined;
}

/** The API's own field is in minor units. */
export const isMinorUnitsHeading = (heading: string): boolean => keyOf(heading).endsWith('minor');
