import { passwordChangeSchema } from '@workforce/domain';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { toFailure } from '../../../services/api';
import { useChangePasswordMutation } from '../../../services/api/endpoints/account.api';
import { useAppNavigation, useFeedback, useLeaveGuard, useZodForm } from '../../../shared';

const formSchema = passwordChangeSchema
  .extend({ repeated: z.string() })
  .refine(({ newPassword, repeated }) => newPassword === repeated, {
    path: ['repeated'],
    error: 'The two passwords differ',
  });

interface PasswordForm {
  control: Control<z.infer<typeof formSchema>>;
  busy: boolean;
  refusal: string | null;
  submit: () => void;
}

export function usePasswordChange(): PasswordForm {
  const form = useZodForm(formSchema, { currentPassword: '', newPassword: '', repeated: '' });
  const [changePassword] = useChangePasswordMutation();
  const [refusal, setRefusal] = useState<string | null>(null);
  const markSaved = useLeaveGuard(form.formState.isDirty);
  const navigation = useAppNavigation();
  const { toast } = useFeedback();
  const busy = form.formState.isSubmitting;

  const save = form.handleSubmit(async ({ currentPassword, newPassword }) => {
    setRefusal(null);
    const { error } = await changePassword({ currentPassword, newPassword });
    if (error) {
      const { field, message } = toFailure(error);
      if (field === 'currentPassword' || field === 'newPassword')
        form.setError(field, { message }, { shouldFocus: true });
      else setRefusal(message);
      return;
    }
    markSaved();
    toast('Password changed');
    navigation.goBack();
  });

  return { control: form.control, busy, refusal, submit: () => busy || save() };
}
