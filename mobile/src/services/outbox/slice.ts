import { type UnknownAction, createAction } from '@reduxjs/toolkit';
import type { Failure } from '../api';
import { accountClosed, accountOpened } from '../state';
import type { SavedOutbox } from './disk';
import type { OutboxItem } from './items';

/** Photos go up beside everything else, so that a slow one holds up only its own ticket. */
export type Sender = 'actions' | 'photos';

export interface SenderState {
  sending: boolean;
  /** Why its last pass left something waiting. */
  problem: Failure | null;
}

export interface OutboxState extends SavedOutbox {
  senders: Record<Sender, SenderState>;
}

export const itemQueued = createAction<OutboxItem>('outbox/queued');
export const itemsChanged = createAction<OutboxItem[]>('outbox/changed');
export const itemsRemoved = createAction<string[]>('outbox/removed');
export const senderChanged = createAction<{ sender: Sender } & Partial<SenderState>>(
  'outbox/senderChanged',
);
export const sendAsked = createAction<{ done?(): void }>('outbox/sendAsked');

const IDLE: SenderState = { sending: false, problem: null };
const EMPTY: OutboxState = { items: [], unreadable: 0, senders: { actions: IDLE, photos: IDLE } };

// Written without Immer, which would walk the whole queue for every item added.
export function outboxReducer(state: OutboxState = EMPTY, action: UnknownAction): OutboxState {
  if (itemQueued.match(action)) {
    return { ...state, items: state.items.concat(action.payload) };
  }
  if (itemsChanged.match(action)) {
    const changed = new Map(action.payload.map(item => [item.id, item]));
    return { ...state, items: state.items.map(item => changed.get(item.id) ?? item) };
  }
  if (itemsRemoved.match(action)) {
    const removed = new Set(action.payload);
    return { ...state, items: state.items.filter(item => !removed.has(item.id)) };
  }
  if (senderChanged.match(action)) {
    const { sender, ...change } = action.payload;
    const senders = { ...state.senders, [sender]: { ...state.senders[sender], ...change } };
    return { ...state, senders };
  }
  if (accountOpened.match(action)) {
    return { ...EMPTY, ...action.payload.outbox };
  }
  return accountClosed.match(action) ? EMPTY : state;
}
