import { useEffect, useState } from 'react';
import { biometrics } from '../../../services/device/biometrics';
import type { BiometricSupport } from '../../../services/device/types';
import { readBiometricLock, setBiometricLock } from '../../../services/session';
import { useFeedback } from '../../../shared';

const hints: Record<BiometricSupport, string> = {
  available: 'Ask for your fingerprint or face when the app starts',
  none: "Add a fingerprint or face in your phone's settings first",
  needs_phone: 'This needs the phone app',
};

interface BiometricSetting {
  value: boolean;
  hint?: string;
  disabled: boolean;
  onChange: (on: boolean) => void;
}

export function useBiometricSetting(): BiometricSetting {
  const [support, setSupport] = useState<BiometricSupport>();
  const [value, setValue] = useState(false);
  const { toast } = useFeedback();

  useEffect(() => {
    Promise.all([biometrics.support(), readBiometricLock()]).then(([sensor, on]) => {
      setSupport(sensor);
      setValue(on);
    }, console.warn);
  }, []);

  async function change(on: boolean): Promise<void> {
    // Proves that the lock can be opened before anything is put behind it.
    if (on && !(await biometrics.unlock('Turn on biometric unlock'))) {
      toast('Not recognised, so biometric unlock stays off');
      return;
    }
    await setBiometricLock(on);
    setValue(on);
  }

  return {
    value,
    hint: support && hints[support],
    // It can always be turned off, even once the fingerprints are gone.
    disabled: support !== 'available' && !value,
    onChange: on => change(on).catch(() => toast('The setting could not be saved. Try again.')),
  };
}
