import { strToU8, zipSync } from 'fflate';

/** Text, a number, or a cell's own XML attributes and value. Style 1 is the format 00000. */
export type TestCell = string | number | null | { attributes: string; value: string };

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const PACKAGE = 'http://schemas.openxmlformats.org/package/2006';
const TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

/** An xlsx file laid out as Excel writes one, with shared strings. A sheet may be given as XML. */
export function workbook(sheets: Record<string, TestCell[][] | string>): Buffer {
  const strings = new Map<string, number>();
  function cellXml(cell: TestCell, address: string) {
    if (typeof cell === 'string') {
      strings.set(cell, strings.get(cell) ?? strings.size);
      return `<c r="${address}" t="s"><v>${strings.get(cell)}</v></c>`;
    }
    if (typeof cell === 'number') {
      return `<c r="${address}"><v>${cell}</v></c>`;
    }
    return cell ? `<c r="${address}" ${cell.attributes}><v>${cell.value}</v></c>` : '';
  }
  const rowXml = (cells: TestCell[], place: number) =>
    `<row r="${place + 1}">${cells.map((cell, column) => cellXml(cell, String.fromCharCode(65 + column) + (place + 1))).join('')}</row>`;

  const parts: Record<string, string> = {};
  const each = (write: (name: string, id: number) => string) =>
    Object.keys(sheets)
      .map((name, place) => write(name, place + 1))
      .join('');
  Object.values(sheets).forEach((rows, place) => {
    const xml = typeof rows === 'string' ? rows : rows.map(rowXml).join('');
    parts[`xl/worksheets/sheet${place + 1}.xml`] =
      `<worksheet ${MAIN}><sheetData>${xml}</sheetData></worksheet>`;
  });
  const relation = (id: string, type: string, target: string) =>
    `<Relationship Id="${id}" Type="${RELATIONS}/${type}" Target="${target}"/>`;
  const relations = (xml: string) =>
    `<Relationships xmlns="${PACKAGE}/relationships">${xml}</Relationships>`;
  Object.assign(parts, {
    '[Content_Types].xml': `<Types xmlns="${PACKAGE}/content-types"><Default Extension="xml" ContentType="application/xml"/><Override PartName="/xl/workbook.xml" ContentType="${TYPE}.sheet.main+xml"/></Types>`,
    '_rels/.rels': relations(relation('w', 'officeDocument', 'xl/workbook.xml')),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets>${each((name, id) => `<sheet name="${name}" sheetId="${id}" r:id="r${id}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relations(
      each((_name, id) => relation(`r${id}`, 'worksheet', `worksheets/sheet${id}.xml`)) +
        relation('s', 'sharedStrings', 'sharedStrings.xml') +
        relation('t', 'styles', 'styles.xml'),
    ),
    'xl/sharedStrings.xml': `<sst ${MAIN}>${[...strings.keys()].map(text => `<si><t>${text}</t></si>`).join('')}</sst>`,
    'xl/styles.xml': `<styleSheet ${MAIN}><numFmts><numFmt numFmtId="164" formatCode="00000"/></numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
  });
  const files = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 1 }));
}

const SYLLABLES = 'ra him ka rim ud din ha san ma mun sul ta na be gum ali ja mal ro kib'.split(
  ' ',
);

/** Rows under a heading. A third are called Md, other names are skewed, and half have no place. */
export function customerRows(count: number): Array<Array<string | number | null>> {
  let seed = 7;
  const random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
  const syllable = () => SYLLABLES[Math.floor(random() ** 2 * SYLLABLES.length)];
  const word = () => `${syllable()}${syllable()}${random() < 0.3 ? syllable() : ''}`;
  const rows = Array.from({ length: count }, (_row, place) => [
    `AC${String(place).padStart(7, '0')}`,
    `${place % 3 === 0 ? 'Md ' : ''}${word()} ${word()}`,
    `017${String(Math.floor(random() * 1e8)).padStart(8, '0')}`,
    `House ${place % 90} Road ${place % 17} Mirpur`,
    (place % 40) * 50.5,
    ...(place % 2 === 0 ? [23.8103, 90.4125] : [null, null]),
  ]);
  return [['Account no', 'Name', 'Phone', 'Address', 'Due', 'Lat', 'Lng'], ...rows];
}

export const csv = (rows: unknown[][]) =>
  Buffer.from(rows.map(cells => cells.join(',')).join('\n'));
