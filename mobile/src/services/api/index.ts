export { type Failure, NO_NETWORK, toFailure } from './failure';
export { type Call, exchange, http, request } from './http';
export { linkLost, linkRecovered, linkReducer } from './link';
export {
  type Freshness,
  type Listed,
  type Loaded,
  type QueryResult,
  useFreshness,
  useListed,
  useLoaded,
  usePaging,
} from './results';
export {
  type Cursor,
  type Tag,
  asAccount,
  byCursor,
  paged,
  readPages,
  serverApi,
} from './serverApi';
