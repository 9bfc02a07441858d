import { qiblaBearing } from '@workforce/domain';
import type { Point } from '@workforce/domain';
import type { ReactElement } from 'react';
import { AppText, Column, Notice, Panel } from '../../../shared';
import { useCompass } from '../hooks/useCompass';
import type { CompassStatus } from '../hooks/useCompass';
import { QiblaDial } from './QiblaDial';

const BY_HAND = 'Find north with a compass or a map, then turn clockwise by this angle.';

const GUIDANCE: Record<CompassStatus, ReactElement> = {
  starting: (
    <AppText tone="muted" centred>
      Starting the compass…
    </AppText>
  ),
  steady: (
    <AppText tone="muted" centred>
      Hold the phone flat and turn until the needle points straight ahead.
    </AppText>
  ),
  unreliable: (
    <Notice
      tone="warning"
      title="Calibrate the compass"
      message="The needle may be wrong. Step away from metal, magnets and cables, then move the phone in a figure of eight."
    />
  ),
  no_sensor: <Notice title="This phone has no working compass" message={BY_HAND} />,
  needs_phone: <Notice title="The needle needs the phone app" message={BY_HAND} />,
};

export function QiblaCompass({ point }: { point: Point }): ReactElement {
  const { status, heading } = useCompass(point);
  const bearing = qiblaBearing(point);
  return (
    <>
      <Panel>
        <Column gap="xs">
          <AppText variant="display" centred>{`${Math.round(bearing) % 360}°`}</AppText>
          <AppText tone="muted" centred>
            clockwise from true north
          </AppText>
        </Column>
        {(status === 'steady' || status === 'unreliable') && (
          <QiblaDial bearing={bearing} heading={heading} />
        )}
      </Panel>
      {GUIDANCE[status]}
    </>
  );
}
