import type { ReactElement } from 'react';
import { ActionButton, Column, ErrorNotice, Panel, PasswordField, Screen } from '../../../shared';
import { usePasswordChange } from '../hooks/usePasswordChange';

export function ChangePasswordScreen(): ReactElement {
  const { control, busy, refusal, submit } = usePasswordChange();
  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={refusal} />
          <ActionButton label="Save password" busy={busy} onPress={submit} />
        </>
      }
    >
      <Panel>
        <Column gap="lg">
          <PasswordField
            control={control}
            name="currentPassword"
            label="Current password"
            autoComplete="current-password"
          />
          <PasswordField
            control={control}
            name="newPassword"
            label="New password"
            hint="At least 8 characters"
            autoComplete="new-password"
          />
          <PasswordField
            control={control}
            name="repeated"
            label="Repeat new password"
            autoComplete="new-password"
            enterKeyHint="done"
            onSubmitEditing={submit}
          />
        </Column>
      </Panel>
    </Screen>
  );
}
