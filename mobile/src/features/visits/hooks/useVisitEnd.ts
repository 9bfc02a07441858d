import type { Visit } from '@workforce/domain';
import { z } from 'zod';
import { queueWork } from '../../../services/outbox';
import { useDraft } from '../../../services/session';
import { type Attempt, useAttempt } from '../../../shared/work';

export type Ending = 'completed' | 'failed';

interface VisitEnd extends Pick<Attempt, 'busy' | 'failure'> {
  text: string;
  setText(text: string): void;
  submit(): Promise<boolean>;
}

/** The note or reason that ends a visit. It is kept as a draft until the step is on disk. */
export function useVisitEnd(visit: Visit, status: Ending, onEnded: () => void): VisitEnd {
  const draft = useDraft(`${status}/${visit.id}`, z.string(), '');
  const { busy, failure, run, reset } = useAttempt();
  const words = status === 'completed' ? { note: draft.value } : { failReason: draft.value };
  return {
    busy,
    failure,
    text: draft.value,
    setText(text: string): void {
      reset();
      draft.set(text);
    },
    submit: () =>
      run(async () => {
        await queueWork({ kind: 'visitStep', visit, step: { status, ...words } });
        draft.clear();
        onEnded();
      }),
  };
}
