import { refuse } from '@workforce/domain';

interface Lane {
  key: string;
  running: number;
  pauses: number;
  waiting: Array<() => void>;
  /** Milliseconds for which the lane may still work without a rest, in however many slots. */
  credit: number;
  creditAt: number;
  chargedUntil: number;
}

export interface FairQueueOptions {
  slots: number;
  /** The part of the time that a busy lane may work while a quieter lane is at work. */
  share: number;
}

const MAX_WAITING = 2000;
const MAX_CREDIT_MS = 250;
const RECENT_MS = 2000;

/**
 * Shares a few slots among lanes, one per organisation. Lanes take turns, none holds more than a
 * quarter of the slots, and one that has overdrawn its share rests while a quieter one is about.
 */
export class FairQueue {
  private readonly lanes = new Map<string, Lane>();
  /** The lanes with someone waiting, next turn first. */
  private readonly turns = new Set<Lane>();
  private readonly slotsPerLane: number;
  private readonly share: number;
  private free: number;
  /** The last two lanes that finished work within their share, newest first. */
  private quiet: Array<{ key: string; at: number }> = [];
  private timer: NodeJS.Timeout | undefined;
  private sweptAt = performance.now();

  constructor({ slots, share }: FairQueueOptions) {
    this.free = slots;
    this.slotsPerLane = Math.ceil(slots / 4);
    this.share = share;
  }

  async run<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
    const lane = this.lane(key);
    if (lane.waiting.length >= MAX_WAITING) {
      throw refuse.tooFast(5);
    }
    await new Promise<void>(resolve => {
      lane.waiting.push(resolve);
      this.turns.add(lane);
      this.dispatch();
    });
    const startedAt = performance.now();
    try {
      return await work();
    } finally {
      this.finish(lane, startedAt);
    }
  }

  /** Starts nothing new in a lane until the work is done. */
  async whilePaused<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
    const lane = this.lane(key);
    lane.pauses += 1;
    try {
      return await work();
    } finally {
      lane.pauses -= 1;
      this.dispatch();
    }
  }

  private lane(key: string): Lane {
    let lane = this.lanes.get(key);
    if (!lane) {
      const account = { credit: MAX_CREDIT_MS, creditAt: performance.now(), chargedUntil: 0 };
      lane = { key, running: 0, pauses: 0, waiting: [], ...account };
      this.lanes.set(key, lane);
    }
    return lane;
  }

  private refill(lane: Lane, now: number): void {
    lane.credit = Math.min(MAX_CREDIT_MS, lane.credit + (now - lane.creditAt) * this.share);
    lane.creditAt = now;
  }

  private finish(lane: Lane, startedAt: number): void {
    const now = performance.now();
    this.refill(lane, now);
    const workedMs = now - Math.max(startedAt, lane.chargedUntil);
    lane.credit = Math.max(-MAX_CREDIT_MS, lane.credit - workedMs);
    lane.chargedUntil = now;
    if (lane.credit > MAX_CREDIT_MS / 2) {
      const other = this.quiet.find(({ key }) => key !== lane.key);
      this.quiet = [{ key: lane.key, at: now }, ...(other ? [other] : [])];
    }
    lane.running -= 1;
    this.free += 1;
    this.dispatch();
    this.forgetIdleLanes(now);
  }

  private restMs(lane: Lane): number {
    if (lane.credit >= 0) {
      return 0;
    }
    const now = performance.now();
    this.refill(lane, now);
    const neighbour = this.quiet.some(({ key, at }) => key !== lane.key && now - at < RECENT_MS);
    return neighbour ? Math.max(0, -lane.credit / this.share) : 0;
  }

  private dispatch(): void {
    let wakeInMs = Infinity;
    // A lane that is served goes to the back of the set, where this loop meets it again.
    for (const lane of this.turns) {
      if (this.free === 0) {
        return;
      }
      const restMs = this.restMs(lane);
      if (restMs > 0) {
        wakeInMs = Math.min(wakeInMs, restMs);
      } else if (lane.running < this.slotsPerLane && lane.pauses === 0) {
        this.free -= 1;
        lane.running += 1;
        lane.waiting.shift()!();
        this.turns.delete(lane);
        if (lane.waiting.length > 0) {
          this.turns.add(lane);
        }
      }
    }
    if (wakeInMs < Infinity) {
      clearTimeout(this.timer);
      this.timer = setTimeout(() => this.dispatch(), wakeInMs);
    }
  }

  private forgetIdleLanes(now: number): void {
    if (now - this.sweptAt < 10 * RECENT_MS) {
      return;
    }
    this.sweptAt = now;
    for (const lane of this.lanes.values()) {
      const idle = lane.running + lane.pauses + lane.waiting.length === 0;
      if (idle && now - lane.creditAt > RECENT_MS) {
        this.lanes.delete(lane.key);
      }
    }
  }
}
