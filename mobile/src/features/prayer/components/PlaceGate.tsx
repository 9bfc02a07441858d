import type { ReactElement, ReactNode } from 'react';
import type { PrayerPlace } from '../../../services/prayer';
import { EmptyView, IconAction, ListRow, Loaded, RowGroup, useOrgTime } from '../../../shared';
import { FixProgress } from '../../../shared/location';
import { useLocate } from '../hooks/useLocate';
import type { Prayer } from '../hooks/usePrayer';

const CURRENT_FOR_MS = 10 * 60_000;

interface Props {
  prayer: Prayer;
  /** What the location is wanted for. */
  purpose: string;
  children: (place: PrayerPlace, placeRow: ReactElement) => ReactNode;
}

/** Asks for a position when none is known. Otherwise hands over the last one, and a row naming it. */
export function PlaceGate({ prayer, purpose, children }: Props): ReactElement {
  const { store, settings, place, loadError } = prayer;
  const { fix, asked, start } = useLocate(store);
  const { ago } = useOrgTime();
  const progress = <FixProgress fix={fix} onRetry={start} />;

  function placeRow({ point, seenAt }: PrayerPlace): ReactElement {
    const current = Date.now() - seenAt < CURRENT_FOR_MS;
    return (
      <>
        <RowGroup>
          <ListRow
            icon="map-marker-outline"
            tone="neutral"
            title={current ? 'Current location' : 'Last known location'}
            meta={`${point.lat.toFixed(2)}, ${point.lng.toFixed(2)} · ${ago(seenAt)}`}
            trailing={<IconAction icon="crosshairs-gps" label="Update location" onPress={start} />}
          />
        </RowGroup>
        {asked && progress}
      </>
    );
  }

  return (
    <Loaded data={settings} error={loadError} onRetry={store.load}>
      {() =>
        place ? (
          children(place, placeRow(place))
        ) : (
          <>
            {progress}
            <EmptyView
              icon="map-marker-question-outline"
              title="Where are you?"
              hint={`${purpose} It is worked out on this device, without internet.`}
              action={
                fix.state.phase === 'idle'
                  ? { label: 'Use my location', onPress: start }
                  : undefined
              }
            />
          </>
        )
      }
    </Loaded>
  );
}
