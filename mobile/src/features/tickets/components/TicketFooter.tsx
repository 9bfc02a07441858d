import type { Ticket } from '@workforce/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton, ErrorNotice, Row } from '../../../shared';
import { useNoteDraft } from '../hooks/useNoteDraft';
import { useTicketMoves } from '../hooks/useTicketMoves';
import { moveWords } from '../looks';
import { NoteSheet } from './NoteSheet';

export function TicketFooter({ ticket }: { ticket: Ticket }): ReactElement {
  const note = useNoteDraft(ticket);
  const { allowed, move, busy, failure } = useTicketMoves(ticket);
  const [next, other] = allowed;
  return (
    <>
      <ErrorNotice error={failure} />
      <Row wrap>
        <ActionButton
          kind="outline"
          style={next ? styles.side : styles.main}
          label={note.begun ? 'Finish note' : 'Add note'}
          onPress={() => note.setOpen(true)}
        />
        {other && (
          <ActionButton
            kind="outline"
            style={styles.side}
            label={moveWords(ticket.status, other)[0]}
            disabled={busy}
            onPress={() => move(other)}
          />
        )}
        {next && (
          <ActionButton
            style={styles.main}
            kind={ticket.status === 'resolved' && next !== 'closed' ? 'outline' : 'solid'}
            label={moveWords(ticket.status, next)[0]}
            disabled={busy}
            onPress={() => move(next)}
          />
        )}
      </Row>
      <NoteSheet note={note} />
    </>
  );
}

// Sized by their labels, so that three fit one line of the narrowest phone.
const styles = StyleSheet.create({ side: { flexGrow: 1 }, main: { flexGrow: 6 } });
