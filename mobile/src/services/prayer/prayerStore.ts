import { distanceM, pointSchema, prayerChoicesSchema } from '@workforce/domain';
import type { Account, Point, PrayerChoices, PrayerReminder } from '@workforce/domain';
import { z } from 'zod';
import { location } from '../device/location';
import { accountStorage, bestEffort } from '../storage';
import type { AccountStorage } from '../storage';

const CHOICES_KEY = 'prayer/choices';
const PLACE_KEY = 'prayer/place';

/** A shorter move shifts the times by seconds, yet could round a sent reminder into a second one. */
const SAME_PLACE_M = 1000;

const placeSchema = z.object({ point: pointSchema, seenAt: z.number() });
export type PrayerPlace = z.infer<typeof placeSchema>;

/** Why reminders will not come as asked. */
export type ReminderTrouble = 'not_allowed' | 'inexact' | 'failed';

export interface PrayerState {
  /** Undefined until read from the phone. */
  choices: PrayerChoices | undefined;
  place: PrayerPlace | null;
  loadError: unknown;
  saveFailed: boolean;
  reminderTrouble: ReminderTrouble | null;
}

/** One person's prayer settings and last position. Neither leaves the phone. */
export class PrayerStore {
  private state: PrayerState = {
    choices: undefined,
    place: null,
    loadError: null,
    saveFailed: false,
    reminderTrouble: null,
  };
  private readonly listeners = new Set<() => void>();
  private readonly storage: AccountStorage;

  constructor(account: Account) {
    this.storage = accountStorage(account, 'kept');
  }

  read = (): PrayerState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  /** Reads what is stored the first time, and catches up with the phone's last position. */
  load = async (): Promise<void> => {
    try {
      const [choices, place, lastFix] = await Promise.all([
        this.storage.get(CHOICES_KEY, prayerChoicesSchema),
        this.storage.get(PLACE_KEY, placeSchema),
        location.lastKnown(),
      ]);
      if (!this.state.choices) {
        this.update({ choices: choices ?? {}, place: this.state.place ?? place, loadError: null });
      }
      if (lastFix && lastFix.at > (this.state.place?.seenAt ?? 0)) {
        this.moveTo(lastFix, lastFix.at);
      }
    } catch (loadError) {
      this.update({ loadError });
    }
  };

  moveTo({ lat, lng }: Point, seenAt: number = Date.now()): void {
    const old = this.state.place?.point;
    const point = old && distanceM(old, { lat, lng }) < SAME_PLACE_M ? old : { lat, lng };
    const place = { point, seenAt };
    this.update({ place });
    bestEffort(this.storage.set(PLACE_KEY, place));
  }

  choose(change: PrayerChoices): void {
    const choices = { ...this.state.choices, ...change };
    this.update({ choices });
    this.storage.set(CHOICES_KEY, choices).then(
      () => this.update({ saveFailed: false }),
      () => this.update({ saveFailed: true }),
    );
  }

  setReminder(reminder: PrayerReminder): void {
    const others = this.state.choices?.reminders?.filter(old => old.prayer !== reminder.prayer);
    this.choose({ reminders: [...(others ?? []), reminder] });
  }

  reportReminders(reminderTrouble: ReminderTrouble | null): void {
    this.update({ reminderTrouble });
  }

  private update(change: Partial<PrayerState>): void {
    this.state = { ...this.state, ...change };
    this.listeners.forEach(listener => listener());
  }
}
