export { type AccountStorage, accountKey, accountStorage, parseStored } from './accountStorage';
export { bestEffort } from './bestEffort';
