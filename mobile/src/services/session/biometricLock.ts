import type { Account } from '@workforce/domain';
import { z } from 'zod';
import { requireScope } from '../state';
import { accountStorage } from '../storage';

const NAME = 'biometricLock';

export async function hasBiometricLock(account: Account): Promise<boolean> {
  return (await accountStorage(account, 'kept').get(NAME, z.boolean())) ?? false;
}

export async function readBiometricLock(): Promise<boolean> {
  return hasBiometricLock(requireScope().account());
}

export async function setBiometricLock(on: boolean): Promise<void> {
  await accountStorage(requireScope().account(), 'kept').set(NAME, on);
}
