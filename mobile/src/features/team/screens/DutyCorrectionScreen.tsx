import { type DutySession, explainSession, lastSeenAt, workedMs } from '@workforce/domain';
import type { ReactElement } from 'react';
import { useStaffQuery } from '../../../services/api/endpoints/staff.api';
import { useDutySession } from '../../../services/records';
import {
  ActionButton,
  AppText,
  DateTimeField,
  ErrorNotice,
  Fact,
  Loaded,
  Panel,
  PillField,
  Screen,
  TextField,
  durationText,
  useNow,
  useOrgTime,
  useRouteParams,
} from '../../../shared';
import { useCorrection } from '../hooks/useCorrection';

const ENDINGS = [
  { value: 'now', label: 'End now' },
  { value: 'at', label: 'End earlier' },
  { value: 'open', label: 'Keep open' },
] as const;

function CorrectionForm({ session }: { session: DutySession }): ReactElement {
  const { form, ending, newMs, busy, failure, save } = useCorrection(session);
  const name = useStaffQuery().data?.find(user => user.id === session.userId)?.name;
  const clock = useOrgTime();
  const now = useNow(30_000);
  const open = session.status === 'open';
  const { control } = form;

  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={failure} />
          <ActionButton
            label={open && ending !== 'open' ? 'End session' : 'Save correction'}
            busy={busy}
            onPress={save}
          />
        </>
      }
    >
      <Panel>
        <AppText variant="subtitle">
          {[name, clock.day(session.day)].filter(Boolean).join(' · ')}
        </AppText>
        <AppText>{explainSession(session, clock.zone)}</AppText>
        <Fact label="Last seen" value={clock.dayAndTime(lastSeenAt(session))} />
        <Fact label="Recorded" value={durationText(workedMs(session, now))} />
        {newMs !== null && <Fact label="After this change" value={durationText(newMs)} />}
      </Panel>
      <Panel>
        <DateTimeField control={control} name="startAt" label="Start" />
        {open && (
          <PillField control={control} name="ending" label="Still on duty" options={ENDINGS} />
        )}
        {ending === 'at' && <DateTimeField control={control} name="endAt" label="End" />}
        <TextField
          control={control}
          name="reason"
          label="Reason"
          hint="They are told of the change and see this reason. The original times stay on record."
          multiline
        />
      </Panel>
    </Screen>
  );
}

export function DutyCorrectionScreen(): ReactElement {
  const { sessionId } = useRouteParams<'DutyCorrection'>();
  const { data, error, refresh } = useDutySession(sessionId);
  return data ? (
    <CorrectionForm session={data} />
  ) : (
    <Screen>
      <Loaded data={undefined} error={error} onRetry={refresh}>
        {() => null}
      </Loaded>
    </Screen>
  );
}
