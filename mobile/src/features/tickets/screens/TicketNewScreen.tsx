import type { ReactElement } from 'react';
import {
  ActionButton,
  ChoiceField,
  ErrorNotice,
  Panel,
  PillField,
  Screen,
  TextField,
  useRouteParams,
} from '../../../shared';
import { CustomerField } from '../../../shared/customers';
import { useAssignmentChoices } from '../hooks/useAssignmentChoices';
import { useTicketForm } from '../hooks/useTicketForm';
import { priorityOptions } from '../looks';

export function TicketNewScreen(): ReactElement {
  const { customerId } = useRouteParams<'TicketNew'>();
  const { control, submit, busy, failure } = useTicketForm(customerId);
  const { people, teams } = useAssignmentChoices();
  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={failure} />
          <ActionButton label="Raise ticket" busy={busy} onPress={submit} />
        </>
      }
    >
      <Panel>
        <CustomerField control={control} name="customerId" />
        <TextField
          control={control}
          name="subject"
          label="Subject"
          placeholder="The problem in a few words"
        />
        <TextField
          multiline
          control={control}
          name="description"
          label="Description"
          hint="Optional"
        />
        <PillField control={control} name="priority" label="Priority" options={priorityOptions} />
        <ChoiceField {...teams} control={control} name="teamId" label="Team" />
        <ChoiceField
          {...people}
          control={control}
          name="assigneeId"
          label="Assigned to"
          valueLabel="Unassigned"
        />
      </Panel>
    </Screen>
  );
}
