import type { StaffNotification } from '@workforce/domain';
import { z } from 'zod';
import { keyValue } from '../device/keyValue';
import { notifications } from '../device/notifications';
import { whileSignedIn } from '../session';
import { accountKey, bestEffort, parseStored } from '../storage';
import { createPollingChannel } from './pollingChannel';

export const pushChannel = createPollingChannel();

/** One for the phone: whoever signs in at the biometric lock follows no sign-out. */
const TRAY = 'push.tray';
/** Android keeps no more of one app's notifications than this. */
const TRAY_SIZE = 50;

const traySchema = z.object({ owner: z.string(), ids: z.array(z.string()) });

async function readTray(): Promise<z.infer<typeof traySchema> | null> {
  return parseStored(await keyValue.get(TRAY), traySchema);
}

async function putInTray(owner: string, alert: StaffNotification): Promise<void> {
  const { id, userId, title, body, targetType, targetId } = alert;
  const data = { alertId: id, userId, targetType, ...(targetId && { targetId }) };
  await notifications.show({ id, channel: 'alerts', title, body, data });
  const ids = [...((await readTray())?.ids ?? []), id].slice(-TRAY_SIZE);
  await bestEffort(keyValue.set(TRAY, JSON.stringify({ owner, ids })));
}

async function emptyTray(unlessOwnedBy?: string): Promise<void> {
  const tray = await readTray();
  if (tray && tray.owner !== unlessOwnedBy) {
    await notifications.cancel(tray.ids);
  }
}

/** Shows each signed-in account's new alerts as system notifications, and takes them down after. */
export function startAlertDelivery(): () => void {
  let steps: Promise<void> = Promise.resolve();
  const inTurn = (step: () => Promise<void>): Promise<void> =>
    (steps = steps.then(step).catch(console.warn));

  return whileSignedIn(account => {
    const owner = accountKey(account);
    inTurn(() => emptyTray(owner));
    const stopListening = pushChannel.onMessage(alert => inTurn(() => putInTray(owner, alert)));
    pushChannel.register(account);

    return () => {
      stopListening();
      pushChannel.unregister();
      inTurn(() => emptyTray());
    };
  });
}
