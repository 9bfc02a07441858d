import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton, Notice, PagedList, Screen } from '../../../shared';
import { AlertCard } from '../components/AlertCard';
import { useAlerts } from '../hooks/useAlerts';

export function AlertsScreen(): ReactElement {
  const { list, unread, open, markAllRead, markingAll, turnOnNotifications } = useAlerts();
  return (
    <Screen
      scroll={false}
      actions={
        unread > 0 && (
          <ActionButton
            kind="plain"
            label="Mark all read"
            busy={markingAll}
            onPress={markAllRead}
            style={styles.markAll}
          />
        )
      }
    >
      <PagedList
        items={list.loading ? undefined : list.items}
        keyOf={alert => alert.id}
        renderItem={alert => <AlertCard alert={alert} onOpen={open} />}
        error={list.error ?? list.stale}
        onRefresh={list.refresh}
        onMore={list.hasMore ? list.loadMore : undefined}
        loadingMore={list.loadingMore}
        header={
          turnOnNotifications && (
            <Notice
              icon="bell-off-outline"
              message="Notifications are off, so new alerts show only here."
              action={{ label: 'Turn on notifications', onPress: turnOnNotifications }}
            />
          )
        }
        empty={{
          icon: 'bell-outline',
          title: 'No alerts',
          hint: 'New tickets, visits and changes to your duty will show here.',
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ markAll: { maxWidth: '50%' } });
