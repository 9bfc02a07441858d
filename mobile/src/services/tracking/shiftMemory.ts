import { fixSchema, instantSchema, type Account } from '@workforce/domain';
import { z } from 'zod';
import { accountStorage } from '../storage';

const NAME = 'tracking/shift';

const memorySchema = z.object({
  sessionId: z.string(),
  /** On the phone's clock. */
  dueAt: z.number(),
  /** The present run of pings outside the work area. */
  outside: z.array(fixSchema.extend({ at: instantSchema })),
  warnedOfLimit: z.boolean(),
});

/** What tracking needs in order to carry on after the app was closed. */
export type ShiftMemory = z.infer<typeof memorySchema>;

export function newMemory(sessionId: string, dueAt: number): ShiftMemory {
  return { sessionId, dueAt, outside: [], warnedOfLimit: false };
}

export async function readMemory(account: Account, sessionId: string): Promise<ShiftMemory | null> {
  const memory = await accountStorage(account, 'kept').get(NAME, memorySchema);
  return memory?.sessionId === sessionId ? memory : null;
}

export function saveMemory(account: Account, memory: ShiftMemory): Promise<void> {
  return accountStorage(account, 'kept').set(NAME, memory);
}
