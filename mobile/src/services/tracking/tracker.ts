import type { Account } from '@workforce/domain';
import { onForeground } from '../device/appState';
import { location } from '../device/location';
import { selectOpenSession } from '../outbox';
import { accountKey, whileSignedIn } from '../session';
import { getStore, watchState } from '../state';
import { followServerClock } from './dutyClock';
import { Shift, msToLimit } from './Shift';
import { withdrawWarnings } from './warnings';

let shift: Shift | null = null;

function follow(account: Account): void {
  const open = selectOpenSession(getStore().getState());
  const session = open?.userId === account.user.id ? open : null;
  // A shift that ended at the hour limit begins again if a manager moves the session's start.
  if (session && shift?.session.id === session.id && !(shift.ended && msToLimit(session) > 0)) {
    shift.update(session);
    return;
  }
  shift?.end();
  shift = session && new Shift(account, session);
}

/** Tries again after the user has put right whatever kept positions from coming. */
export function resumeTracking(): void {
  shift?.resume();
}

/** Sends pings for as long as the signed-in user is on duty. Called once, outside React. */
export function startTracking(): () => void {
  const stopClock = followServerClock();
  const stopAccounts = whileSignedIn(account => {
    location.rememberFor(accountKey(account));
    if (!selectOpenSession(getStore().getState())) {
      // An alarm may be left from a session that ended while the app was closed.
      withdrawWarnings().catch(console.warn);
    }
    const stopSessions = watchState(selectOpenSession, () => follow(account));
    const stopReturns = onForeground(() => {
      follow(account);
      resumeTracking();
    });
    return () => {
      stopSessions();
      stopReturns();
      shift?.end();
      shift = null;
    };
  });
  return () => {
    stopAccounts();
    stopClock();
  };
}
