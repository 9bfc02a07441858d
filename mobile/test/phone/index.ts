import { biometrics } from './biometrics';
import { gps } from './gps';
import { network } from './network';
import { notifee } from './notifee';
import { permissions } from './permissions';
import { printer } from './printer';
import { storage } from './storage';

const parts = { biometrics, gps, network, notifee, permissions, printer, storage };

/** The phone that the fakes in __mocks__ answer for. */
export const phone = {
  ...parts,
  /** Path to content. */
  get files() {
    return storage.state.files;
  },
  reset: () => Object.values(parts).forEach(part => part.reset()),
};
