import { skipToken } from '@reduxjs/toolkit/query/react';
import { isManager, type DutySession, type Ping } from '@workforce/domain';
import { useLoaded, type Loaded } from '../../../services/api';
import { useSessionPingsQuery } from '../../../services/api/endpoints/duty.api';
import { useStaffQuery } from '../../../services/api/endpoints/staff.api';
import {
  useCurrentSession,
  useDutySession,
  useSessions,
  type Shown,
} from '../../../services/records';
import { useAccount } from '../../../services/session';
import { useAppNavigation, useOpenTab, useRefreshOnReturn } from '../../../shared';
import { useDutySwitch, type DutySwitch } from './useDutySwitch';

export interface SessionPage {
  session: Loaded<Shown<DutySession>>;
  pings: Loaded<Ping[]>;
  /** Whose it is, when it is someone else's. */
  personName: string | undefined;
  dutySwitch: DutySwitch;
  /** Offered on one's own latest session, once it has ended. */
  checkInAgain: (() => Promise<void>) | null;
  correct: (() => void) | null;
  refresh(): Promise<unknown>;
}

export function useSessionPage(sessionId: string): SessionPage {
  const { user } = useAccount();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const dutySwitch = useDutySwitch();
  const session = useDutySession(sessionId);
  const { data } = session;
  const isOffDuty = useCurrentSession().data === null;
  const isLatest = useSessions().items[0]?.id === sessionId;
  const isOnServer = data !== undefined && !(data.waiting && data.lastPingAt === null);
  const isOthers = data !== undefined && data.userId !== user.id;
  const staff = useStaffQuery(isOthers ? undefined : skipToken);
  const pings = useLoaded(
    useSessionPingsQuery(isOnServer ? sessionId : skipToken, { refetchOnMountOrArgChange: true }),
  );

  const refresh = (): Promise<unknown> =>
    Promise.all([session.refresh(), isOnServer && pings.refresh()]);
  useRefreshOnReturn(refresh);

  async function checkInAgain(): Promise<void> {
    if (await dutySwitch.checkIn()) {
      openTab('Duty');
    }
  }

  return {
    session,
    pings,
    personName: staff.data?.find(person => person.id === data?.userId)?.name,
    dutySwitch,
    checkInAgain: isOffDuty && isLatest ? checkInAgain : null,
    correct:
      isManager(user.role) && data && !data.waiting
        ? () => navigation.navigate('DutyCorrection', { sessionId })
        : null,
    refresh,
  };
}
