import {
  type Checklist,
  type Visit,
  type VisitChanges,
  checklistSchema,
  instantSchema,
} from '@workforce/domain';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import {
  useChangeVisitMutation,
  useScheduleVisitMutation,
} from '../../../services/api/endpoints/visits.api';
import { newId } from '../../../services/device/ids';
import { useAccount } from '../../../services/session';
import {
  useAppNavigation,
  useFeedback,
  useLeaveGuard,
  useOrgTime,
  useZodForm,
} from '../../../shared';
import { type Attempt, useAttempt } from '../../../shared/work';

const stepsOf = (lines: string): Checklist =>
  lines.split('\n').flatMap(line => (line.trim() ? [{ label: line.trim(), done: false }] : []));

const formSchema = z.object({
  customerId: z.guid('Choose a customer'),
  technicianId: z.guid('Choose who will go'),
  scheduledAt: z.string().min(1, 'Choose a date and a time').pipe(instantSchema),
  steps: z.string().superRefine((lines, context) => {
    const problem = checklistSchema.safeParse(stepsOf(lines)).error?.issues[0];
    if (problem) context.addIssue(problem.message);
  }),
});
type Values = z.infer<typeof formSchema>;

export interface VisitOrigin {
  /** The visit to change; without one, a new visit is scheduled. */
  visit?: Visit;
  customerId?: string;
  technicianId?: string | null;
  ticketId?: string;
}

interface VisitForm extends Pick<Attempt, 'busy' | 'failure'> {
  control: Control<Values, unknown, Values>;
  submit(): void;
}

/** Only what was edited, so that ticks which the technician made meanwhile are not undone. */
function changesOf(values: Values, opened: Values, visit: Visit): VisitChanges {
  const edited = (name: keyof Values): string | undefined =>
    values[name] === opened[name] ? undefined : values[name];
  const isDone = (label: string): boolean =>
    visit.checklist.some(step => step.done && step.label === label);
  return {
    customerId: edited('customerId'),
    technicianId: edited('technicianId'),
    scheduledAt: edited('scheduledAt'),
    checklist:
      values.steps === opened.steps
        ? undefined
        : stepsOf(values.steps).map(({ label }) => ({ label, done: isDone(label) })),
  };
}

export function useVisitForm({ visit, ticketId, ...preset }: VisitOrigin): VisitForm {
  const { organisation } = useAccount();
  const navigation = useAppNavigation();
  const { toast } = useFeedback();
  const { at } = useOrgTime();
  const [clientId] = useState(newId);
  const [opened] = useState<Values>(() => ({
    customerId: visit?.customerId ?? preset.customerId ?? '',
    technicianId: visit?.technicianId ?? preset.technicianId ?? '',
    scheduledAt: visit?.scheduledAt ?? at(Date.now()).add(1, 'hour').startOf('hour').toISOString(),
    steps: (visit?.checklist.map(step => step.label) ?? organisation.visitChecklist).join('\n'),
  }));
  const form = useZodForm(formSchema, opened);
  const markSaved = useLeaveGuard(form.formState.isDirty);
  const [schedule] = useScheduleVisitMutation();
  const [change] = useChangeVisitMutation();
  const { busy, failure, run } = useAttempt();

  async function save(values: Values): Promise<void> {
    const { steps, ...fields } = values;
    const saving = visit
      ? change({ id: visit.id, ...changesOf(values, opened, visit) })
      : schedule({ ...fields, clientId, ticketId, checklist: stepsOf(steps) });
    const { id } = await saving.unwrap();
    markSaved();
    toast(visit ? 'Visit saved' : 'Visit scheduled');
    if (visit) navigation.popTo('VisitDetail', { visitId: id });
    else navigation.replace('VisitDetail', { visitId: id });
  }

  return {
    control: form.control,
    busy,
    failure,
    submit: form.handleSubmit(values => run(() => save(values))),
  };
}
