import pg from 'pg';
import { type Rows, type Statement, VALUE_PARSERS } from './engine';

/** The messages of PostgreSQL's extended query protocol, as either driver writes them. */
export interface Wire {
  close(message: { type: 'S'; name: string }): void;
  parse(message: { name: string; text: string }): void;
  bind(message: { statement: string; values: Array<string | Buffer | null> }): void;
  describe(message: { type: 'P' }): void;
  execute(): void;
  sync(): void;
}

export type Answer =
  | { name: 'rowDescription'; fields: Array<{ name: string; dataTypeID: number }> }
  | { name: 'dataRow'; fields: Array<string | null> }
  | { name: 'commandComplete'; text: string };

interface Column {
  name: string;
  parse(text: string): unknown;
}

/** The columns of each named statement that one connection has run. */
export type Prepared = Map<string, Column[]>;

interface Step {
  text: string;
  name: string;
  values: Array<string | Buffer | null>;
  columns: Column[] | undefined;
  rows: Array<Array<string | null>>;
  rowCount: number;
}

/** The driver's own conversion of a value, which its types leave out. */
const { prepareValue } = (
  pg as unknown as { utils: { prepareValue(value: unknown): string | Buffer | null } }
).utils;

function toRecord(columns: Column[], texts: Array<string | null>): Record<string, unknown> {
  const record: Record<string, unknown> = {};
  columns.forEach(({ name, parse }, index) => {
    const text = texts[index]!;
    record[name] = text === null ? null : parse(text);
  });
  return record;
}

/**
 * Statements that are sent together and answered together; the first error skips the rest. Left to
 * itself, each driver has every statement answered apart and described anew, at twice the cost.
 */
export class Pipeline {
  private readonly prepared: Prepared;
  private readonly steps: Step[];
  private finished = 0;

  constructor(statements: readonly Statement[], prepared: Prepared) {
    this.prepared = prepared;
    this.steps = statements.map(({ text, name = '', values = [] }) => ({
      text,
      name,
      values: values.map(value => prepareValue(value)),
      columns: prepared.get(name),
      rows: [],
      rowCount: 0,
    }));
  }

  writeTo(wire: Wire): void {
    for (const { text, name, values, columns } of this.steps) {
      if (!columns) {
        // A pipeline that failed may have left the name taken.
        wire.close({ type: 'S', name });
        wire.parse({ name, text });
      }
      wire.bind({ statement: name, values });
      if (!columns) {
        wire.describe({ type: 'P' });
      }
      wire.execute();
    }
    wire.sync();
  }

  /** Takes the database's messages in order, and passes over those of any other kind. */
  readonly accept = (answer: Answer): void => {
    const step = this.steps[this.finished]!;
    if (answer.name === 'dataRow') {
      step.rows.push(answer.fields);
    } else if (answer.name === 'rowDescription') {
      step.columns = answer.fields.map(({ name, dataTypeID }) => ({
        name,
        parse: VALUE_PARSERS[dataTypeID] ?? pg.types.getTypeParser(dataTypeID),
      }));
    } else if (answer.name === 'commandComplete') {
      // Such as `UPDATE 3`.
      step.rowCount = Number(answer.text.slice(answer.text.lastIndexOf(' ') + 1)) || 0;
      if (step.name) {
        this.prepared.set(step.name, step.columns ?? []);
      }
      this.finished += 1;
    }
  };

  results(): Rows[] {
    if (this.finished < this.steps.length) {
      throw new Error('The database left a statement unanswered');
    }
    return this.steps.map(({ columns = [], rows, rowCount }) => ({
      rows: rows.map(texts => toRecord(columns, texts)),
      rowCount,
    }));
  }
}
