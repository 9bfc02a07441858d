import { type LocationTask, SKIP_MS, pointOf } from '@workforce/domain';
import type { ReactElement } from 'react';
import { Fact, Notice, Panel, useOrgTime } from '../../../shared';
import { PlaceMap } from '../../../shared/location';

/** Where the customer was placed and by whom, or else the last time that it was skipped. */
export function TaskOutcome({ task }: { task: LocationTask }): ReactElement | null {
  const { dayAndTime, day } = useOrgTime();
  const received = task.recordedOffline && task.receivedAt ? dayAndTime(task.receivedAt) : null;
  const place = pointOf({ lat: task.capturedLat, lng: task.capturedLng });

  if (place && task.capturedAt) {
    const accuracy = `GPS, within ${Math.ceil(task.capturedAccuracyM ?? 0)} m`;
    const time = dayAndTime(task.capturedAt);
    return (
      <>
        <PlaceMap pins={[{ id: task.id, label: task.customer.name, ...place }]} />
        {task.mocked && <Notice tone="warning" message="The phone reported a mocked position." />}
        <Panel>
          <Fact label="Source" value={task.placedByHand ? 'Placed by hand' : accuracy} />
          <Fact label="By" value={task.capturedByName ?? ''} />
          <Fact label="Time" value={task.recordedOffline ? `${time} (offline)` : time} />
          {received && <Fact label="Received" value={received} />}
        </Panel>
      </>
    );
  }
  if (!task.skippedAt) {
    return null;
  }
  const comeback =
    task.status === 'skipped' &&
    `Back on the list: ${day(Date.parse(task.skippedAt) + SKIP_MS)}, or when a manager assigns it.`;
  return (
    <Notice
      icon="debug-step-over"
      title={`Skipped by ${task.skippedByName}`}
      message={[
        dayAndTime(task.skippedAt),
        received && `Received: ${received}`,
        task.skipReason,
        comeback,
      ]
        .filter(Boolean)
        .join('\n')}
    />
  );
}
