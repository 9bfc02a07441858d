import { type Account, customerFeedSchema } from '@workforce/domain';
import { request } from '../api';
import { onForeground } from '../device/appState';
import { selectActions } from '../outbox';
import { whileSignedIn } from '../session';
import { type AccountScope, requireScope, watchState } from '../state';
import { accountStorage } from '../storage';
import { CustomerCopy, FEED_PAGE_SIZE, type CopyState } from './customerCopy';

let copy: CustomerCopy | null = null;
let state: CopyState | null = null;
const listeners = new Set<() => void>();

function show(next: CopyState | null): void {
  state = next;
  listeners.forEach(listener => listener());
}

export const readCopyState = (): CopyState | null => state;

export function watchCopyState(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Asks the server for what has changed. Never rejects. */
export async function refreshCustomers(): Promise<void> {
  await copy?.refresh();
}

/** A receipt means a new balance, and a rejection some other change to the customer. */
function followPayments(scope: AccountScope): () => void {
  let waiting = new Set<string>();
  return watchState(selectActions, actions => {
    const before = waiting;
    waiting = new Set(
      actions.filter(item => item.kind === 'collection' && !item.rejection).map(item => item.id),
    );
    const answered = [...before].filter(id => !waiting.has(id));
    for (const id of answered) {
      const receipt = scope.getState().copy.tables.collection[id]?.record;
      if (receipt) {
        copy?.noteReceipt(receipt.customerId, receipt.remainingDueMinor);
      }
      refreshCustomers();
    }
  });
}

function follow(account: Account): () => void {
  const scope = requireScope();
  copy = new CustomerCopy({
    organisation: account.organisation,
    storage: accountStorage(account, 'cache'),
    fetchChanges: since =>
      request(
        {
          url: '/customers/changes',
          params: { since, limit: FEED_PAGE_SIZE },
          reply: customerFeedSchema,
        },
        scope,
      ),
    letScreenDraw: () => new Promise(resolve => setTimeout(resolve, 0)),
    signal: scope.signal,
    onChange: show,
  });
  const stops = [
    watchState(({ link }) => link.recoveries, refreshCustomers),
    followPayments(scope),
    onForeground(refreshCustomers),
  ];
  return () => {
    stops.forEach(stop => stop());
    copy = null;
    show(null);
  };
}

export const keepCustomersFresh = (): (() => void) => whileSignedIn(follow);
