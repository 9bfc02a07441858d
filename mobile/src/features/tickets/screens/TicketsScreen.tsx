import { TICKET_STATUSES } from '@workforce/domain';
import { type ReactElement, memo, useState } from 'react';
import {
  ActionButton,
  ChoiceSheet,
  IconAction,
  PagedList,
  PillFilter,
  Screen,
  SegmentSwitch,
  statusLooks,
  useAppNavigation,
} from '../../../shared';
import { DataAgeLine, WaitingLine } from '../../sync';
import { TicketCard } from '../components/TicketCard';
import { type TicketList, type TicketView, useTicketList } from '../hooks/useTicketList';
import { priorityOptions } from '../looks';

const scopes = [
  { value: 'mine', label: 'Mine' },
  { value: 'team', label: 'Team' },
  { value: 'raised', label: 'Raised' },
] as const;

const statuses: { value: TicketView['status']; label: string }[] = [
  { value: 'active', label: 'To do' },
  ...TICKET_STATUSES.map(value => ({ value, label: statusLooks[value].label })),
  { value: 'all', label: 'All' },
];

const priorities = [{ value: undefined, label: 'Any priority' }, ...[...priorityOptions].reverse()];

const emptyHints: Record<TicketView['scope'], string> = {
  mine: 'You will get an alert when one is assigned to you.',
  team: "Your team's tickets appear here.",
  raised: 'Tickets that you raise appear here.',
};

const Filters = memo(function Choices({
  view,
  change,
}: Pick<TicketList, 'view' | 'change'>): ReactElement {
  return (
    <>
      <SegmentSwitch
        label="Whose tickets"
        options={scopes}
        value={view.scope}
        onChange={scope => change({ scope })}
      />
      <PillFilter
        label="Status"
        options={statuses}
        value={view.status}
        onChange={status => change({ status })}
      />
    </>
  );
});

export function TicketsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { view, change, paging, freshness } = useTicketList();
  const [choosing, setChoosing] = useState(false);
  const priority = view.priority && statusLooks[view.priority].label;
  const filtered = priority !== undefined || (view.status !== 'active' && view.status !== 'all');

  return (
    <Screen
      scroll={false}
      actions={
        <>
          <ActionButton
            kind={priority ? 'tinted' : 'plain'}
            icon="filter-variant"
            label={priority ?? 'Priority'}
            accessibilityLabel={`Priority: ${priority ?? 'any'}`}
            onPress={() => setChoosing(true)}
          />
          <IconAction
            icon="plus-circle"
            tone="accent"
            label="Raise a ticket"
            onPress={() => navigation.navigate('TicketNew')}
          />
        </>
      }
      top={
        <>
          <Filters view={view} change={change} />
          <WaitingLine />
          <DataAgeLine of={freshness} />
        </>
      }
    >
      <PagedList
        {...paging}
        key={JSON.stringify(view)}
        keyOf={ticket => ticket.id}
        renderItem={ticket => <TicketCard ticket={ticket} />}
        empty={{
          icon: 'ticket-outline',
          title: 'No tickets',
          hint: filtered ? 'None match these filters.' : emptyHints[view.scope],
          action: filtered
            ? {
                label: 'Clear filters',
                onPress: () => change({ status: 'active', priority: undefined }),
              }
            : undefined,
        }}
      />
      <ChoiceSheet<TicketView['priority']>
        visible={choosing}
        title="Priority"
        options={priorities}
        value={view.priority}
        onChoose={choice => change({ priority: choice.value })}
        onClose={() => setChoosing(false)}
      />
    </Screen>
  );
}
