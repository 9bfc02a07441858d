import { type NewUser, type User, newUserSchema, passwordSchema } from '@workforce/domain';
import { z } from 'zod';
import { useSaveUserMutation } from '../../../services/api/endpoints/office.api';
import { refreshAccount, useAccount } from '../../../services/session';
import { useAppNavigation, useFeedback, useLeaveGuard, useZodForm } from '../../../shared';
import { type Submission, changedOnly, useSubmission } from './useSubmission';

const editSchema = newUserSchema.extend({ password: z.string() });
const resetSchema = z.object({ password: passwordSchema });

export function useStaffForm(user: User | undefined): Submission<NewUser> {
  const form = useZodForm<NewUser, NewUser>(user ? editSchema : newUserSchema, {
    name: user?.name ?? '',
    phone: user?.phone ?? '',
    email: user?.email ?? '',
    role: user?.role ?? 'technician',
    teamIds: user?.teamIds ?? [],
    fenceExempt: user?.fenceExempt ?? false,
    password: '',
  });
  const { isDirty, dirtyFields } = form.formState;
  const [saveUser] = useSaveUserMutation();
  const markSaved = useLeaveGuard(isDirty);
  const navigation = useAppNavigation();
  const { toast } = useFeedback();
  const isSelf = useAccount().user.id === user?.id;

  return useSubmission(form, async fields => {
    await saveUser(user ? { id: user.id, ...changedOnly(fields, dirtyFields) } : fields).unwrap();
    markSaved();
    toast(user ? 'Saved' : `${fields.name} can now sign in`);
    navigation.goBack();
    if (isSelf) await refreshAccount();
  });
}

export function usePasswordReset(user: User, onDone: () => void): Submission<{ password: string }> {
  const form = useZodForm(resetSchema, { password: '' });
  const [saveUser] = useSaveUserMutation();
  const { toast } = useFeedback();
  return useSubmission(form, async ({ password }) => {
    await saveUser({ id: user.id, password }).unwrap();
    toast('Password reset');
    onDone();
  });
}
