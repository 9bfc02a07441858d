import { workedMs, type DutySession } from '@workforce/domain';
import type { ReactElement } from 'react';
import type { Shown } from '../../../services/records';
import { dutyNow } from '../../../services/tracking';
import { AppText, clockText, useNow } from '../../../shared';

interface Props {
  session: Shown<DutySession>;
  variant: 'display' | 'figure';
}

/** A leaf of its own, so that the tick redraws nothing else. */
export function RunningTime({ session, variant }: Props): ReactElement {
  const now = useNow();
  return (
    <AppText role="timer" variant={variant} tabular>
      {clockText(workedMs(session, dutyNow(session, now)))}
    </AppText>
  );
}
