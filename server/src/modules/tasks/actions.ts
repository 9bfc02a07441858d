import {
  type ActionFields,
  type CaptureInput,
  type LocationTask,
  type SkipInput,
  type TaskCapture,
  type TaskSkip,
  assignTask,
  captureTask,
  isManager,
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
import { changeTask, lockTask, placeCustomer, readActedTask, readTask } from './queries';

export function visible(task: LocationTask, caller: Caller): LocationTask {
  if (!maySeeTask(task, caller)) {
    throw refuse.notFound('Task');
  }
  return task;
}

interface TaskCall<Body> {
  tx: Tx;
  caller: Caller;
  params: { id: string };
  body: Body;
  now: number;
}

/** Acts once per clientId. A repeat is answered whoever has the task by now: its reply was lost. */
async function once(
  kind: string,
  { tx, caller, params: { id }, body, now }: TaskCall<ActionFields>,
  act: (task: LocationTask, at: string) => Promise<TaskCapture | TaskSkip>,
): Promise<LocationTask> {
  if (!(await isRepeat(tx, { clientId: body.clientId, userId: caller.id, kind, targetId: id }))) {
    const task = visible(await lockTask(tx, id), caller);
    const { at, ...arrival } = resolveActionTime(body, now);
    await changeTask(tx, id, { ...(await act(task, at)), ...arrival });
  }
  return readActedTask(tx, id);
}

export function capture(call: TaskCall<CaptureInput>): Promise<LocationTask> {
  const { tx, caller, body, now } = call;
  return once('task.capture', call, async (task, at) => {
    const changes = captureTask(task, body, caller, at);
    await placeCustomer(tx, task.customerId, body, now);
    return changes;
  });
}

export function skip(call: TaskCall<SkipInput>): Promise<LocationTask> {
  return once('task.skip', call, async (task, at) => skipTask(task, call.body, call.caller, at));
}

export async function assign(
  tx: Tx,
  caller: Caller,
  id: string,
  assigneeId: string | null,
  now: number,
): Promise<LocationTask> {
  const task = visible(await lockTask(tx, id), caller);
  if (!isManager(caller.role)) {
    throw refuse.forbidden('Only a manager can assign a task');
  }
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
