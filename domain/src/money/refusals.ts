import { Refusal } from '../common';

const badAmount = (code: string, message: string): Refusal =>
  new Refusal(422, code, message, { field: 'amountMinor' });

export const refuseMoney = {
  unreadable: (): Refusal =>
    badAmount('amount_unreadable', 'Write the amount in digits, like 1500'),
  tooFine: (decimals: number): Refusal =>
    badAmount(
      'amount_too_fine',
      decimals === 0
        ? 'The amount must be a whole number'
        : `The amount can have at most ${decimals} decimals`,
    ),
  tooManyDigits: (): Refusal => badAmount('amount_too_large', 'The amount is too large'),
  notPositive: (): Refusal => badAmount('amount_not_positive', 'The amount must be more than 0'),
  overLimit: (limit: string): Refusal =>
    badAmount('amount_too_large', `One payment can be at most ${limit}`),
  inactiveCustomer: (): Refusal =>
    new Refusal(422, 'customer_inactive', 'This customer is inactive, so no payment can be taken'),
};
