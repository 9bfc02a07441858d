import { type ReactElement, useState } from 'react';
import {
  CountTiles,
  type EmptyViewProps,
  IconAction,
  PagedList,
  Screen,
  SearchField,
  SegmentSwitch,
  useAppNavigation,
} from '../../../shared';
import { DataAgeLine } from '../../sync';
import { BoardCard } from '../components/BoardCard';
import { PersonSheet } from '../components/PersonSheet';
import { useTeamBoard } from '../hooks/useTeamBoard';

const SIDES = [
  { value: 'on', label: 'On duty' },
  { value: 'off', label: 'Off duty' },
] as const;

const EMPTY: Record<'on' | 'off' | 'search', EmptyViewProps> = {
  on: {
    icon: 'account-clock-outline',
    title: 'Nobody is on duty',
    hint: 'People appear here as they check in.',
  },
  off: { icon: 'account-check-outline', title: 'Everyone is on duty' },
  search: {
    icon: 'account-search-outline',
    title: 'Nobody by that name here',
    hint: 'Check the spelling, or look in the other list.',
  },
};

export function TeamBoardScreen(): ReactElement {
  const { show, setShow, search, setSearch, list, counts, isOwner } = useTeamBoard();
  const { navigate } = useAppNavigation();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const chosen = list.items.find(entry => entry.userId === chosenId);

  return (
    <Screen
      scroll={false}
      actions={
        <>
          <IconAction
            icon="tray-arrow-down"
            label="Export hours"
            onPress={() => navigate('HoursExport')}
          />
          {isOwner && (
            <IconAction
              icon="cog-outline"
              label="Duty settings"
              onPress={() => navigate('DutySettings')}
            />
          )}
        </>
      }
      top={
        <>
          <SearchField label="Search staff" value={search} onChange={setSearch} />
          <SegmentSwitch label="Staff to show" options={SIDES} value={show} onChange={setShow} />
        </>
      }
    >
      <PagedList
        items={list.loading ? undefined : list.items}
        keyOf={entry => entry.userId}
        renderItem={entry => <BoardCard entry={entry} onPress={() => setChosenId(entry.userId)} />}
        empty={EMPTY[search.trim() ? 'search' : show]}
        error={list.error}
        onRefresh={list.refresh}
        onMore={list.hasMore ? list.loadMore : undefined}
        loadingMore={list.loadingMore}
        header={
          <>
            <DataAgeLine of={list} />
            <CountTiles
              counts={[
                { label: 'On duty', value: counts?.onDuty, tone: 'success' },
                {
                  label: 'Silent now',
                  value: counts?.silent,
                  tone: counts?.silent ? 'warning' : 'neutral',
                },
                { label: 'Off duty', value: counts?.offDuty, tone: 'neutral' },
              ]}
            />
          </>
        }
      />
      {chosen && <PersonSheet entry={chosen} onClose={() => setChosenId(null)} />}
    </Screen>
  );
}
