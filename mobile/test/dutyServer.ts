import {
  applyCheckOut,
  beginSession,
  decideStop,
  resolveActionTime,
  clockShiftMs,
  toInstant,
  type Account,
  type DutySession,
  type Ping,
} from '@workforce/domain';
import { randomUUID } from 'node:crypto';
import { page, type ScriptedServer } from './scriptedServer';

/** Scripts the duty calls with the domain's own rules. */
export function scriptDuty(server: ScriptedServer, account: Account, now = () => Date.now()) {
  const duty = { session: null as DutySession | null, pings: [] as Ping[] };
  const alerts: object[] = [];

  function settled() {
    const { session } = duty;
    const evidence = session?.status === 'open' && decideStop(session, duty.pings, now());
    if (session && evidence) {
      duty.session = {
        ...session,
        status: 'closed',
        endAt: evidence.at,
        endReason: evidence.reason,
        evidence,
      };
      alerts.push({
        id: randomUUID(),
        orgId: session.orgId,
        userId: session.userId,
        title: 'Duty stopped',
        body: evidence.reason,
        targetType: 'duty',
        targetId: session.id,
        readAt: null,
        createdAt: toInstant(now()),
      });
    }
    return duty.session;
  }

  server.on('POST /duty/checkin', ({ body }) => {
    const time = resolveActionTime(body, now());
    duty.pings = [];
    return (duty.session = beginSession({ id: body.clientId, fix: body, time, ...account }));
  });
  server.on('POST /duty/checkout', ({ body }) => {
    return (duty.session = applyCheckOut(settled()!, resolveActionTime(body, now()), null));
  });
  server.on('POST /duty/pings', ({ body }) => {
    const shift = clockShiftMs(body.sentAt, now());
    duty.pings.push(
      ...body.pings.map((ping: Ping) => ({ ...ping, at: toInstant(Date.parse(ping.at) + shift) })),
    );
    duty.session = { ...duty.session!, lastPingAt: duty.pings.at(-1)!.at };
    return { session: settled(), rejected: [] };
  });
  server.on('GET /duty/sessions', () => page(duty.session ? [settled()] : []));
  server.on('GET /notifications', () => ({
    ...page(alerts),
    unreadCount: alerts.length,
    nextAfter: toInstant(now()),
  }));
  return duty;
}
