import {
  type CaptureInput,
  type LocationTask,
  type SkipInput,
  assignTask,
  captureTask,
  maySeeTask,
  refuse,
  resolveActionTime,
  skipTask,
  toInstant,
} from '@workforce/domain';
import { type Tx, isRepeat } from '../../db';
import type { Caller } from '../../http';
import { notify } from '../notifications';
import { requireActiveUser } from '../staff';
import { changeTask, lockTask, placeCustomer, readTask } from './queries';

export function visible(task: LocationTask, caller: Caller): LocationTask {
  if (!maySeeTask(task, caller)) {
    throw refuse.notFound('Task');
  }
  return task;
}

/** A repeat is answered even if the task has since gone to someone else: its reply was lost. */
export async function capture(
  tx: Tx,
  caller: Caller,
  id: string,
  input: CaptureInput,
  now: number,
): Promise<LocationTask> {
  const action = { clientId: input.clientId, userId: caller.id, kind: 'task.capture' };
  if (!(await isRepeat(tx, { ...action, targetId: id }))) {
    const task = visible(await lockTask(tx, id), caller);
    const { at, recordedOffline } = resolveActionTime(input, now);
    const changes = captureTask(task, input, caller, at);
    await placeCustomer(tx, task.customerId, input, now);
    await changeTask(tx, id, { ...changes, recordedOffline });
  }
  return readTask(tx, id);
}

export async function skip(
  tx: Tx,
  caller: Caller,
  id: string,
  input: SkipInput,
  now: number,
): Promise<LocationTask> {
  const action = { clientId: input.clientId, userId: caller.id, kind: 'task.skip' };
  if (!(await isRepeat(tx, { ...action, targetId: id }))) {
    const task = visible(await lockTask(tx, id), caller);
    await changeTask(tx, id, skipTask(task, input, caller, resolveActionTime(input, now).at));
  }
  return readTask(tx, id);
}

export async function assign(
  tx: Tx,
  caller: Caller,
  id: string,
  assigneeId: string | null,
  now: number,
): Promise<LocationTask> {
  const task = await lockTask(tx, id);
  if (assigneeId !== null) {
    await requireActiveUser(tx, assigneeId);
  }
  if (task.status === 'pending' && task.assigneeId === assigneeId) {
    return task;
  }
  await changeTask(tx, id, assignTask(task, assigneeId, toInstant(now)));
  if (assigneeId !== null && assigneeId !== caller.id) {
    const { name, addressText } = task.customer;
    const body = [name, addressText].filter(Boolean).join(' · ');
    await notify(
      tx,
      [
        {
          userId: assigneeId,
          title: 'A location to capture',
          body,
          targetType: 'task',
          targetId: id,
        },
      ],
      now,
    );
  }
  return readTask(tx, id);
}
