import {
  type NotificationPage,
  type NotificationTarget,
  notificationPageSchema,
} from '@workforce/domain';
import { request, serverApi } from '../api';
import { ALL_KINDS, type Kind, unreadCounted } from '../copy';
import { type AccountScope, currentScope, getStore, requireScope } from '../state';
import { recordsApi, shownTag } from './records.api';

async function fetchKindAhead(scope: AccountScope, kind: Kind): Promise<void> {
  const { dispatch } = getStore();
  // A fetch that is already running may have passed the change that this one is after.
  await dispatch(recordsApi.util.getRunningQueryThunk('fetchAhead', kind));
  if (!scope.signal.aborted) {
    const options = { subscribe: false, forceRefetch: true };
    await dispatch(recordsApi.endpoints.fetchAhead.initiate(kind, options));
  }
}

/** Brings the phone's copy up to date. Never rejects, and needs no timer. */
export async function refreshCopy(kinds: readonly Kind[]): Promise<void> {
  const scope = currentScope();
  if (scope) {
    await Promise.all(kinds.map(kind => fetchKindAhead(scope, kind)));
  }
}

/** The copy, and every list and record of these kinds that a screen has open. */
export function refreshRecords(kinds: readonly Kind[] = ALL_KINDS): Promise<void> {
  currentScope()?.put(serverApi.util.invalidateTags(kinds.map(shownTag)));
  return refreshCopy(kinds);
}

const KIND_OF_TARGET: Partial<Record<NotificationTarget, Kind>> = {
  ticket: 'ticket',
  visit: 'visit',
  receipt: 'collection',
  duty: 'session',
  task: 'task',
};

const lastPolled = new WeakMap<AccountScope, Set<string>>();

/** New alerts since `after`. An alert means new work, so its kind is fetched ahead at once. */
export async function pollAlerts(after?: string): Promise<NotificationPage> {
  const scope = requireScope();
  const call = { url: '/notifications', params: { after }, reply: notificationPageSchema };
  const page = await request(call, scope);
  const known = lastPolled.get(scope);
  lastPolled.set(scope, new Set(page.items.map(alert => alert.id)));
  if (page.unreadCount !== scope.getState().copy.unreadAlerts) {
    scope.put(unreadCounted(page.unreadCount));
  }
  // With no `after`, the page is history and not news.
  const fresh = after ? page.items.filter(alert => !known?.has(alert.id)) : [];
  if (fresh.length > 0) {
    scope.put(serverApi.util.invalidateTags(['Alert']));
    const kinds = new Set(fresh.flatMap(alert => KIND_OF_TARGET[alert.targetType] ?? []));
    refreshRecords([...kinds]);
  }
  return page;
}
