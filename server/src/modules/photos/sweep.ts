import { DAY_MS } from '@workforce/domain';
import type { Job } from '../../jobs';
import { dropUnattached } from './queries';

/** Twice a token's life: the photo's note may be waiting on a phone that is signed out. */
const KEEP_UNATTACHED_MS = 60 * DAY_MS;
const SLICE = 50;

export const photoJobs: Job[] = [
  {
    name: 'photoSweep',
    everyMs: DAY_MS,
    async run({ crossings, clock, signal }) {
      const before = clock() - KEEP_UNATTACHED_MS;
      for (const { id } of await crossings.organisations()) {
        let dropped = SLICE;
        while (dropped === SLICE && !signal.aborted) {
          dropped = await crossings.gateOf(id).transaction(tx => dropUnattached(tx, before, SLICE));
        }
      }
    },
  },
];
