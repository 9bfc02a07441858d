import ReactNativeBiometrics from 'react-native-biometrics';
import type { BiometricSupport, Biometrics } from './types';

const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: false });

export const biometrics: Biometrics = {
  async support(): Promise<BiometricSupport> {
    return (await sensor.isSensorAvailable()).available ? 'available' : 'none';
  },

  unlock(prompt: string): Promise<boolean> {
    return sensor.simplePrompt({ promptMessage: prompt, cancelButtonText: 'Use password' }).then(
      answer => answer.success,
      // A lock-out rejects with text in the phone's language, so there is nothing to tell apart.
      () => false,
    );
  },
};
