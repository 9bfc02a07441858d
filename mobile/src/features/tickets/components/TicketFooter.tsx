import type { Ticket } from '@workforce/domain';
import type { ReactElement } from 'react';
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
          grow={!other}
          label={note.begun ? 'Finish note' : 'Add note'}
          onPress={() => note.setOpen(true)}
        />
        {other && (
          <ActionButton
            kind="outline"
            label={moveWords(ticket.status, other)[0]}
            disabled={busy}
            onPress={() => move(other)}
          />
        )}
        {next && (
          <ActionButton
            grow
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
