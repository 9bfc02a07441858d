import type { BiometricSupport, Biometrics } from './types';

export const biometrics: Biometrics = {
  support: async (): Promise<BiometricSupport> => 'needs_phone',
  unlock: async (): Promise<boolean> => false,
};
