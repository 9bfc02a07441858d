import { CAPTURE_ACCURACY_M, type LocationTask, type Point } from '@workforce/domain';
import { useRef, useState } from 'react';
import { type Failure, toFailure } from '../../../services/api';
import { type Work, queueWork } from '../../../services/outbox';
import { useFeedback } from '../../../shared';
import { type FixRequester, useFixRequest } from '../../../shared/location';

export interface TaskWork {
  fix: FixRequester;
  error: Failure | null;
  captureHere(task: LocationTask): Promise<void>;
  /** These two say whether it was saved. */
  savePin(task: LocationTask, pin: Point): Promise<boolean>;
  skip(task: LocationTask, reason: string): Promise<boolean>;
}

export function useTaskWork(): TaskWork {
  const { toast } = useFeedback();
  const fix = useFixRequest(CAPTURE_ACCURACY_M);
  const [error, setError] = useState<Failure | null>(null);
  const saving = useRef(false);

  async function save(work: Work, done: string): Promise<boolean> {
    if (saving.current) {
      return false;
    }
    saving.current = true;
    fix.cancel();
    const failure = await queueWork(work).then(() => null, toFailure);
    saving.current = false;
    setError(failure);
    if (!failure) {
      toast(done);
    }
    return !failure;
  }

  return {
    fix,
    error,
    async captureHere(task: LocationTask): Promise<void> {
      const place = await fix.request();
      if (place) {
        await save({ kind: 'capture', task, place }, 'Location saved');
      }
    },
    savePin: (task, pin) =>
      save({ kind: 'capture', task, place: { ...pin, placedByHand: true } }, 'Location saved'),
    skip: (task, reason) => save({ kind: 'skip', task, reason }, 'Skipped for now'),
  };
}
