import { type Fix, type Visit, pointOf } from '@workforce/domain';
import { useState } from 'react';
import { z } from 'zod';
import { type Failure, toFailure } from '../../../services/api';
import { queueWork } from '../../../services/outbox';
import { useDraft } from '../../../services/session';
import { type FixRequester, useFixRequest } from '../../../shared/location';
import { useAttempt } from '../../../shared/work';

const WANTED_ACCURACY_M = 100;

/** An arrival that the distance rule turned down. Both are null when there was no position. */
interface Doubt {
  position: Fix | null;
  distanceM: number | null;
}

export interface Arrival {
  open: boolean;
  fix: FixRequester;
  doubt: Doubt | null;
  note: string;
  noteError: string | undefined;
  busy: boolean;
  failure: Failure | null;
  setNote(text: string): void;
  start(): Promise<void>;
  /** Goes on with the best position seen, or with none. */
  settle(): Promise<unknown>;
  override(): void;
  close(): void;
}

export function useArrival(visit: Visit): Arrival {
  const fix = useFixRequest(WANTED_ACCURACY_M, { simulateAt: pointOf(visit.customer) });
  const draft = useDraft(`arrival/${visit.id}`, z.string(), '');
  const { busy, failure, run, reset } = useAttempt();
  const [open, setOpen] = useState(false);
  const [doubt, setDoubt] = useState<Doubt | null>(null);
  const [noteError, setNoteError] = useState<string>();

  function close(): void {
    fix.cancel();
    setOpen(false);
  }

  function arrive(position: Fix | null, overrideNote?: string): Promise<boolean> {
    return run(async () => {
      try {
        const step = { ...position, status: 'on_site', overrideNote } as const;
        await queueWork({ kind: 'visitStep', visit, step });
        draft.clear();
        close();
      } catch (error) {
        const { code, details } = toFailure(error);
        if (code !== 'too_far' && code !== 'location_needed') throw error;
        setDoubt({ position, distanceM: position && Number(details.distanceM) });
      }
    });
  }

  async function start(): Promise<void> {
    reset();
    setDoubt(null);
    setNoteError(undefined);
    setOpen(true);
    const position = await fix.request();
    if (position) await arrive(position);
  }

  function override(): void {
    if (draft.value.trim()) arrive(doubt?.position ?? null, draft.value);
    else setNoteError('Write a short note for your manager');
  }

  return {
    open,
    fix,
    doubt,
    note: draft.value,
    noteError: noteError ?? (failure?.field ? failure.message : undefined),
    busy,
    failure: failure?.field ? null : failure,
    setNote(text: string): void {
      setNoteError(undefined);
      draft.set(text);
    },
    start,
    settle: () => arrive(fix.state.best),
    override,
    close,
  };
}
