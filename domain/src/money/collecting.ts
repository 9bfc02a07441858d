import { refuse } from '../common';
import { type Actor, isManager } from '../people';
import { type Currency, moneyText, parseAmount } from './amounts';
import { refuseMoney } from './refusals';
import { type Collection, type CollectionQuery, MAX_COLLECTION_MINOR } from './schemas';

/** Throws the 422 refusal for an amount that no collection may have. */
export function checkCollectionAmount(amountMinor: number, money: Currency): void {
  if (!(amountMinor > 0)) {
    throw refuseMoney.notPositive();
  }
  if (amountMinor > MAX_COLLECTION_MINOR) {
    throw refuseMoney.overLimit(moneyText(MAX_COLLECTION_MINOR, money));
  }
  if (!Number.isInteger(amountMinor)) {
    throw refuseMoney.tooFine(money.currencyDecimals);
  }
}

export function parseCollectionAmount(text: string, money: Currency): number {
  const amountMinor = parseAmount(text, money);
  checkCollectionAmount(amountMinor, money);
  return amountMinor;
}

/** A balance below zero is credit; what is shown as due stops at zero. */
export function remainingDue(balanceDueMinor: number, paidMinor: number = 0): number {
  return Math.max(0, balanceDueMinor - paidMinor);
}

export const receiptNumberText = (number: number): string => String(number).padStart(6, '0');

export function maySeeCollection(
  collection: Pick<Collection, 'collectorId'>,
  actor: Actor,
): boolean {
  return collection.collectorId === actor.id || isManager(actor.role);
}

/** Whose collections a list holds; null is everyone's, which only managers may ask for. */
export function collectorAskedFor(
  { scope, collectorId }: Pick<CollectionQuery, 'scope' | 'collectorId'>,
  actor: Actor,
): string | null {
  if (isManager(actor.role)) {
    return scope === 'mine' ? actor.id : (collectorId ?? null);
  }
  if (scope === 'all' || (collectorId ?? actor.id) !== actor.id) {
    throw refuse.forbidden("Only a manager can see other people's collections");
  }
  return actor.id;
}
