import {
  type CorrectionInput,
  type DutySession,
  type SessionTimes,
  correctedTimes,
  correctionReasonSchema,
  toInstant,
  workedMs,
} from '@workforce/domain';
import { useEffect, useRef } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { type Failure, toFailure } from '../../../services/api';
import { teamApi } from '../../../services/api/endpoints/team.api';
import { newId } from '../../../services/device/ids';
import {
  useAppNavigation,
  useFeedback,
  useLeaveGuard,
  useOrgTime,
  useZodForm,
} from '../../../shared';
import { useAttempt } from '../../../shared/work';

const NEEDED = 'Give a date and a time';

const formSchema = z
  .object({
    startAt: z.string().min(1, NEEDED),
    ending: z.enum(['open', 'now', 'at']),
    endAt: z.string(),
    reason: correctionReasonSchema,
  })
  .refine(({ ending, endAt }) => ending !== 'at' || endAt !== '', {
    path: ['endAt'],
    error: NEEDED,
  });
type Values = z.infer<typeof formSchema>;

type Change = Pick<CorrectionInput, 'startAt' | 'endAt'>;

const valuesOf = ({ startAt, endAt, lastPingAt }: DutySession): Values => ({
  startAt,
  ending: endAt === null ? 'now' : 'at',
  endAt: endAt ?? lastPingAt ?? toInstant(Date.now()),
  reason: '',
});

/** Only what was changed is sent, so an untouched time keeps its seconds. */
function changeOf(
  session: DutySession,
  { startAt, ending, endAt }: Omit<Values, 'reason'>,
): Change {
  const ends = { open: undefined, now: 'now', at: endAt === session.endAt ? undefined : endAt };
  return {
    startAt: startAt === session.startAt ? undefined : startAt,
    endAt: ends[session.endAt === null ? ending : 'at'],
  };
}

function correctedMs(session: DutySession, change: Change): number | null {
  try {
    const ms = workedMs({ ...session, ...correctedTimes(session, change, Date.now()) }, Date.now());
    return Number.isNaN(ms) ? null : ms;
  } catch {
    return null;
  }
}

interface CorrectionForm {
  form: UseFormReturn<Values, unknown, Values>;
  ending: Values['ending'];
  /** Null while the times are unchanged or cannot be. */
  newMs: number | null;
  busy: boolean;
  failure: Failure | null;
  save(): Promise<unknown>;
}

export function useCorrection(session: DutySession): CorrectionForm {
  const form = useZodForm(formSchema, valuesOf(session));
  const [startAt, ending, endAt] = useWatch({
    control: form.control,
    name: ['startAt', 'ending', 'endAt'],
  });
  const markSaved = useLeaveGuard(Object.keys(form.formState.dirtyFields).length > 0);
  const [correct] = teamApi.useCorrectSessionMutation();
  const { busy, failure, run } = useAttempt();
  const { goBack } = useAppNavigation();
  const { dayAndTime } = useOrgTime();
  const { toast } = useFeedback();
  const clientIds = useRef<Record<string, string>>({});

  // A field that was not touched follows the server, or saving would put an old time back.
  useEffect(() => {
    form.reset(valuesOf(session), { keepDirtyValues: true, keepErrors: true });
  }, [form, session]);

  async function submit(values: Values): Promise<void> {
    const input = { ...changeOf(session, values), reason: values.reason };
    // Sending the same again after a lost reply is a repeat; anything else is a new correction.
    const clientId = (clientIds.current[JSON.stringify(input)] ??= newId());
    try {
      await correct({ ...input, clientId, sessionId: session.id }).unwrap();
    } catch (error) {
      const { field, message, details } = toFailure(error);
      if (field === 'startAt' || (field === 'endAt' && input.endAt !== 'now')) {
        const other = details.other as SessionTimes | undefined;
        const span =
          other &&
          `${dayAndTime(other.startAt)} to ${other.endAt ? dayAndTime(other.endAt) : 'now'}`;
        return form.setError(field, { message: span ? `${message}: ${span}` : message });
      }
      throw error;
    }
    markSaved();
    toast('Correction saved');
    goBack();
  }

  return {
    form,
    ending: session.endAt === null ? ending : 'at',
    newMs: correctedMs(session, changeOf(session, { startAt, ending, endAt })),
    busy,
    failure,
    save: form.handleSubmit(values => run(() => submit(values))),
  };
}
