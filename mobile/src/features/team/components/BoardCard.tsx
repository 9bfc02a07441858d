import {
  type BoardEntry,
  type DutyMark,
  MARK_LABELS,
  distanceM,
  distanceText,
  endLabelOf,
  isOutside,
  isSilentNow,
  marksOf,
  workedMs,
} from '@workforce/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Avatar,
  Column,
  Icon,
  type IconName,
  Panel,
  Row,
  StatusChip,
  type TextTone,
  durationText,
  roleNames,
  useNow,
  useOrgTime,
} from '../../../shared';
import { coordinatesText } from '../../../shared/location';
import { type Tone, space } from '../../../theme';

const MARK_TONES: Record<DutyMark, Tone> = {
  offline: 'neutral',
  mocked: 'danger',
  silent: 'warning',
  late_excursion: 'warning',
  corrected: 'info',
  earlier_check_out: 'warning',
};

interface LineProps {
  icon: IconName;
  tone?: TextTone;
  children: string;
}

function Line({ icon, tone = 'muted', children }: LineProps): ReactElement {
  return (
    <Row gap="xs" style={styles.top}>
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant="meta" tone={tone} style={styles.words}>
        {children}
      </AppText>
    </Row>
  );
}

function whereabouts({ session, lastPosition: place }: BoardEntry): string {
  const fence = session?.geofence;
  if (!fence || !place) {
    return place ? coordinatesText(place) : '';
  }
  const beyondM = distanceM(fence, place) - fence.radiusM;
  if (isOutside(fence, place)) {
    return `${distanceText(beyondM)} outside the work area`;
  }
  return beyondM > 0 ? 'Possibly outside the work area' : 'Inside the work area';
}

interface Props {
  entry: BoardEntry;
  onPress: () => void;
}

export function BoardCard({ entry, onPress }: Props): ReactElement {
  const { name, role, active, session, lastPosition, visit } = entry;
  const now = useNow(30_000);
  const clock = useOrgTime();
  const marks = session ? marksOf(session, now) : [];
  const when = (at: string): string =>
    clock.dayKey(at) === clock.dayKey(now) ? clock.time(at) : clock.dayAndTime(at);
  const open = session?.status === 'open' ? session : null;
  const silent = open !== null && isSilentNow(open, now);

  return (
    <Panel onPress={onPress} style={styles.card}>
      <Avatar name={name} size={40} />
      <Column gap="xs" grow>
        <Row style={styles.top}>
          <AppText variant="strong" style={styles.words}>
            {name}
          </AppText>
          {open && (
            <AppText variant="label" tone="success" tabular>
              {durationText(workedMs(open, now))}
            </AppText>
          )}
        </Row>
        <AppText variant="meta">
          {open ? `${roleNames[role]} · since ${when(open.startAt)}` : roleNames[role]}
        </AppText>
        {lastPosition && (
          <>
            <Line
              icon={silent ? 'access-point-off' : 'access-point'}
              tone={silent ? 'warning' : 'muted'}
            >
              {`Last seen ${when(lastPosition.at)} · ${clock.ago(lastPosition.at).toLowerCase()}`}
            </Line>
            <Line icon="map-marker-outline">{`${silent ? 'Then: ' : ''}${whereabouts(entry)}`}</Line>
          </>
        )}
        {visit && (
          <Line icon={visit.status === 'on_site' ? 'wrench-outline' : 'motorbike'} tone="progress">
            {`${visit.status === 'on_site' ? 'On site at' : 'Travelling to'} ${visit.customerName}`}
          </Line>
        )}
        {!open && (
          <Line icon="history">
            {session?.endAt
              ? `${endLabelOf(session)} · ${clock.dayAndTime(session.endAt)}`
              : 'No duty recorded'}
          </Line>
        )}
        {(marks.length > 0 || !active) && (
          <Row wrap gap="xs" style={styles.chips}>
            {!active && <StatusChip label="Disabled" tone="neutral" />}
            {marks.map(mark => (
              <StatusChip key={mark} label={MARK_LABELS[mark]} tone={MARK_TONES[mark]} />
            ))}
          </Row>
        )}
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', padding: space.md },
  top: { alignItems: 'flex-start' },
  words: { flex: 1 },
  chips: { marginTop: space.xs },
});
