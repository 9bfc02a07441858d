import type { ReactElement } from 'react';
import { useTicket, useVisit } from '../../../services/records';
import {
  ActionButton,
  ChoiceField,
  DateTimeField,
  ErrorNotice,
  Notice,
  Panel,
  Screen,
  TextField,
  useRouteParams,
} from '../../../shared';
import { CustomerField } from '../../../shared/customers';
import { AbsentJob, useStaffChoices } from '../../../shared/work';
import { type VisitOrigin, useVisitForm } from '../hooks/useVisitForm';

interface Props extends VisitOrigin {
  ticketNumber?: number | null;
}

function VisitForm({ ticketNumber, ...origin }: Props): ReactElement {
  const { control, submit, busy, failure } = useVisitForm(origin);
  const staff = useStaffChoices();
  const { visit } = origin;
  return (
    <Screen
      title={visit && 'Edit visit'}
      footer={
        <>
          <ErrorNotice error={failure} />
          <ActionButton label={visit ? 'Save' : 'Schedule visit'} busy={busy} onPress={submit} />
        </>
      }
    >
      {ticketNumber ? (
        <Notice icon="ticket-outline" message={`For ticket #${ticketNumber}`} />
      ) : null}
      {visit && visit.status !== 'scheduled' && (
        <Notice
          tone="warning"
          message={`${visit.technicianName} has already set out. Choosing another technician or customer starts the visit over.`}
        />
      )}
      <Panel>
        <CustomerField control={control} name="customerId" />
        <ChoiceField
          {...staff}
          control={control}
          name="technicianId"
          label="Technician"
          valueLabel={visit?.technicianName}
        />
        <DateTimeField control={control} name="scheduledAt" label="When" />
        <TextField
          multiline
          numberOfLines={6}
          control={control}
          name="steps"
          label="Checklist"
          hint="One step on each line. Optional."
        />
      </Panel>
    </Screen>
  );
}

export function VisitEditScreen(): ReactElement {
  const { visitId, ticketId, customerId } = useRouteParams<'VisitEdit'>();
  const visit = useVisit(visitId ?? null);
  const ticket = useTicket(ticketId ?? null);
  if (visitId && !visit.data) return <AbsentJob noun="visit" of={visit} />;
  if (ticketId && !ticket.data) return <AbsentJob noun="ticket" of={ticket} />;
  return (
    <VisitForm
      key={[visitId, ticketId, customerId].join()}
      visit={visit.data}
      ticketId={ticketId}
      ticketNumber={visit.data?.ticketNumber ?? ticket.data?.number}
      customerId={customerId ?? ticket.data?.customerId}
      technicianId={ticket.data?.assigneeId}
    />
  );
}
