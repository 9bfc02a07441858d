export { titleOf, typedTextOf } from './describe';
export { readOutbox } from './disk';
export { useOutboxSummary } from './hooks';
export { type ItemKind, type OutboxItem, photosOf } from './items';
export {
  type Overlay,
  PENDING_RECEIPT,
  type Shown,
  type ShownCollection,
  type ShownTicket,
  collectionFrom,
  sessionFrom,
  showCollection,
  showSession,
  showTask,
  showTicket,
  showTicketRow,
  showVisit,
} from './overlay';
export { discardItem, mayDiscard, queueWork, retryItem } from './queue';
export {
  type OutboxSummary,
  entryKeyOf,
  selectActions,
  selectItems,
  selectOpenSession,
  selectOutboxSummary,
  selectOverlays,
  selectUnsentMinor,
} from './selectors';
export { drainOutbox, flushOutbox } from './sender';
export { outboxReducer } from './slice';
export type { Work } from './work';
