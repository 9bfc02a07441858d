export {
  PENDING_RECEIPT,
  type Shown,
  type ShownCollection,
  type ShownTicket,
  selectOpenSession,
} from '../outbox';
export type {
  CollectionFilter,
  SessionFilter,
  TaskFilter,
  TicketFilter,
  VisitFilter,
} from './filters';
export { useHomeCounts, useUnreadAlerts } from './homeCounts';
export {
  type Rejection,
  useCollection,
  useCollections,
  useCurrentSession,
  useDutySession,
  useRejections,
  useSessions,
  useTask,
  useTasks,
  useTeams,
  useTicket,
  useTickets,
  useVisit,
  useVisits,
} from './hooks';
export { keepCopyFresh } from './keepFresh';
export { pollAlerts, refreshRecords } from './refresh';
export { type PhotoSource, usePhoto } from './usePhoto';
