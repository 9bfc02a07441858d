import { PING_INTERVAL_MS, hourLimitOf, type Account, type DutySession } from '@workforce/domain';
import { isInForeground } from '../device/appState';
import { backgroundWork } from '../device/backgroundWork';
import { location } from '../device/location';
import { permissions } from '../device/permissions';
import type { Fix, PositionFault, Unsubscribe } from '../device/types';
import { flushOutbox, queueWork, type Shown } from '../outbox';
import { pushChannel } from '../push';
import { refreshRecords } from '../records';
import { dutyNow } from './dutyClock';
import { isPingDue, nextDueAt } from './pace';
import { newMemory, readMemory, saveMemory, type ShiftMemory } from './shiftMemory';
import { watchSimulated } from './simulatedWatch';
import { NOT_TRACKING, reportStatus } from './status';
import {
  linkTo,
  scheduleLimitWarning,
  warnOfFence,
  warnOfLimitIfLate,
  withdrawWarnings,
} from './warnings';

/** The server closes a session once it is past the limit, so it is asked a moment after. */
const PAST_LIMIT_MS = 2000;

export const msToLimit = (session: Shown<DutySession>): number =>
  hourLimitOf(session) - dutyNow(session);

/** Each step on the device waits for the last, so that a stop cannot overtake a start. */
let deviceSteps: Promise<unknown> = Promise.resolve();
let serviceHolder: symbol | null = null;

function inTurn(step: () => Promise<unknown>): Promise<unknown> {
  deviceSteps = deviceSteps.then(step).catch(console.warn);
  return deviceSteps;
}

/**
 * The tracking of one open session. Android stops JavaScript timers in the background, so all that
 * must happen from a pocket starts in `onFix`.
 */
export class Shift {
  ended = false;
  /** Tells this shift's hold on the foreground service from the next one's. */
  private readonly claim = Symbol('shift');
  private memory: ShiftMemory | null = null;
  private stopWatch: Unsubscribe | undefined;
  private limitTimer: ReturnType<typeof setTimeout> | undefined;
  private syncing: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly account: Account,
    public session: Shown<DutySession>,
  ) {
    const checkedInHere = session.waiting;
    inTurn(() => this.recall(checkedInHere));
    this.resume();
  }

  update(session: Shown<DutySession>): void {
    const limitMoved = hourLimitOf(session) !== hourLimitOf(this.session);
    this.session = session;
    if (limitMoved) {
      inTurn(() => this.awaitLimit());
    }
  }

  /** Nothing restarts the service or the watch for us, so this runs each time the app is opened. */
  resume(): void {
    inTurn(() => this.awaitLimit());
    inTurn(() => this.watch());
  }

  end(): void {
    if (this.ended) {
      return;
    }
    this.ended = true;
    this.stopWatch?.();
    clearTimeout(this.limitTimer);
    reportStatus(NOT_TRACKING);
    inTurn(withdrawWarnings);
    // The service outlasts the upload that learned of the stop, and the poll that brings its alert.
    this.syncing.then(() =>
      inTurn(async () => serviceHolder === this.claim && backgroundWork.stop()),
    );
  }

  private async recall(checkedInHere: boolean): Promise<void> {
    this.memory = await readMemory(this.account, this.session.id);
    // A browser left open at a desk must not vouch for someone who checked in on their phone.
    if (!this.memory && (checkedInHere || backgroundWork.survivesScreenOff)) {
      this.memory = newMemory(this.session.id, checkedInHere ? Date.now() + PING_INTERVAL_MS : 0);
      await saveMemory(this.account, this.memory);
    }
  }

  private async awaitLimit(): Promise<void> {
    clearTimeout(this.limitTimer);
    if (!this.endIfPastLimit()) {
      // A timer of more than 2^31 ms fires at once, and a clock that is far out could ask for one.
      const waitMs = Math.min(msToLimit(this.session) + PAST_LIMIT_MS, 2 ** 31 - 1);
      this.limitTimer = setTimeout(() => this.endIfPastLimit(), waitMs);
      await scheduleLimitWarning(this.session);
    }
  }

  private async watch(): Promise<void> {
    const simulated = this.account.organisation.samplePosition !== null && this.session.mocked;
    const permission = simulated ? 'granted' : await permissions.check('location');
    if (this.ended || !isInForeground()) {
      return;
    }
    this.stopWatch?.();
    if (!this.memory) {
      reportStatus({ source: 'another_device' });
    } else if (simulated) {
      reportStatus({ source: 'simulated' });
      this.stopWatch = watchSimulated(this.session, this.onFix);
    } else if (permission !== 'granted') {
      reportStatus({ source: 'device', obstacle: permission });
    } else {
      reportStatus({ source: 'device', obstacle: null });
      const { onFix, onFault } = this;
      this.stopWatch = location.watchOnDuty({ intervalMs: PING_INTERVAL_MS, onFix, onFault });
      serviceHolder = this.claim;
      await backgroundWork.start({
        title: 'On duty',
        body: `Your position is recorded every ${PING_INTERVAL_MS / 60_000} minutes until you check out.`,
        data: linkTo(this.session),
      });
    }
  }

  /** Only collecting stops here. Whether the session has ended is for the server to say. */
  private endIfPastLimit(): boolean {
    if (!this.ended && msToLimit(this.session) <= 0) {
      this.syncing = flushOutbox()
        .then(() => refreshRecords(['session']))
        .then(pushChannel.poll);
      this.end();
    }
    return this.ended;
  }

  private readonly onFault = (fault: PositionFault): void => {
    if (!this.endIfPastLimit()) {
      reportStatus({ obstacle: fault === 'no_permission' ? 'blocked' : fault });
    }
  };

  private readonly onFix = (fix: Fix): void => {
    const { memory } = this;
    if (this.endIfPastLimit() || !memory) {
      return;
    }
    reportStatus({ obstacle: null });
    if (isPingDue(memory.dueAt, fix.at)) {
      memory.dueAt = nextDueAt(memory.dueAt, fix.at);
      this.syncing = this.ping(fix, memory);
    }
  };

  private async ping(fix: Fix, memory: ShiftMemory): Promise<void> {
    const stored = await queueWork({ kind: 'ping', fix }).then(
      () => true,
      () => false,
    );
    if (this.ended) {
      return;
    }
    reportStatus({ storageFull: !stored });
    await inTurn(async () => {
      if (!this.ended) {
        memory.outside = await warnOfFence(this.session, this.account, memory.outside, fix);
        memory.warnedOfLimit ||= await warnOfLimitIfLate(this.session);
        await saveMemory(this.account, memory);
      }
    });
    await flushOutbox();
    await pushChannel.poll();
  }
}
