import { useSystemNotifications } from '../../features/alerts';
import { usePrayerReminders } from '../../features/prayer';
import { useCustomerCopy } from '../../services/customers';

/** What runs with no screen of its own for as long as someone is signed in. */
export function AccountServices(): null {
  useSystemNotifications();
  usePrayerReminders();
  useCustomerCopy();
  return null;
}
