import { refuse } from '@workforce/domain';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

/** So many uses per key in a period, counted in this process. */
export class Budget {
  private readonly limiter: RateLimiterMemory;

  constructor(uses: number, seconds: number) {
    this.limiter = new RateLimiterMemory({ points: uses, duration: seconds });
  }

  /** Throws a 429 refusal once the key's uses are spent. */
  async spend(key: string): Promise<void> {
    try {
      await this.limiter.consume(key);
    } catch (spent) {
      throw refuse.tooFast(Math.max(1, Math.ceil((spent as RateLimiterRes).msBeforeNext / 1000)));
    }
  }

  async refund(key: string): Promise<void> {
    await this.limiter.reward(key);
  }
}
