import { type Question, useFeedback } from '../../../shared';
import { type Attempt, useAttempt } from '../../../shared/work';

interface ActiveSwitch extends Pick<Attempt, 'busy' | 'failure'> {
  flip: () => Promise<void>;
}

/** Turns a person or a customer off, after a question, or back on. */
export function useActiveSwitch(
  active: boolean,
  question: Question,
  save: (active: boolean) => Promise<unknown>,
): ActiveSwitch {
  const { busy, failure, run } = useAttempt();
  const { confirm } = useFeedback();
  async function flip(): Promise<void> {
    if (!active || (await confirm(question))) await run(() => save(!active));
  }
  return { busy, failure, flip };
}
