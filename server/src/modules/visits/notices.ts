import type { Visit } from '@workforce/domain';
import moment from 'moment-timezone';
import type { Tx } from '../../db';
import type { Caller } from '../../http';
import { type Notice, notify, notifyManagers } from '../notifications';

interface Call {
  tx: Tx;
  caller: Caller;
  now: number;
}

/** Tells the visit's technician, unless they made the change themselves. */
export async function tellTechnician(
  { tx, caller, now }: Call,
  visit: Visit,
  title: string,
  target: Pick<Notice, 'targetType' | 'targetId'> = { targetType: 'visit', targetId: visit.id },
): Promise<void> {
  if (visit.technicianId !== caller.id) {
    const when = moment.tz(visit.scheduledAt, caller.timeZone).format('ddd D MMM, h:mm A');
    const body = `${visit.customer.name}, ${when}`;
    await notify(tx, [{ userId: visit.technicianId, title, body, ...target }], now);
  }
}

export async function tellOfChange(call: Call, before: Visit, after: Visit): Promise<void> {
  if (after.technicianId !== before.technicianId) {
    await tellTechnician(call, after, 'Visit assigned to you');
    // Someone may already be on the road. They can no longer open the visit, so it is not linked.
    await tellTechnician(call, before, 'Visit given to a colleague', {
      targetType: 'visit',
      targetId: null,
    });
  } else if (after.scheduledAt !== before.scheduledAt || after.customerId !== before.customerId) {
    await tellTechnician(call, after, 'Visit rescheduled');
  }
}

export async function tellOfEnd(call: Call, visit: Visit): Promise<void> {
  if (visit.status === 'cancelled') {
    await tellTechnician(call, visit, 'Visit cancelled');
  } else if (visit.status === 'failed') {
    const title = `Visit failed: ${visit.customer.name}`;
    const body = `${visit.technicianName}: ${visit.failReason}`;
    const notice = { title, body, targetType: 'visit', targetId: visit.id } as const;
    await notifyManagers(call.tx, notice, call.caller.id, call.now);
  }
}
