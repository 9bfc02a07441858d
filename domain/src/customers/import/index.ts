export { type Cell, type SheetRow, isEmptyRow } from './cells';
export { codePageOf } from './codePages';
export {
  HEADER_SEARCH_ROWS,
  type Header,
  ROLE_LABELS as COLUMN_ROLE_LABELS,
  columnsFault,
  findHeader,
} from './headings';
export { refuseImport } from './refusals';
export * from './schemas';
export { ImportSurvey } from './survey';
export { type ImportEntry, ImportTally, type KnownCustomer } from './tally';
