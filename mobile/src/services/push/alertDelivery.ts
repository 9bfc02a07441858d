import type { Account, StaffNotification } from '@workforce/domain';
import { z } from 'zod';
import { notifications } from '../device/notifications';
import { whileSignedIn } from '../session';
import { accountStorage, bestEffort } from '../storage';
import { createPollingChannel } from './pollingChannel';

export const pushChannel = createPollingChannel();

const TRAY = 'push/tray';
/** Android keeps no more of one app's notifications than this. */
const TRAY_SIZE = 50;

async function idsInTray(account: Account): Promise<string[]> {
  return (await accountStorage(account, 'kept').get(TRAY, z.array(z.string()))) ?? [];
}

async function putInTray(account: Account, alert: StaffNotification): Promise<void> {
  const { id, userId, title, body, targetType, targetId } = alert;
  const data = { alertId: id, userId, targetType, ...(targetId && { targetId }) };
  await notifications.show({ id, channel: 'alerts', title, body, data });
  const ids = [...(await idsInTray(account)), id].slice(-TRAY_SIZE);
  await bestEffort(accountStorage(account, 'kept').set(TRAY, ids));
}

/** Shows each signed-in account's new alerts as system notifications, and takes them down after. */
export function startAlertDelivery(): () => void {
  return whileSignedIn(account => {
    let showing: Promise<void> = Promise.resolve();
    const stopListening = pushChannel.onMessage(alert => {
      showing = putInTray(account, alert).catch(console.warn);
      return showing;
    });
    pushChannel.register(account);

    return () => {
      stopListening();
      pushChannel.unregister();
      showing
        .then(() => idsInTray(account))
        .then(notifications.cancel)
        .catch(console.warn);
    };
  });
}
