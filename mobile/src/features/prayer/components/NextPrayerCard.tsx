import { PRAYER_LABELS } from '@workforce/domain';
import type { PrayerContext } from '@workforce/domain';
import type { ReactElement, ReactNode } from 'react';
import {
  AppText,
  Column,
  Icon,
  IconTile,
  Panel,
  Row,
  useAppNavigation,
  useOrgTime,
  useRefreshOnReturn,
} from '../../../shared';
import { useOutlook } from '../hooks/useOutlook';
import { usePrayer } from '../hooks/usePrayer';
import { Countdown } from './Countdown';

interface FrameProps {
  title: string;
  meta: string;
  children?: ReactNode;
}

function Frame({ title, meta, children }: FrameProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Panel onPress={() => navigation.navigate('Prayer')}>
      <Row gap="md">
        <IconTile icon="mosque" tone="success" size={44} />
        <Column gap="xs" grow>
          <Row spread wrap>
            <AppText variant="strong">{title}</AppText>
            {children}
          </Row>
          <AppText variant="meta">{meta}</AppText>
        </Column>
        <Icon name="chevron-right" />
      </Row>
    </Panel>
  );
}

function Upcoming({ context }: { context: PrayerContext }): ReactElement {
  const { next } = useOutlook(context);
  const { dayAndTime } = useOrgTime();
  return next ? (
    <Frame title={`${PRAYER_LABELS[next.prayer]} in`} meta={`Next prayer · ${dayAndTime(next.at)}`}>
      <Countdown until={next.at} variant="strong" />
    </Frame>
  ) : (
    <Frame title="Prayer times" meta="None can be worked out here today" />
  );
}

export function NextPrayerCard(): ReactElement {
  const { store, settings, context } = usePrayer();
  useRefreshOnReturn(store.load);
  return context ? (
    <Upcoming context={context} />
  ) : (
    <Frame title="Prayer times" meta={settings ? 'Set your location to see them' : ' '} />
  );
}
