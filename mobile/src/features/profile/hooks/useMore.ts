import { CommonActions } from '@react-navigation/native';
import { hasRank, type Account } from '@workforce/domain';
import { useOutboxSummary } from '../../../services/outbox';
import { useUnreadAlerts } from '../../../services/records';
import { useAccount } from '../../../services/session';
import { useAppNavigation } from '../../../shared';
import { menu, type MenuGroup, type PlainRoute } from '../menu';

interface More {
  account: Account;
  groups: MenuGroup[];
  badges: Partial<Record<PlainRoute, number>>;
  open: (route: PlainRoute) => void;
}

export function useMore(): More {
  const account = useAccount();
  const navigation = useAppNavigation();
  const unread = useUnreadAlerts();
  const { waiting, rejected } = useOutboxSummary();
  return {
    account,
    groups: menu
      .map(group => ({
        ...group,
        entries: group.entries.filter(({ rank = 'staff' }) => hasRank(account.user.role, rank)),
      }))
      .filter(({ entries }) => entries.length > 0),
    badges: { Alerts: unread, SyncQueue: waiting + rejected },
    open: route => navigation.dispatch(CommonActions.navigate(route)),
  };
}
