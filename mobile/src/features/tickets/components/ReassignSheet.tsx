import type { TicketDetail } from '@workforce/domain';
import type { ReactElement } from 'react';
import { ActionButton, ChoiceBox, ErrorNotice, Sheet } from '../../../shared';
import { useAssignmentChoices } from '../hooks/useAssignmentChoices';
import { useReassign } from '../hooks/useReassign';

interface Props {
  ticket: TicketDetail;
  onClose: () => void;
}

export function ReassignSheet({ ticket, onClose }: Props): ReactElement {
  const { people, teams } = useAssignmentChoices();
  const { assigneeId, teamId, change, save, busy, failure } = useReassign(ticket, onClose);
  return (
    <Sheet
      visible
      title={`Assign ticket #${ticket.number}`}
      onClose={onClose}
      footer={<ActionButton label="Save" busy={busy} onPress={save} />}
    >
      <ChoiceBox
        {...people}
        label="Assigned to"
        value={assigneeId}
        valueLabel={ticket.assigneeName ?? 'Unassigned'}
        onChange={value => change({ assigneeId: value })}
      />
      <ChoiceBox
        {...teams}
        label="Team"
        value={teamId}
        valueLabel={ticket.teamName}
        onChange={value => change({ teamId: value })}
      />
      <ErrorNotice error={failure} />
    </Sheet>
  );
}
