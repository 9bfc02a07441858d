import { useEffect } from 'react';
import { isInForeground, onForeground } from '../../../services/device/appState';
import { biometrics } from '../../../services/device/biometrics';
import { leaveLock, unlock } from '../../../services/session';
import { productName } from '../../../shared';

/** Prompts once. Any answer but success leads to the password. */
export function useBiometricGate(): { switchToPassword: () => void } {
  useEffect(() => {
    let asked = false;
    let waiting = true;

    async function ask(): Promise<void> {
      // A prompt made while the app is out of sight fails at once, which would cost the sign-in.
      if (asked || !isInForeground()) return;
      asked = true;
      const recognised = await biometrics.unlock(`Unlock ${productName}`);
      if (!waiting) return;
      if (recognised) await unlock().catch(leaveLock);
      else leaveLock();
    }

    const stopWatching = onForeground(ask);
    ask();
    return () => {
      waiting = false;
      stopWatching();
    };
  }, []);

  return { switchToPassword: leaveLock };
}
