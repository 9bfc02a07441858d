import { useCallback } from 'react';
import { useMarkAlertReadMutation } from '../../../services/api/endpoints/notifications.api';
import { notifications } from '../../../services/device/notifications';
import { useAppNavigation, type AppNavigation } from '../../../shared';

export interface AlertLink {
  /** Set while the alert is unread. */
  unreadId?: string;
  targetType?: string;
  targetId?: string | null;
}

const openers: Record<string, (navigation: AppNavigation, id: string) => void> = {
  ticket: (navigation, ticketId) => navigation.push('TicketDetail', { ticketId }),
  visit: (navigation, visitId) => navigation.push('VisitDetail', { visitId }),
  receipt: (navigation, collectionId) => navigation.push('Receipt', { collectionId }),
  duty: (navigation, sessionId) => navigation.push('DutySession', { sessionId }),
  task: (navigation, taskId) => navigation.push('LocationDetail', { taskId }),
};

/** Marks an alert read and opens its record. An alert about no one record opens the list. */
export function useOpenAlert(): (link: AlertLink) => void {
  const navigation = useAppNavigation();
  const [markRead] = useMarkAlertReadMutation();
  return useCallback(
    ({ unreadId, targetType = 'general', targetId }) => {
      if (unreadId) {
        markRead(unreadId);
        notifications.cancel([unreadId]).catch(console.warn);
      }
      const open = openers[targetType];
      if (open && targetId) open(navigation, targetId);
      else navigation.navigate(targetType === 'task' ? 'Locations' : 'Alerts');
    },
    [navigation, markRead],
  );
}
