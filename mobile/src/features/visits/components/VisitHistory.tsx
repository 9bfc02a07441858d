import type { Visit, VisitStatus } from '@workforce/domain';
import { type ReactElement, memo } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Notice,
  Panel,
  Section,
  StatusChip,
  TimelineEntry,
  statusLooks,
  useOrgTime,
} from '../../../shared';
import { coordinatesText, distanceText } from '../../../shared/location';
import { visitIcons } from '../looks';

interface Props {
  visit: Visit;
  /** Adds what only managers are shown: mocked positions and late receipts. */
  audit: boolean;
}

function ArrivalFacts({ visit, audit }: Props): ReactElement {
  const { arrivedLat: lat, arrivedLng: lng, arrivedAccuracyM, overrideDistanceM } = visit;
  const accuracy = arrivedAccuracyM === null ? '' : ` · ±${distanceText(arrivedAccuracyM)}`;
  return (
    <>
      {visit.overrideNote !== null && (
        <Notice
          tone="warning"
          icon="map-marker-alert-outline"
          title={
            overrideDistanceM === null
              ? 'Override: no position'
              : `Override: ${distanceText(overrideDistanceM)} away`
          }
          message={visit.overrideNote}
        />
      )}
      {audit && visit.mocked && (
        <StatusChip label="Mocked position" tone="warning" icon="crosshairs-question" />
      )}
      {lat !== null && lng !== null && (
        <AppText variant="meta" tabular selectable>
          {coordinatesText({ lat, lng }) + accuracy}
        </AppText>
      )}
    </>
  );
}

export const VisitHistory = memo(function History({ visit, audit }: Props): ReactElement | null {
  const { dayAndTime } = useOrgTime();
  const candidates: [VisitStatus, string, string | null][] = [
    ['travelling', 'Started travel', visit.travelStartedAt],
    ['on_site', 'Arrived', visit.arrivedAt],
    [visit.status, `Visit ${visit.status}`, visit.finishedAt],
  ];
  const steps = candidates.flatMap(([status, title, at]) => (at ? [{ status, title, at }] : []));
  if (steps.length === 0) return null;
  const words = [visit.failReason, visit.note].filter(Boolean).join('\n');

  return (
    <Section title="History">
      <Panel>
        <View>
          {steps.map(({ status, title, at }, index) => {
            const received = audit && visit.receivedLate[status];
            const late = received ? ` · recorded offline, received ${dayAndTime(received)}` : '';
            const last = index === steps.length - 1;
            return (
              <TimelineEntry
                key={title}
                icon={visitIcons[status]}
                tone={statusLooks[status].tone}
                title={title}
                meta={dayAndTime(at) + late}
                last={last}
              >
                {status === 'on_site' && <ArrivalFacts visit={visit} audit={audit} />}
                {last && words ? <AppText selectable>{words}</AppText> : null}
              </TimelineEntry>
            );
          })}
        </View>
      </Panel>
    </Section>
  );
});
