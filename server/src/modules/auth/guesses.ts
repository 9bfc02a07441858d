import { Budget } from '../../http';

const PERIOD_S = 15 * 60;
const WRONG_PASSWORDS = 10;
const MISSES_PER_ACCOUNT = 50;

/**
 * Limits wrong passwords. An attempt is counted once its outcome is known, so right ones that
 * arrive together never crowd each other out, and wrong ones that do still get only ten answers.
 */
export class Guesses {
  private readonly wrong = new Budget(WRONG_PASSWORDS, PERIOD_S);
  private readonly misses = new Budget(MISSES_PER_ACCOUNT, PERIOD_S);

  /** Runs `check`, which says whether the password was right. Throws 429 for a paused key. */
  async attempt(key: string, check: () => Promise<boolean>): Promise<boolean> {
    await count(this.wrong, key, true);
    return count(this.wrong, key, await check());
  }

  /**
   * A sign-in that opens one account is also a guess at every other under that identifier. An
   * account that was missed too often stays shut, silently: a 429 would tell that it exists.
   */
  opens(userId: string, matches: boolean): Promise<boolean> {
    return count(this.misses, userId, matches).catch(() => false);
  }
}

async function count(budget: Budget, key: string, right: boolean): Promise<boolean> {
  await budget.spend(key);
  if (right) {
    await budget.refund(key);
  }
  return right;
}
