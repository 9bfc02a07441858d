import { type UnknownAction, createAction } from '@reduxjs/toolkit';
import type { Failure } from '../api';
import { accountClosed, accountOpened } from '../state';
import type { SavedOutbox } from './disk';
import { type OutboxItem, nextPhotoOf } from './items';

/** Photos go up beside everything else, so that a slow one holds up only its own ticket. */
export type Sender = 'actions' | 'photos';

export interface SenderState {
  sending: boolean;
  /** Why its last pass left something waiting. */
  problem: Failure | null;
}

const PARTS = {
  /** Everything but pings, so that no screen redraws for one. */
  actions: (item: OutboxItem): boolean => item.kind !== 'ping',
  dutyChanges: (item: OutboxItem): boolean =>
    !item.rejection && (item.kind === 'checkIn' || item.kind === 'checkOut'),
  photoNotes: (item: OutboxItem): boolean => !item.rejection && nextPhotoOf(item) !== undefined,
  rejected: (item: OutboxItem): boolean => item.rejection !== undefined,
};
type Parts = Record<keyof typeof PARTS, OutboxItem[]>;
const PART_NAMES = Object.keys(PARTS) as (keyof Parts)[];

/** The parts of `items` are kept beside it, so that adding an item never walks the queue. */
export interface OutboxState extends SavedOutbox, Parts {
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
const EMPTY: OutboxState = {
  items: [],
  actions: [],
  dutyChanges: [],
  photoNotes: [],
  rejected: [],
  unreadable: 0,
  senders: { actions: IDLE, photos: IDLE },
};

function withItem(state: OutboxState, item: OutboxItem): OutboxState {
  const next = { ...state, items: state.items.concat([item]) };
  for (const name of PART_NAMES.filter(part => PARTS[part](item))) {
    next[name] = state[name].concat([item]);
  }
  return next;
}

function withItems(state: OutboxState, items: OutboxItem[]): OutboxState {
  const next = { ...state, items };
  for (const name of PART_NAMES) {
    const part = items.filter(PARTS[name]);
    const isSame =
      part.length === state[name].length && part.every((item, i) => item === state[name][i]);
    next[name] = isSame ? state[name] : part;
  }
  return next;
}

// Written without Immer, which would walk the whole queue for every item added.
export function outboxReducer(state: OutboxState = EMPTY, action: UnknownAction): OutboxState {
  if (itemQueued.match(action)) {
    return withItem(state, action.payload);
  }
  if (itemsChanged.match(action)) {
    const changed = new Map(action.payload.map(item => [item.id, item]));
    return withItems(
      state,
      state.items.map(item => changed.get(item.id) ?? item),
    );
  }
  if (itemsRemoved.match(action)) {
    const removed = new Set(action.payload);
    return withItems(
      state,
      state.items.filter(item => !removed.has(item.id)),
    );
  }
  if (senderChanged.match(action)) {
    const { sender, ...change } = action.payload;
    const senders = { ...state.senders, [sender]: { ...state.senders[sender], ...change } };
    return { ...state, senders };
  }
  if (accountOpened.match(action)) {
    const { items, unreadable } = action.payload.outbox;
    return withItems({ ...EMPTY, unreadable }, items);
  }
  return accountClosed.match(action) ? EMPTY : state;
}
