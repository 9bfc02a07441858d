import type { UnknownAction } from '@reduxjs/toolkit';
import { type SagaIterator, buffers } from 'redux-saga';
import { actionChannel, all, call, delay, flush, put, race, take } from 'redux-saga/effects';
import { type Failure, linkRecovered, toFailure } from '../api';
import { type AccountScope, currentScope } from '../state';
import { deliverAction, deliverPhoto, markRejected } from './deliver';
import { laneOf } from './items';
import { type Parcel, type Planner, nextAction, nextPhotoNote } from './plan';
import { backoffMs, holdMs, verdictOn } from './retryPolicy';
import { type Sender, itemQueued, itemsChanged, sendAsked, senderChanged } from './slice';

const SENDERS: Record<
  Sender,
  { plan: Planner; deliver(scope: AccountScope, parcel: Parcel): Promise<void> }
> = {
  actions: { plan: nextAction, deliver: deliverAction },
  photos: { plan: nextPhotoNote, deliver: deliverPhoto },
};

/** Sends all that can go, one request at a time. Returns why something is still waiting. */
function* pass(scope: AccountScope, sender: Sender): SagaIterator<Failure | null> {
  const { plan, deliver } = SENDERS[sender];
  const stalled = new Set<string>();
  let problem: Failure | null = null;
  for (;;) {
    const { outbox } = scope.getState();
    const parcel = plan(outbox, stalled, scope.account());
    if (!parcel || scope.signal.aborted) {
      return problem;
    }
    if (!outbox.senders[sender].sending) {
      yield put(senderChanged({ sender, sending: true }));
    }
    try {
      yield call(deliver, scope, parcel);
    } catch (error) {
      const failure = toFailure(error);
      const verdict = verdictOn(failure);
      if (verdict === 'stop') {
        return failure;
      }
      if (verdict === 'reject') {
        yield call(markRejected, scope, parcel, failure);
      } else {
        problem = failure;
        stalled.add(laneOf(parcel[0]));
      }
    }
  }
}

/** A timer only shortens the wait: each waking action starts a pass without one. */
function* keepSending(scope: AccountScope, sender: Sender): SagaIterator {
  const wakers = yield actionChannel(
    [itemQueued.type, itemsChanged.type, sendAsked.type, linkRecovered.type],
    buffers.expanding(),
  );
  let failedPasses = 0;
  let hold = { from: 0, until: 0 };
  let woken: UnknownAction[] = [];
  for (;;) {
    woken.push(...(yield flush(wakers)));
    if (Date.now() < hold.from || Date.now() >= hold.until) {
      const problem: Failure | null = yield call(pass, scope, sender);
      failedPasses = problem ? failedPasses + 1 : 0;
      hold = { from: Date.now(), until: Date.now() + (problem ? holdMs(problem) : 0) };
      const before = scope.getState().outbox.senders[sender];
      if (before.sending || before.problem) {
        scope.put(senderChanged({ sender, sending: false, problem }));
      }
    }
    if (sender === 'actions') {
      woken.filter(sendAsked.match).forEach(asked => asked.payload.done?.());
    }
    const heldMs = Math.max(0, hold.until - Math.max(hold.from, Date.now()));
    const waitMs = heldMs + backoffMs(failedPasses, Math.random());
    const [waker]: [UnknownAction?] = yield race(
      failedPasses > 0 ? [take(wakers), delay(waitMs)] : [take(wakers)],
    );
    woken = waker ? [waker] : [];
  }
}

export function* drainOutbox(scope: AccountScope): SagaIterator {
  yield all([call(keepSending, scope, 'actions'), call(keepSending, scope, 'photos')]);
}

/** Resolves after one whole pass that began after this call. It does not wait for photos. */
export function flushOutbox(): Promise<void> {
  const scope = currentScope();
  return new Promise(resolve => {
    if (!scope) {
      resolve();
      return;
    }
    const done = (): void => {
      scope.signal.removeEventListener('abort', done);
      resolve();
    };
    scope.signal.addEventListener('abort', done);
    scope.put(sendAsked({ done }));
  });
}
