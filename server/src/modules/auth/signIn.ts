import {
  type Identifier,
  type SignInInput,
  normalisePhone,
  readIdentifier,
  refusePeople,
} from '@workforce/domain';
import type { Crossings, SignInCandidate } from '../../db';
import { hashPassword, passwordMatches } from '../staff';
import type { Guesses } from './guesses';

/** The same for 01712… and +8801712…, and made without knowing whether an account exists. */
function guessKey(identifier: Identifier): string {
  return identifier.kind === 'email'
    ? identifier.email
    : identifier.typed.replace(/^[+0]+/, '').slice(-10);
}

async function accountsOf(
  crossings: Crossings,
  identifier: Identifier,
): Promise<SignInCandidate[]> {
  if (identifier.kind === 'email') {
    return crossings.signInCandidates(identifier.email, null);
  }
  // A number without its country code is read as each organisation's country writes it.
  return (await crossings.signInCandidates(null, identifier.typed)).filter(
    account => normalisePhone(identifier.typed, account.country) === account.phone,
  );
}

/** The one account that an identifier and a password open. Nothing is told before the password is right. */
export async function findAccount(
  crossings: Crossings,
  guesses: Guesses,
  lane: string,
  { identifier: typed, password, accountId }: SignInInput,
): Promise<SignInCandidate> {
  const identifier = readIdentifier(typed)!;
  const accounts = await accountsOf(crossings, identifier);
  const opened: SignInCandidate[] = [];
  const right = await guesses.attempt(guessKey(identifier), async () => {
    if (accounts.length === 0) {
      await hashPassword(lane, password);
    }
    for (const account of accounts) {
      const matches = await passwordMatches(lane, password, account.passwordHash);
      const chosen = accountId === undefined || accountId === account.userId;
      if (chosen && (await guesses.opens(account.userId, matches))) {
        opened.push(account);
      }
    }
    return opened.length > 0;
  });
  if (!right) {
    throw refusePeople.incorrectCredentials();
  }

  const usable = opened.filter(account => account.active && !account.suspended);
  if (usable.length === 0) {
    throw opened.some(account => !account.active)
      ? refusePeople.accountDisabled()
      : refusePeople.organisationSuspended();
  }
  if (usable.length > 1) {
    throw refusePeople.chooseAccount(
      usable.map(({ userId, organisationName }) => ({ id: userId, organisationName })),
    );
  }
  return usable[0]!;
}
