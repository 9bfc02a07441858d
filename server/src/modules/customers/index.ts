export { CUSTOMER_COLUMNS, lockCustomer, requireCustomer } from './queries';
export { customerRoutes } from './routes';
export { type SavedCustomer, addCustomer, adjustBalance, saveCustomers } from './writes';
