import {
  MARK_LABELS,
  explainSession,
  marksOf,
  workedMs,
  type DutySession,
} from '@workforce/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Shown } from '../../../services/records';
import { dutyNow } from '../../../services/tracking';
import {
  AppText,
  Column,
  IconTile,
  Panel,
  Row,
  Section,
  StatusChip,
  TimelineEntry,
  durationText,
  useNow,
  useOrgTime,
} from '../../../shared';
import { WaitingMark } from '../../sync';
import { sessionEvents } from './sessionEvents';
import { sessionLook, spanText } from './sessionLook';

interface Props {
  session: Shown<DutySession>;
}

export function SessionSummary({ session }: Props): ReactElement {
  const clock = useOrgTime();
  const now = dutyNow(session, useNow(30_000));
  const { label, icon, tone } = sessionLook(session);
  return (
    <Panel>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size={44} />
        <Column gap="xs" grow>
          <AppText variant="figure">{durationText(workedMs(session, now))}</AppText>
          <AppText variant="meta">
            {`${clock.day(session.day)} · ${spanText(session.startAt, session.endAt, clock)}`}
          </AppText>
        </Column>
      </Row>
      <AppText>{explainSession(session, clock.zone)}</AppText>
      <Row wrap>
        <StatusChip label={label} tone={tone} />
        {session.waiting ? (
          <WaitingMark />
        ) : (
          marksOf(session, now).map(mark => (
            <StatusChip key={mark} label={MARK_LABELS[mark]} tone="neutral" icon="flag-outline" />
          ))
        )}
      </Row>
    </Panel>
  );
}

export function SessionTimeline({ session }: Props): ReactElement {
  const events = sessionEvents(session, useOrgTime(), dutyNow(session, useNow(30_000)));
  return (
    <Section title="What happened">
      <Panel>
        <View>
          {events.map(({ at, lines, ...look }, index) => (
            <TimelineEntry key={`${at}/${look.title}`} {...look} last={index === events.length - 1}>
              {lines.map(line => (
                <AppText key={line} variant="meta" tone="ink">
                  {line}
                </AppText>
              ))}
            </TimelineEntry>
          ))}
        </View>
      </Panel>
    </Section>
  );
}
