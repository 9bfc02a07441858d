export { refreshCustomers } from './following';
export { type CustomerMatches, useCustomer, useCustomerCopy, useCustomerMatches } from './hooks';
