import type { Account } from '@workforce/domain';
import { useAccount } from '../../../services/session';
import { useBiometricSetting } from './useBiometricSetting';

interface Profile extends Account {
  biometricSetting: ReturnType<typeof useBiometricSetting>;
}

export function useProfile(): Profile {
  return { ...useAccount(), biometricSetting: useBiometricSetting() };
}
