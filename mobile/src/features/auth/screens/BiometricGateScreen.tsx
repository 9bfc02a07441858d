import type { ReactElement } from 'react';
import { ActionButton } from '../../../shared';
import { Doorway } from '../components/Doorway';
import { useBiometricGate } from '../hooks/useBiometricGate';

export function BiometricGateScreen(): ReactElement {
  const { switchToPassword } = useBiometricGate();
  return (
    <Doorway icon="fingerprint" title="Unlock" subtitle="Use your fingerprint or face to carry on">
      <ActionButton kind="outline" label="Use password" onPress={switchToPassword} />
    </Doorway>
  );
}
