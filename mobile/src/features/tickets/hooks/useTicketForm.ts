import { newTicketSchema } from '@workforce/domain';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { useRaiseTicketMutation } from '../../../services/api/endpoints/tickets.api';
import { newId } from '../../../services/device/ids';
import { useTeams } from '../../../services/records';
import { useAccount } from '../../../services/session';
import { useAppNavigation, useFeedback, useLeaveGuard, useZodForm } from '../../../shared';
import { type Attempt, useAttempt } from '../../../shared/work';

const formSchema = newTicketSchema.extend({
  customerId: z.guid('Choose a customer'),
  teamId: z.guid('Choose a team'),
});
type Values = z.infer<typeof formSchema>;

interface TicketForm extends Pick<Attempt, 'busy' | 'failure'> {
  control: Control<Values, unknown, Values>;
  submit(): void;
}

export function useTicketForm(customerId: string = ''): TicketForm {
  const navigation = useAppNavigation();
  const { toast } = useFeedback();
  const { teamIds } = useAccount().user;
  const teams = useTeams().items;
  // One id for every try, so that a lost reply never raises the ticket twice.
  const [clientId] = useState(newId);
  const form = useZodForm(formSchema, {
    customerId,
    subject: '',
    description: '',
    priority: 'normal',
    teamId: teamIds[0] ?? (teams.length === 1 ? teams[0]?.id : ''),
    assigneeId: null,
  });
  const markSaved = useLeaveGuard(form.formState.isDirty);
  const [raise] = useRaiseTicketMutation();
  const { busy, failure, run } = useAttempt();

  async function save(values: Values): Promise<void> {
    const ticket = await raise({ ...values, clientId }).unwrap();
    markSaved();
    toast(`Ticket #${ticket.number} raised`);
    navigation.replace('TicketDetail', { ticketId: ticket.id });
  }

  return {
    control: form.control,
    busy,
    failure,
    submit: form.handleSubmit(values => run(() => save(values))),
  };
}
