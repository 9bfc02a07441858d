export { isRepeat } from './actions';
export { nextNumber } from './counters';
export type { Crossings, DueSession, OrganisationEntry, SignInCandidate } from './crossings';
export { brokenConstraint } from './engines/engine';
export type { Gate } from './gate';
export { readCursor, toPage, writeCursor } from './paging';
export { type Query, prepared } from './prepared';
export type { Tx } from './queryBuilder';
export type { Tables } from './tables';
