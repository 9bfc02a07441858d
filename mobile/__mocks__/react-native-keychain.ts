import { storage } from '../test/phone/storage';

const { state } = storage;

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
};

export async function setGenericPassword(
  username: string,
  password: string,
  { service, accessible }: { service: string; accessible?: string },
) {
  state.keychain.set(service, { username, password, accessible });
  return { service, storage: 'keychain' };
}

export async function getGenericPassword({ service }: { service: string }) {
  const item = state.keychain.get(service);
  if (item && state.locked && !item.accessible?.includes('AfterFirstUnlock')) {
    throw new Error('User interaction is not allowed.');
  }
  return item ? { service, username: item.username, password: item.password } : false;
}

export async function resetGenericPassword({ service }: { service: string }) {
  state.keychain.delete(service);
  return true;
}
