import {
  type Customer,
  type Page,
  type PageQuery,
  type SearchWays,
  idSchema,
  optionalText,
  searchWays,
} from '@workforce/domain';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';
import { type Tx, readCursor, toPage } from '../../db';
import { CUSTOMER_COLUMNS, FIRST_ID, readCountry } from './queries';
import { LONG_NAME_MARK } from './termIndex';

/** One run through the index. */
interface Probe {
  mark: string;
  prefix: string;
  partner?: string;
  /** All that a customer must match, and the better ways that have already listed their own. */
  way: string[];
  earlier: SearchWays;
}

const CURSOR = z.tuple([z.int().min(0), optionalText(200), optionalText(200), idSchema]);
type Place = [term: string, partner: string, id: string];
type Hit = Customer & { term: string; partner: string };

/** Sorts after every character of a term. */
const END = '\u{10ffff}';

/** Long words lead, as few distinct terms begin with them. Numbers go last, as many do. */
const rarity = (word: string): number => word.length + (/^\d/.test(word) ? 0 : 100);

function probesOf(ways: SearchWays): Probe[] {
  return ways.flatMap((way, place): Probe[] => {
    const [prefix, partner] = [...way].sort((one, other) => rarity(other) - rarity(one));
    const probe = { mark: '', prefix: prefix!, way, earlier: ways.slice(0, place) };
    return partner
      ? [
          { ...probe, partner },
          { ...probe, mark: LONG_NAME_MARK },
        ]
      : [probe];
  });
}

const placeOf = (prefix: string): RawBuilder<number> => sql`strpos(search_text, ${` ${prefix}`})`;

const matches = (way: string[]): RawBuilder<boolean> =>
  sql`(${sql.join(
    way.map(prefix => sql`${placeOf(prefix)} > 0`),
    sql` and `,
  )})`;

const firstTerm = (prefix: string): RawBuilder<string> =>
  sql`split_part(substr(search_text, ${placeOf(prefix)} + 1), ' ', 1)`;

/** The customer of index row `t`, if they match and this is the one row that stands for them. */
function customerOfRow({ mark, prefix, partner, way, earlier }: Probe): RawBuilder<unknown> {
  const conditions = [
    matches(way),
    ...earlier.map(other => sql`not ${matches(other)}`),
    sql`t.term = ${mark} || ${firstTerm(prefix)}`,
    ...(partner ? [sql`t.partner = ${firstTerm(partner)}`] : []),
  ];
  return sql`lateral (
    select ${sql.join(CUSTOMER_COLUMNS.map(column => sql.ref(column)))} from customers
    where id = t.customer_id and ${sql.join(conditions, sql` and `)} limit 1) customer`;
}

function singleQuery(probe: Probe, [term, partner, id]: Place, limit: number): RawBuilder<Hit> {
  const start = probe.mark + probe.prefix;
  return sql`
    select t.term, t.partner, customer.* from customer_terms t, ${customerOfRow(probe)}
    where (t.term, t.partner, t.customer_id) > (${term || start}, ${partner}, ${id})
      and t.term < ${start + END} and t.head
    order by t.term, t.partner, t.customer_id limit ${limit}`;
}

/** Hops from each distinct term to the next and reads only its partners, until the page is full. */
function pairQuery(probe: Probe, [term, partner, id]: Place, limit: number): RawBuilder<Hit> {
  const end = probe.prefix + END;
  return sql`
    with recursive word (term) as (
      (select term from customer_terms where term >= ${term || probe.prefix} and term < ${end}
        order by term limit 1)
      union all
      select next.term from word, lateral (
        select term from customer_terms where term > word.term and term < ${end}
        order by term limit 1) next)
    select hit.* from word, lateral (
      select t.term, t.partner, customer.* from customer_terms t, ${customerOfRow(probe)}
      where t.term = word.term and t.partner < ${probe.partner + END}
        and (t.partner, t.customer_id) > (
          case when word.term = ${term} then ${partner} else ${probe.partner} end,
          case when word.term = ${term} then ${id}::uuid else ${FIRST_ID}::uuid end)
      order by t.partner, t.customer_id limit ${limit}) hit
    limit ${limit}`;
}

/** Account numbers first, then phones, then names, each in the index's order. */
export async function searchCustomers(
  tx: Tx,
  text: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Customer>> {
  const start: Place = ['', '', FIRST_ID];
  const [from, ...place] = readCursor(cursor, CURSOR) ?? [0, ...start];
  const probes = probesOf(searchWays(text, await readCountry(tx)));
  const found: Array<{ customer: Customer; key: unknown[] }> = [];
  for (let step = from; step < probes.length && found.length <= limit; step++) {
    const probe = probes[step]!;
    const query = probe.partner ? pairQuery : singleQuery;
    const { rows } = await query(
      probe,
      step === from ? place : start,
      limit + 1 - found.length,
    ).execute(tx);
    for (const { term, partner, ...customer } of rows) {
      found.push({ customer, key: [step, term, partner, customer.id] });
    }
  }
  const { items, nextCursor } = toPage(found, limit, hit => hit.key);
  return { items: items.map(hit => hit.customer), nextCursor };
}
