import { refuseCustomer } from './refusals';
import type { Customer, CustomerChanges } from './schemas';

export type CustomerFields = Omit<Customer, 'id' | 'orgId'>;

export const BLANK_CUSTOMER: CustomerFields = {
  name: '',
  accountNo: '',
  phone: '',
  addressText: '',
  lat: null,
  lng: null,
  balanceDueMinor: 0,
  active: true,
};

const FIELDS = Object.keys(BLANK_CUSTOMER) as Array<keyof CustomerFields>;

/** A customer after an edit. Whatever the edit does not give stays as it was. */
export function editCustomer<Before extends CustomerFields>(
  before: Before,
  changes: CustomerChanges,
): Before {
  const { lat, lng, expectedBalanceMinor = before.balanceDueMinor } = changes;
  if (typeof lat !== typeof lng) {
    throw refuseCustomer.halfPoint();
  }
  if (expectedBalanceMinor !== before.balanceDueMinor) {
    throw refuseCustomer.balanceChanged(before.balanceDueMinor);
  }
  const given = FIELDS.filter(field => changes[field] !== undefined);
  return { ...before, ...Object.fromEntries(given.map(field => [field, changes[field]])) };
}

export const isSameCustomer = (one: CustomerFields, other: CustomerFields): boolean =>
  FIELDS.every(field => one[field] === other[field]);
