import type { Collection, Takings } from './schemas';

export function addTakings(parts: readonly Takings[]): Takings {
  return parts.reduce(
    (sum, part) => ({
      count: sum.count + part.count,
      totalMinor: sum.totalMinor + part.totalMinor,
      cashMinor: sum.cashMinor + part.cashMinor,
    }),
    { count: 0, totalMinor: 0, cashMinor: 0 },
  );
}

export function takingsOf(
  collections: readonly Pick<Collection, 'amountMinor' | 'method'>[],
): Takings {
  return addTakings(
    collections.map(({ amountMinor, method }) => ({
      count: 1,
      totalMinor: amountMinor,
      cashMinor: method === 'cash' ? amountMinor : 0,
    })),
  );
}
