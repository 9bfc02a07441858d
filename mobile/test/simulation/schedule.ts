import fc from 'fast-check';
import { FAULTS } from './network';

export const DEEDS = ['duty', 'ping', 'move', 'note', 'step', 'tick', 'cash', 'locate'] as const;
export type Deed = (typeof DEEDS)[number];

const pick = fc.nat(11);
const step = <Type extends string, Fields>(
  weight: number,
  type: Type,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) => ({
  weight,
  arbitrary: fc.record(fields).map(values => ({ type, ...(values as Fields) })),
});

const stepArbitrary = fc.oneof(
  /** `hurry` goes on to the next step while requests are still in flight. */
  step(30, 'work', { deed: fc.constantFrom(...DEEDS, 'ping', 'ping'), pick, hurry: fc.boolean() }),
  /** The fates of the next requests; after these, a clear line or none. */
  step(6, 'signal', {
    fates: fc.array(fc.option(fc.constantFrom(...FAULTS), { nil: undefined, freq: 3 }), {
      maxLength: 10,
    }),
    thenOffline: fc.boolean(),
  }),
  step(4, 'kill', { afterSteps: fc.nat(30) }),
  step(1, 'expireToken', {}),
  step(2, 'switchAccount', {}),
  step(2, 'wake', { by: fc.constantFrom('location', 'foreground', 'timer', 'alert') }),
  step(1, 'fullDisk', { full: fc.boolean() }),
  step(2, 'office', { deed: fc.constantFrom('move', 'reassign', 'cancel', 'deactivate'), pick }),
  step(1, 'retry', { pick }),
);

export const scheduleArbitrary = fc.record({
  clockErrorMinutes: fc.constantFrom(0, 60, -60, 1440),
  sameOrganisation: fc.boolean(),
  /** Without it nothing changes under the phone, so nothing may be rejected. */
  officeActs: fc.boolean(),
  steps: fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' }),
});

export type Schedule = typeof scheduleArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type Step = Schedule['steps'][number];
