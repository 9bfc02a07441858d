import { MAX_CHECKLIST_ITEMS, checklistLabelSchema } from '@workforce/domain';
import { type UseFieldArrayReturn, useFieldArray } from 'react-hook-form';
import { z } from 'zod';
import { useSaveVisitChecklistMutation } from '../../../services/api/endpoints/office.api';
import { refreshAccount, useAccount } from '../../../services/session';
import { useAppNavigation, useFeedback, useLeaveGuard, useZodForm } from '../../../shared';
import { type Submission, useSubmission } from './useSubmission';

const formSchema = z.object({ steps: z.array(z.object({ label: checklistLabelSchema })) });
type Values = z.infer<typeof formSchema>;

interface ChecklistForm extends Submission<Values> {
  steps: UseFieldArrayReturn<Values, 'steps'>;
  isFull: boolean;
}

export function useChecklistForm(): ChecklistForm {
  const { visitChecklist } = useAccount().organisation;
  const form = useZodForm(formSchema, { steps: visitChecklist.map(label => ({ label })) });
  const steps = useFieldArray({ control: form.control, name: 'steps' });
  const [saveChecklist] = useSaveVisitChecklistMutation();
  const markSaved = useLeaveGuard(form.formState.isDirty);
  const navigation = useAppNavigation();
  const { toast } = useFeedback();

  const submission = useSubmission(form, async values => {
    await saveChecklist(values.steps.map(({ label }) => label)).unwrap();
    await refreshAccount();
    markSaved();
    toast('Checklist saved');
    navigation.goBack();
  });
  return { ...submission, steps, isFull: steps.fields.length >= MAX_CHECKLIST_ITEMS };
}
