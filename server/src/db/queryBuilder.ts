import {
  CamelCasePlugin,
  type DatabaseConnection,
  type Driver,
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type QueryResult,
} from 'kysely';
import type { Rows, Statement } from './engines/engine';
import type { Tables } from './tables';

/**
 * The only handle that modules get: one transaction, confined to one organisation. Names are
 * camelCase here and snake_case in SQL. It cannot begin, end or outlive its transaction.
 */
export type Tx = Kysely<Tables>;

const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];
const adapter = new PostgresAdapter();

export function queryBuilder(execute: (statement: Statement) => Promise<Rows>): Tx {
  const connection: DatabaseConnection = {
    async executeQuery<Row>(query: {
      sql: string;
      parameters: readonly unknown[];
      name?: string;
    }): Promise<QueryResult<Row>> {
      const { rows, rowCount } = await execute({
        text: query.sql,
        values: query.parameters,
        name: query.name,
      });
      return { rows: rows as Row[], numAffectedRows: BigInt(rowCount) };
    },
    streamQuery(): never {
      throw new Error('Read large results in slices');
    },
  };
  const driver: Driver = Object.assign(new DummyDriver(), {
    acquireConnection: async () => connection,
    beginTransaction: () => Promise.reject(new Error('The gate owns the transaction')),
  });
  return new Kysely<Tables>({
    plugins,
    dialect: {
      createAdapter: () => adapter,
      createDriver: () => driver,
      createIntrospector: db => new PostgresIntrospector(db),
      createQueryCompiler: () => new PostgresQueryCompiler(),
    },
  });
}
