import { isManager, type Account } from '@workforce/domain';
import { useHomeCounts, useUnreadAlerts } from '../../../services/records';
import { useAccount } from '../../../services/session';
import { useAppNavigation, useOpenTab, type Count, type IconName } from '../../../shared';
import type { Tone } from '../../../theme';

export interface Shortcut {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

interface Home {
  account: Account;
  summary: ReturnType<typeof useHomeCounts>;
  counts: Count[];
  unread: number;
  shortcuts: Shortcut[];
  openAlerts: () => void;
  refresh: () => Promise<unknown>;
}

export function useHome(): Home {
  const account = useAccount();
  const summary = useHomeCounts();
  const unread = useUnreadAlerts();
  const { navigate } = useAppNavigation();
  const openTab = useOpenTab();
  const manages = isManager(account.user.role);

  const everyone: Shortcut[] = [
    {
      label: 'Collect payment',
      icon: 'cash-plus',
      tone: 'success',
      onPress: () => navigate('CollectPayment'),
    },
    {
      label: 'Raise a ticket',
      icon: 'ticket-outline',
      tone: 'accent',
      onPress: () => navigate('TicketNew'),
    },
  ];
  const byRole: Shortcut[] = manages
    ? [
        {
          label: 'Team board',
          icon: 'account-group-outline',
          tone: 'info',
          onPress: () => navigate('TeamBoard'),
        },
        {
          label: 'Schedule a visit',
          icon: 'calendar-plus',
          tone: 'progress',
          onPress: () => navigate('VisitEdit'),
        },
      ]
    : [
        { label: 'Wi-Fi scan', icon: 'wifi', tone: 'info', onPress: () => navigate('WifiScan') },
        {
          label: 'My collections',
          icon: 'receipt-text-outline',
          tone: 'progress',
          onPress: () => navigate('Collections'),
        },
      ];

  return {
    account,
    summary,
    unread,
    counts: [
      {
        // A manager's tabs open on the whole team, while these count their own.
        label: manages ? 'My open tickets' : 'Open tickets',
        value: summary.data?.openTickets,
        onPress: () => openTab('Tickets'),
      },
      {
        label: manages ? 'My visits today' : 'Visits today',
        value: summary.data?.visitsToday,
        onPress: () => openTab('Visits'),
      },
      {
        label: 'Missing locations',
        value: summary.data?.pendingTasks,
        onPress: () => navigate('Locations'),
      },
    ],
    shortcuts: [...everyone, ...byRole],
    openAlerts: () => navigate('Alerts'),
    refresh: summary.refresh,
  };
}
