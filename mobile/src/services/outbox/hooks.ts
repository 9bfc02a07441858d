import { useAppSelector } from '../state';
import { type OutboxSummary, selectOutboxSummary } from './selectors';

export const useOutboxSummary = (): OutboxSummary => useAppSelector(selectOutboxSummary);
