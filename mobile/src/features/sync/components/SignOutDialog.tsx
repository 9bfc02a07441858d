import type { ReactElement } from 'react';
import { ActionButton, ErrorNotice, Notice, Prompt } from '../../../shared';
import { useSignOut } from '../hooks/useSignOut';
import { counted, waitingText } from '../wording';

interface Props {
  visible: boolean;
  onClose(): void;
}

export function SignOutDialog({ visible, onClose }: Props): ReactElement {
  const { onDuty, unsent, checkingOut, failure, signOut, checkOutAndSignOut } = useSignOut(visible);
  const hasUnsent = unsent.waiting + unsent.pings > 0 && !checkingOut;
  return (
    <Prompt
      visible={visible}
      icon="logout"
      title="Sign out?"
      message={
        onDuty
          ? 'You are still on duty. Signing out stops your positions but does not end your duty.'
          : 'You will need your password and a signal to sign in again.'
      }
      confirmLabel="Sign out"
      onConfirm={signOut}
      onCancel={onClose}
    >
      {hasUnsent && (
        <Notice
          tone="warning"
          title={`${waitingText(unsent)} not sent yet`}
          message="Unsent work stays on this phone until you sign in here again."
        />
      )}
      {unsent.rejected > 0 && (
        <Notice tone="danger" message={`${counted(unsent.rejected, 'item')} rejected`} />
      )}
      <ErrorNotice error={failure} />
      {(onDuty || checkingOut) && (
        <ActionButton
          kind="tinted"
          label="Check out and sign out"
          busy={checkingOut}
          onPress={checkOutAndSignOut}
        />
      )}
    </Prompt>
  );
}
