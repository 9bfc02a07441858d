import { useState, type ReactElement } from 'react';
import {
  ActionButton,
  type EmptyViewProps,
  IconAction,
  PagedList,
  PillFilter,
  Screen,
} from '../../../shared';
import { CustomerSheet } from '../../../shared/customers';
import { DataAgeLine, WaitingLine } from '../../sync';
import { TaskCard } from '../components/TaskCard';
import { type TaskView, useLocations } from '../hooks/useLocations';

const VIEWS: { value: TaskView; label: string }[] = [
  { value: 'pending', label: 'Pending' },
  { value: 'mine', label: 'Mine' },
  { value: 'skipped', label: 'Skipped' },
  { value: 'captured', label: 'Captured' },
];

const EMPTY_TITLES: Record<TaskView, string> = {
  pending: 'All customers have locations',
  mine: 'None is assigned to you',
  skipped: 'None is skipped',
  captured: 'None is captured yet',
};

export function LocationsScreen(): ReactElement {
  const { view, setView, customer, setCustomerId, list, hasSkipped } = useLocations();
  const [finding, setFinding] = useState(false);

  function whenEmpty(): EmptyViewProps {
    const icon = 'map-marker-check-outline';
    if (customer) {
      const hint =
        customer.lat === null
          ? 'It may be under another filter, or assigned to someone else.'
          : 'This customer already has a location.';
      return { icon: 'magnify', title: 'No task here for this customer', hint };
    }
    if (view === 'pending' && hasSkipped) {
      const action = { label: 'Show skipped', onPress: () => setView('skipped') };
      return { icon, title: 'Only skipped customers are left', action };
    }
    return { icon, title: EMPTY_TITLES[view] };
  }

  return (
    <Screen
      scroll={false}
      actions={
        <IconAction icon="magnify" label="Find a customer" onPress={() => setFinding(true)} />
      }
      top={
        <>
          <PillFilter label="Show" options={VIEWS} value={view} onChange={setView} />
          {customer && (
            <ActionButton
              kind="tinted"
              icon="close"
              label={customer.name}
              accessibilityLabel={`Stop showing only ${customer.name}`}
              onPress={() => setCustomerId(undefined)}
            />
          )}
          <WaitingLine />
          <DataAgeLine of={list} />
        </>
      }
    >
      <PagedList
        items={list.loading ? undefined : list.items}
        error={list.error}
        onRefresh={list.refresh}
        onMore={list.hasMore ? list.loadMore : undefined}
        loadingMore={list.loadingMore}
        keyOf={task => task.id}
        renderItem={task => <TaskCard task={task} />}
        empty={whenEmpty()}
      />
      {finding && (
        <CustomerSheet
          title="Find a customer"
          onChoose={setCustomerId}
          onClose={() => setFinding(false)}
        />
      )}
    </Screen>
  );
}
