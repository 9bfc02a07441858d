import type { StaffNotification } from '@workforce/domain';
import { useListed, type Listed } from '../../../services/api';
import {
  useAlertsInfiniteQuery,
  useMarkAllAlertsReadMutation,
} from '../../../services/api/endpoints/notifications.api';
import { notifications } from '../../../services/device/notifications';
import { useUnreadAlerts } from '../../../services/records';
import { messageOf, useFeedback } from '../../../shared';
import { useNotificationPermission } from './useNotificationPermission';
import { useOpenAlert } from './useOpenAlert';

interface Alerts {
  list: Listed<StaffNotification>;
  unread: number;
  open: (alert: StaffNotification) => void;
  markAllRead: () => void;
  markingAll: boolean;
  turnOnNotifications: (() => unknown) | null;
}

export function useAlerts(): Alerts {
  const list = useListed(useAlertsInfiniteQuery({}, { refetchOnMountOrArgChange: true }));
  const unread = useUnreadAlerts();
  const openAlert = useOpenAlert();
  const turnOnNotifications = useNotificationPermission();
  const [markAll, { isLoading: markingAll }] = useMarkAllAlertsReadMutation();
  const { toast } = useFeedback();

  return {
    list,
    unread,
    markingAll,
    turnOnNotifications,
    open: ({ id, readAt, targetType, targetId }) =>
      openAlert({ unreadId: readAt ? undefined : id, targetType, targetId }),
    markAllRead: async () => {
      const { error } = await markAll();
      if (error) toast(messageOf(error));
      else await notifications.cancel(list.items.map(({ id }) => id));
    },
  };
}
