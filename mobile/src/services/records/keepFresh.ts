import { HOUR_MS, MINUTE_MS } from '@workforce/domain';
import { type SagaIterator, buffers, eventChannel } from 'redux-saga';
import { call, delay, race, take } from 'redux-saga/effects';
import { linkLost, linkRecovered } from '../api';
import { ALL_KINDS, type Kind } from '../copy';
import { isInForeground, onForeground } from '../device/appState';
import { connectivity } from '../device/connectivity';
import { flushOutbox } from '../outbox';
import { refreshAccount } from '../session';
import { type AccountScope, getStore } from '../state';
import { recordsApi } from './records.api';
import { refreshCopy, refreshRecords } from './refresh';

/** Alerts announce new work at once, so these only catch what no alert tells of. */
const REFRESH_AFTER_MS: Record<Kind | 'account', number> = {
  session: 30 * MINUTE_MS,
  ticket: 30 * MINUTE_MS,
  visit: 30 * MINUTE_MS,
  task: 2 * HOUR_MS,
  collection: 6 * HOUR_MS,
  team: 6 * HOUR_MS,
  account: HOUR_MS,
};

const isOlder = (time: number | undefined, limitMs: number): boolean =>
  time === undefined || Math.abs(Date.now() - time) >= limitMs;

function isDue(scope: AccountScope, kind: Kind): boolean {
  const state = scope.getState();
  const { isError, isLoading } = recordsApi.endpoints.fetchAhead.select(kind)(state);
  return !isLoading && (isError || isOlder(state.copy.sweeps[kind]?.at, REFRESH_AFTER_MS[kind]));
}

/** The phone's word on its network is a hint to try again, never a reason not to try. */
function followConnectivity(scope: AccountScope): () => void {
  return connectivity.onChange(online => {
    if (!online) {
      scope.put(linkLost());
    } else if (scope.getState().link.down) {
      scope.put(linkRecovered());
    }
  });
}

/** Subscribing keeps each kind's query alive, so that invalidating its tag fetches it again. */
async function startFetchingAhead(): Promise<void> {
  const { dispatch } = getStore();
  await Promise.all(
    ALL_KINDS.map(kind => dispatch(recordsApi.endpoints.fetchAhead.initiate(kind))),
  );
}

export function* keepCopyFresh(scope: AccountScope): SagaIterator {
  const returns = eventChannel<true>(emit => onForeground(() => emit(true)), buffers.sliding(1));
  const stopFollowing = followConnectivity(scope);
  let accountAt: number | undefined;
  const checkAccount = async (): Promise<void> => {
    if (isOlder(accountAt, REFRESH_AFTER_MS.account)) {
      accountAt = await refreshAccount().then(Date.now, () => undefined);
    }
  };
  try {
    yield call(() => Promise.all([startFetchingAhead(), checkAccount()]));
    for (;;) {
      const { returned, recovered } = yield race({
        returned: take(returns),
        recovered: take(linkRecovered.type),
        tick: delay(MINUTE_MS),
      });
      if (returned || recovered) {
        yield call(flushOutbox);
      } else if (!isInForeground()) {
        continue;
      }
      const due = ALL_KINDS.filter(kind => isDue(scope, kind));
      // The server may have stopped duty meanwhile, and tracking follows what it says.
      const duty: Kind[] = returned && !due.includes('session') ? ['session'] : [];
      yield call(() => Promise.all([refreshRecords(due), refreshCopy(duty), checkAccount()]));
    }
  } finally {
    returns.close();
    stopFollowing();
  }
}
