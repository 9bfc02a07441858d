import { CompiledQuery } from 'kysely';
import type { Query, Tx } from '../../../db';

/** Runs a statement: as a round trip of its own (`gate.trip`), or within a transaction. */
export type Runner = <Row>(query: Query<Row>) => Promise<Row[]>;

export const within =
  (tx: Tx): Runner =>
  async <Row>({ text, name, values = [] }: Query<Row>): Promise<Row[]> =>
    (await tx.executeQuery<Row>(Object.assign({ name }, CompiledQuery.raw(text, [...values]))))
      .rows;

/** The domain's `distanceM`, for sifting rows where they lie. Never used to stop anyone. */
export const distanceSql = (lat1: string, lng1: string, lat2: string, lng2: string): string => `
  2 * 6371008.8 * asin(least(1, sqrt(
    ((1 - cosd(${lat2} - ${lat1})) + cosd(${lat1}) * cosd(${lat2}) * (1 - cosd(${lng2} - ${lng1}))) / 2
  )))`;
