import type { ReactElement } from 'react';
import {
  AppText,
  Column,
  CountTiles,
  IconAction,
  PagedList,
  Row,
  RowGroup,
  Screen,
  Section,
  SegmentSwitch,
  durationText,
  useOrgTime,
  useRouteParams,
} from '../../../shared';
import { DataAgeLine } from '../../sync';
import { SessionRow } from '../components/SessionRow';
import { useDutyHistory } from '../hooks/useDutyHistory';

const UNITS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

export function DutyHistoryScreen(): ReactElement {
  const { userId, name } = useRouteParams<'DutyHistory'>();
  const clock = useOrgTime();
  const history = useDutyHistory(userId);
  const { sessions, days, totalMs, unit, showLater } = history;

  return (
    <Screen
      title={name && `Duty history: ${name}`}
      scroll={false}
      top={
        <>
          <SegmentSwitch label="Period" options={UNITS} value={unit} onChange={history.setUnit} />
          <Row>
            <IconAction
              icon="chevron-left"
              label={`Previous ${unit}`}
              onPress={history.showEarlier}
            />
            <Column grow>
              <AppText variant="strong" centred aria-live="polite">
                {history.periodName}
              </AppText>
            </Column>
            <IconAction
              icon="chevron-right"
              label={`Next ${unit}`}
              disabled={!showLater}
              onPress={() => showLater?.()}
            />
          </Row>
        </>
      }
    >
      <PagedList
        items={sessions.loading ? undefined : days}
        keyOf={({ day }) => day}
        error={sessions.error}
        onRefresh={sessions.refresh}
        loadingMore={sessions.loadingMore}
        empty={{
          icon: 'calendar-blank-outline',
          title: `No duty in this ${unit}`,
          hint: 'Use the arrows above to see another.',
        }}
        header={
          <>
            <DataAgeLine of={sessions} />
            {days.length > 0 && (
              <CountTiles
                counts={[
                  {
                    label: 'Total on duty',
                    value: totalMs === undefined ? undefined : durationText(totalMs),
                  },
                  {
                    label: days.length === 1 ? 'Day worked' : 'Days worked',
                    value: totalMs === undefined ? undefined : days.length,
                  },
                ]}
              />
            )}
          </>
        }
        renderItem={day => (
          <Section
            title={clock.day(day.day)}
            action={
              <AppText variant="strong" tabular>
                {durationText(day.totalMs)}
              </AppText>
            }
          >
            <RowGroup>
              {day.sessions.map(session => (
                <SessionRow key={session.id} session={session} now={history.now} />
              ))}
            </RowGroup>
          </Section>
        )}
      />
    </Screen>
  );
}
