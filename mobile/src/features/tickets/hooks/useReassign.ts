import type { Ticket } from '@workforce/domain';
import { useState } from 'react';
import { useAssignTicketMutation } from '../../../services/api/endpoints/tickets.api';
import { newId } from '../../../services/device/ids';
import { type Attempt, useAttempt } from '../../../shared/work';

type Assignment = Pick<Ticket, 'assigneeId' | 'teamId'>;

interface Reassign extends Assignment, Pick<Attempt, 'busy' | 'failure'> {
  change(changes: Partial<Assignment>): void;
  save(): void;
}

export function useReassign({ id, assigneeId, teamId }: Ticket, onSaved: () => void): Reassign {
  const [chosen, setChosen] = useState<Assignment>({ assigneeId, teamId });
  const [assign] = useAssignTicketMutation();
  const { busy, failure, run } = useAttempt();
  return {
    ...chosen,
    busy,
    failure,
    change: changes => setChosen({ ...chosen, ...changes }),
    save: () =>
      run(() =>
        assign({ id, clientId: newId(), ...chosen })
          .unwrap()
          .then(onSaved),
      ),
  };
}
