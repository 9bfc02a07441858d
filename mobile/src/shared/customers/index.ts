export { CustomerField } from './CustomerField';
export { CustomerSheet } from './CustomerSheet';
