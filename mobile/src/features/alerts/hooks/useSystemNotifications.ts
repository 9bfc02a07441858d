import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { notifications } from '../../../services/device/notifications';
import { permissions } from '../../../services/device/permissions';
import { useAccount } from '../../../services/session';
import { useAppNavigation } from '../../../shared';
import { useOpenAlert } from './useOpenAlert';

/** Asks to show notifications, and opens what a tapped one is about. */
export function useSystemNotifications(): void {
  const { user } = useAccount();
  const navigation = useAppNavigation();
  const openAlert = useOpenAlert();

  const follow = useEffectEvent((data: Record<string, string>) => {
    const { kind, alertId, userId = user.id, targetType, targetId } = data;
    if (kind === 'prayer') navigation.navigate('Prayer');
    else if (targetType && userId === user.id)
      openAlert({ unreadId: alertId, targetType, targetId });
  });

  useEffect(() => {
    // Browsers want a tap first, so there the Alerts screen offers it.
    if (Platform.OS !== 'web') permissions.request('notifications').catch(console.warn);
    return notifications.onTap(data => follow(data));
  }, []);
}
