import type { ReactElement } from 'react';
import { type ItemKind, mayDiscard, titleOf, typedTextOf } from '../../../services/outbox';
import { useAccount } from '../../../services/session';
import {
  ActionButton,
  AppText,
  IconAction,
  type IconName,
  RecordCard,
  Row,
  StatusChip,
  useOrgTime,
} from '../../../shared';
import { corner, space, themedStyles } from '../../../theme';
import type { EntryActions, QueueEntry } from '../hooks/useSyncQueue';
import { counted } from '../wording';
import { WaitingMark } from './WaitingMark';

const ICONS: Record<ItemKind, IconName> = {
  checkIn: 'login',
  ping: 'map-marker-path',
  checkOut: 'logout',
  ticketMove: 'ticket-outline',
  ticketNote: 'note-text-outline',
  visitStep: 'calendar-check-outline',
  visitTick: 'checkbox-marked-outline',
  collection: 'cash',
  capture: 'map-marker-plus-outline',
  skip: 'map-marker-off-outline',
};

interface Props {
  entry: QueueEntry;
  actions: EntryActions;
}

export function QueueEntryCard({ entry: { item, count }, actions }: Props): ReactElement {
  const styles = useStyles();
  const { dayAndTime } = useOrgTime();
  const { organisation } = useAccount();
  const { rejection } = item;
  const text = typedTextOf(item);
  const title = item.kind === 'ping' ? counted(count, 'position') : titleOf(item, organisation);
  return (
    <RecordCard
      icon={ICONS[item.kind]}
      tone={rejection ? 'danger' : 'neutral'}
      title={title}
      trailing={rejection ? <StatusChip status="rejected" /> : <WaitingMark />}
    >
      <AppText variant="meta">{`${item.subject} · ${dayAndTime(item.at)}`}</AppText>
      {rejection && (
        <AppText variant="label" tone="danger">
          {rejection.message}
        </AppText>
      )}
      {text && (
        <Row style={styles.quote}>
          <AppText selectable numberOfLines={rejection ? undefined : 3} style={styles.text}>
            {text}
          </AppText>
          {rejection && (
            <IconAction icon="content-copy" label="Copy text" onPress={() => actions.copy(text)} />
          )}
        </Row>
      )}
      {rejection && (
        <Row wrap style={styles.buttons}>
          <ActionButton grow kind="tinted" label="Retry" onPress={() => actions.retry(item)} />
          {mayDiscard(item) && (
            <ActionButton
              grow
              kind="outline"
              label="Discard"
              onPress={() => actions.discard(item)}
            />
          )}
        </Row>
      )}
    </RecordCard>
  );
}

const useStyles = themedStyles(palette => ({
  quote: { alignItems: 'flex-start', borderRadius: corner.sm, backgroundColor: palette.well },
  text: { flex: 1, padding: space.md },
  buttons: { marginTop: space.xs },
}));
