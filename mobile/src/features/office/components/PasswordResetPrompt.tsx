import type { User } from '@workforce/domain';
import type { ReactElement } from 'react';
import { ErrorNotice, PasswordField, Prompt } from '../../../shared';
import { usePasswordReset } from '../hooks/useStaffForm';

interface Props {
  user: User;
  onClose: () => void;
}

export function PasswordResetPrompt({ user, onClose }: Props): ReactElement {
  const { control, busy, refusal, submit } = usePasswordReset(user, onClose);
  return (
    <Prompt
      visible
      icon="lock-reset"
      title="Reset the password?"
      message={`${user.name} will be signed out everywhere. Tell them the new password yourself.`}
      confirmLabel="Reset"
      busy={busy}
      onConfirm={submit}
      onCancel={onClose}
    >
      <PasswordField
        control={control}
        name="password"
        label="New password"
        hint="At least 8 characters"
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={refusal} />
    </Prompt>
  );
}
