import { isNameTerm } from '@workforce/domain';
import { type RawBuilder, sql } from 'kysely';
import type { Tx } from '../../db';

/**
 * Row-level security lets only plain comparisons use an index, so search reads a table of terms.
 * Each word of a name is listed once with every other word as its partner: two common words that
 * seldom meet are then found without reading everyone who has one of them.
 */
export interface IndexedCustomer {
  id: string;
  terms: readonly string[];
}

/** Pairs grow with the square of a name's length, so longer names list each word alone, marked. */
const MAX_PAIRED_WORDS = 6;
export const LONG_NAME_MARK = '*';

type TermRow = [term: string, partner: string, customerId: string, head: boolean];

export const toSearchText = (terms: readonly string[]): string => ` ${terms.join(' ')}`;
export const fromSearchText = (text: string): string[] => text.split(' ').filter(Boolean);

function rowsOf({ id, terms }: IndexedCustomer): TermRow[] {
  const words = terms.filter(isNameTerm);
  return terms.flatMap((term): TermRow[] => {
    if (!isNameTerm(term) || words.length === 1) {
      return [[term, '', id, true]];
    }
    if (words.length > MAX_PAIRED_WORDS) {
      return [
        [term, '', id, true],
        [LONG_NAME_MARK + term, '', id, true],
      ];
    }
    return words.filter(word => word !== term).map((word, place) => [term, word, id, place === 0]);
  });
}

/** `offset 0` keeps the JSON operators out of a lookup, where they would rule out the index. */
function asTable(customers: readonly IndexedCustomer[]): RawBuilder<unknown> {
  return sql`(
    select entry->>0 as term, entry->>1 as partner, (entry->>2)::uuid as customer_id,
      (entry->3)::boolean as head
    from jsonb_array_elements(${JSON.stringify(customers.flatMap(rowsOf))}::text::jsonb) entry
    offset 0)`;
}

export async function addTerms(tx: Tx, customers: readonly IndexedCustomer[]): Promise<void> {
  if (customers.length > 0) {
    await sql`insert into customer_terms (term, partner, customer_id, head)
      select * from ${asTable(customers)} added`.execute(tx);
  }
}

export async function dropTerms(tx: Tx, customers: readonly IndexedCustomer[]): Promise<void> {
  if (customers.length > 0) {
    await sql`delete from customer_terms where ctid = any(array(
      select (
        select ctid from customer_terms t
        where (t.term, t.partner, t.customer_id) = (old.term, old.partner, old.customer_id))
      from ${asTable(customers)} old))`.execute(tx);
  }
}
