import { setTimeout as sleep } from 'node:timers/promises';
import { type Rank, hasRank, refuse } from '@workforce/domain';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { prepared } from '../db';
import type { Gatekeeper, TokenHolder } from '../db/gate';
import { Budget } from './budget';
import type { Caller, Pass, Platform } from './route';
import { hashToken } from './tokens';

/** A client that ignores Retry-After would otherwise fill the process with refusals. */
const OVER_BUDGET_PAUSE_MS = 200;

const callerOf = prepared<Omit<Caller, 'tokenHash'>>(`
  select u.id, u.org_id as "orgId", u.name, u.role, o.time_zone as "timeZone",
    array(select team_id::text from team_members where user_id = u.id) as "teamIds"
  from users u join organisations o using (org_id) where u.id = $1`);

function bearerHash(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) {
    throw refuse.signedOut();
  }
  return hashToken(token);
}

/** Decides who may come in, before a request's body is read. */
export class Admission {
  /** Whose a token is never changes, so it is safe to remember. Whether it is valid is not kept. */
  private readonly holders = new LRUCache<string, TokenHolder>({ max: 50_000 });
  private readonly keeper: Gatekeeper;
  private readonly platform: Platform;
  private readonly operatorHash: string;
  private readonly accounts: Budget;
  private readonly organisations: Budget;

  constructor(keeper: Gatekeeper, platform: Platform, operatorToken: string) {
    this.keeper = keeper;
    this.platform = platform;
    this.operatorHash = hashToken(operatorToken);
    this.accounts = new Budget(platform.limits.accountRequestsPerMinute, 60);
    this.organisations = new Budget(platform.limits.organisationRequestsPerMinute, 60);
  }

  admitOperator(request: FastifyRequest): void {
    // Hashes are compared, so the time taken tells nothing of the token.
    if (bearerHash(request) !== this.operatorHash) {
      throw refuse.signedOut();
    }
  }

  async admitStaff(request: FastifyRequest, rank: Rank, hot: boolean): Promise<void> {
    const tokenHash = bearerHash(request);
    const holder = this.holders.get(tokenHash) ?? (await this.lookUp(tokenHash));
    const pass = (request.pass = this.passFor(holder, request.arrivedAt));
    try {
      await this.accounts.spend(holder.userId);
      await this.organisations.spend(holder.orgId);
    } catch (error) {
      await sleep(OVER_BUDGET_PAUSE_MS);
      throw error;
    }
    if (!hot && !hasRank((await pass.identify()).role, rank)) {
      throw refuse.forbidden();
    }
  }

  /** A refused token is dropped, so that it no longer spends its organisation's budget. */
  forget(request: FastifyRequest): void {
    this.holders.delete(bearerHash(request));
  }

  private async lookUp(tokenHash: string): Promise<TokenHolder> {
    const holder = await this.platform.crossings.tokenHolder(tokenHash);
    if (!holder) {
      throw refuse.signedOut();
    }
    this.holders.set(tokenHash, holder);
    return holder;
  }

  private passFor(holder: TokenHolder, now: number): Pass {
    const { orgId, userId, tokenHash } = holder;
    const gate = this.keeper.forToken(holder, now);
    let caller: Promise<Caller> | undefined;
    return {
      orgId,
      userId,
      gate,
      identify: () =>
        (caller ??= gate.trip(callerOf(userId)).then(([row]) => ({ ...row!, tokenHash }))),
    };
  }
}
