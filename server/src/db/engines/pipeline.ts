import pg from 'pg';
import { type Rows, type Statement, VALUE_PARSERS } from './engine';

interface Column {
  name: string;
  parse(text: string): unknown;
}

interface Reply {
  columns: Column[];
  rows: Array<Array<string | null>>;
  /** Such as `UPDATE 3`. */
  tag: string;
}

/** The parts of the driver that its types leave out, or describe as they once were. */
interface Wire {
  stream: pg.Connection['stream'];
  close(message: { type: 'S'; name: string }): void;
  parse(message: { name: string; text: string }): void;
  bind(message: { statement: string; values: unknown[] }): void;
  describe(message: { type: 'P' }): void;
  execute(): void;
  sync(): void;
}
const { prepareValue } = (pg as unknown as { utils: { prepareValue(value: unknown): unknown } })
  .utils;

/** The columns of each named statement that a connection has run. */
const preparedOn = new WeakMap<pg.ClientBase, Map<string, Column[]>>();

const toColumn = ({ name, dataTypeID }: pg.FieldDef): Column => ({
  name,
  parse: VALUE_PARSERS[dataTypeID] ?? pg.types.getTypeParser(dataTypeID),
});

function toRows({ columns, rows, tag }: Reply): Rows {
  return {
    rowCount: Number(tag.slice(tag.lastIndexOf(' ') + 1)) || 0,
    rows: rows.map(texts => {
      const row: Record<string, unknown> = {};
      columns.forEach(({ name, parse }, index) => {
        const text = texts[index]!;
        row[name] = text === null ? null : parse(text);
      });
      return row;
    }),
  };
}

function send(wire: Wire, statements: readonly Statement[], known: Map<string, Column[]>): void {
  wire.stream.cork();
  for (const { text, name = '', values = [] } of statements) {
    const isNew = !known.has(name);
    if (isNew) {
      // A pipeline that failed may have left the name taken.
      wire.close({ type: 'S', name });
      wire.parse({ name, text });
    }
    wire.bind({ statement: name, values: values as unknown[] });
    if (isNew) {
      wire.describe({ type: 'P' });
    }
    wire.execute();
  }
  wire.sync();
  wire.stream.uncork();
}

/**
 * Sends statements in one write, and has them answered in one. The driver's own pipeline mode asks
 * for an answer after each statement, and for its columns every time. The first error skips the rest.
 */
export async function runPipeline(
  client: pg.ClientBase,
  statements: readonly Statement[],
  onFailure: (cause: unknown) => unknown,
): Promise<Rows[]> {
  const known = preparedOn.get(client) ?? new Map<string, Column[]>();
  preparedOn.set(client, known);
  const steps = statements.map(({ text, name, values }) => ({
    text,
    name,
    values: values?.map(value => prepareValue(value)),
  }));
  const replies = await new Promise<Reply[]>((resolve, reject) => {
    const finished: Reply[] = [];
    let columns: Column[] | undefined;
    let rows: Reply['rows'] = [];
    const pipeline = {
      submit: (wire: pg.Connection) => send(wire as unknown as Wire, steps, known),
      handleRowDescription: ({ fields }: { fields: pg.FieldDef[] }) =>
        (columns = fields.map(toColumn)),
      handleDataRow: ({ fields }: { fields: Reply['rows'][number] }) => rows.push(fields),
      handleCommandComplete({ text: tag }: { text: string }): void {
        const { name } = steps[finished.length]!;
        columns ??= known.get(name ?? '') ?? [];
        if (name) {
          known.set(name, columns);
        }
        finished.push({ columns, rows, tag });
        [columns, rows] = [undefined, []];
      },
      handleError: (cause: unknown) => reject(onFailure(cause)),
      handleReadyForQuery: () => resolve(finished),
    };
    client.query(pipeline);
  });
  return replies.map(toRows);
}
