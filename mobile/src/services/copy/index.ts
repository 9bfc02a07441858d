export { readCopy, saveCounts } from './disk';
export { holdRecords } from './hold';
export {
  ALL_KINDS,
  type Held,
  KINDS,
  type Kind,
  type Records,
  type Stamp,
  stampNow,
} from './kinds';
export { type Table, copyReducer, countsFetched, unreadCounted } from './slice';
