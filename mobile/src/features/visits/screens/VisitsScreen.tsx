import type { Visit } from '@workforce/domain';
import type { ReactElement } from 'react';
import {
  ActionButton,
  AppText,
  Column,
  IconAction,
  PagedList,
  PillFilter,
  Screen,
  SegmentSwitch,
  useAppNavigation,
  useOrgTime,
} from '../../../shared';
import { DataAgeLine, WaitingLine } from '../../sync';
import { VisitCard } from '../components/VisitCard';
import { VisitsMap } from '../components/VisitsMap';
import { useVisitList } from '../hooks/useVisitList';

const periods = [
  { value: 'today', label: 'Today' },
  { value: 'upcoming', label: 'Upcoming' },
] as const;

const scopes = [
  { value: 'team', label: 'Team' },
  { value: 'mine', label: 'Mine' },
] as const;

export function VisitsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { day } = useOrgTime();
  const { manages, view, change, paging, freshness } = useVisitList();
  const schedule = {
    label: 'Schedule a visit',
    onPress: (): void => navigation.navigate('VisitEdit'),
  };

  function row(visit: Visit, index: number): ReactElement {
    const previous = paging.items?.[index - 1];
    const heading = day(visit.scheduledAt);
    return (
      <Column gap="sm">
        {(!previous || day(previous.scheduledAt) !== heading) && (
          <AppText variant="label" tone="muted" role="heading" aria-level={2}>
            {heading}
          </AppText>
        )}
        <VisitCard visit={visit} underDay />
      </Column>
    );
  }

  return (
    <Screen
      scroll={false}
      actions={
        <>
          <ActionButton
            kind="plain"
            icon={view.onMap ? 'format-list-bulleted' : 'map-outline'}
            label={view.onMap ? 'List' : 'Map'}
            onPress={() => change({ onMap: !view.onMap })}
          />
          {manages && <IconAction icon="plus-circle" tone="accent" {...schedule} />}
        </>
      }
      top={
        <>
          <SegmentSwitch
            label="Period"
            options={periods}
            value={view.when}
            onChange={when => change({ when })}
          />
          {manages && (
            <PillFilter
              label="Whose visits"
              options={scopes}
              value={view.scope}
              onChange={scope => change({ scope })}
            />
          )}
          <WaitingLine />
          <DataAgeLine of={freshness} />
        </>
      }
    >
      <PagedList
        {...paging}
        key={JSON.stringify(view)}
        keyOf={visit => visit.id}
        renderItem={row}
        header={view.onMap && paging.items?.length ? <VisitsMap visits={paging.items} /> : null}
        empty={{
          icon: 'calendar-check-outline',
          title: view.when === 'today' ? 'No visits today' : 'No upcoming visits',
          hint: manages ? undefined : 'You will get an alert when one is scheduled for you.',
          action: manages ? { ...schedule, label: 'Schedule one' } : undefined,
        }}
      />
    </Screen>
  );
}
