import { type ReactElement, memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ShownTicket } from '../../../services/records';
import {
  ActionButton,
  AppText,
  Avatar,
  Column,
  IconTile,
  Panel,
  Row,
  StatusChip,
} from '../../../shared';
import { space } from '../../../theme';
import { WaitingMark } from '../../sync';
import { ReassignSheet } from './ReassignSheet';

interface Props {
  ticket: ShownTicket;
  manages: boolean;
}

export const TicketSummary = memo(function Summary({ ticket, manages }: Props): ReactElement {
  const [assigning, setAssigning] = useState(false);
  const { assigneeName } = ticket;
  return (
    <Panel>
      <Row wrap>
        <StatusChip status={ticket.status} />
        <StatusChip status={ticket.priority} />
        {ticket.waiting && <WaitingMark />}
      </Row>
      <Column gap="xs">
        <AppText variant="title" selectable>
          {ticket.subject}
        </AppText>
        {ticket.description ? <AppText selectable>{ticket.description}</AppText> : null}
      </Column>
      <Row gap="md">
        {assigneeName ? (
          <Avatar name={assigneeName} size={34} />
        ) : (
          <IconTile round icon="account-question-outline" tone="neutral" size={34} />
        )}
        <Column grow style={styles.person}>
          <AppText variant="label">{assigneeName ?? 'Unassigned'}</AppText>
          <AppText variant="meta">{ticket.teamName}</AppText>
        </Column>
        {manages && ticket.status !== 'closed' && (
          <ActionButton
            kind="plain"
            label={assigneeName ? 'Reassign' : 'Assign'}
            onPress={() => setAssigning(true)}
            style={styles.assign}
          />
        )}
      </Row>
      {assigning && <ReassignSheet ticket={ticket} onClose={() => setAssigning(false)} />}
    </Panel>
  );
});

const styles = StyleSheet.create({ person: { gap: 0 }, assign: { marginRight: -space.md } });
