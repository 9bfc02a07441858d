import { Refusal, refuse } from '../common';

export const refuseCustomer = {
  accountTaken: (): Refusal =>
    new Refusal(409, 'account_taken', 'Another customer has this account number', {
      field: 'accountNo',
    }),
  balanceChanged: (balanceDueMinor: number): Refusal =>
    new Refusal(409, 'balance_changed', 'The balance changed while you were editing it', {
      field: 'balanceDueMinor',
      balanceDueMinor,
    }),
  halfPoint: (): Refusal => refuse.malformed('Give latitude and longitude together', 'lng'),
};
