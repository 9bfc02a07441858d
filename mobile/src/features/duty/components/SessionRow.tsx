import { MARK_LABELS, marksOf, workedMs, type DutySession } from '@workforce/domain';
import { type ReactElement, memo } from 'react';
import type { Shown } from '../../../services/records';
import { dutyNow } from '../../../services/tracking';
import {
  AppText,
  Icon,
  ListRow,
  Row,
  durationText,
  useAppNavigation,
  useOrgTime,
} from '../../../shared';
import { sessionLook, spanText } from './sessionLook';

interface Props {
  session: Shown<DutySession>;
  now: number;
}

export const SessionRow = memo(function Summary({ session, now }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { label, icon, tone } = sessionLook(session);
  const at = dutyNow(session, now);
  const notes = session.waiting
    ? ['Waiting to send']
    : marksOf(session, at).map(mark => MARK_LABELS[mark]);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={spanText(session.startAt, session.endAt, useOrgTime())}
      meta={[label, ...notes].join(' · ')}
      onPress={() => navigation.push('DutySession', { sessionId: session.id })}
      trailing={
        <Row gap="xs">
          <AppText variant="label" tabular>
            {durationText(workedMs(session, at))}
          </AppText>
          <Icon name="chevron-right" />
        </Row>
      }
    />
  );
});
