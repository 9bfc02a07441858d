import { DAY_MS } from '@workforce/domain';
import { type Job, inEachOrganisation } from '../../jobs';
import { dropUnattached } from './queries';

/** Twice a token's life: the photo's note may be waiting on a phone that is signed out. */
const KEEP_UNATTACHED_MS = 60 * DAY_MS;
const SLICE = 50;

export const photoJobs: Job[] = [
  {
    name: 'photoSweep',
    everyMs: DAY_MS,
    run: context =>
      inEachOrganisation(context, 'stray photos could not be deleted', async gate => {
        const before = context.clock() - KEEP_UNATTACHED_MS;
        return (await gate.transaction(tx => dropUnattached(tx, before, SLICE))) === SLICE;
      }),
  },
];
