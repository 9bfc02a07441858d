export { Budget } from './budget';
export { loggable } from './errors';
export {
  type Caller,
  type Pass,
  RawJson,
  type Route,
  hotRoute,
  platformRoute,
  route,
  stagedRoute,
} from './route';
export { hashToken, newSecret } from './tokens';
