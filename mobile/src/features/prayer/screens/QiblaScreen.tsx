import { useLayoutEffect } from 'react';
import type { ReactElement } from 'react';
import { Screen, useAppNavigation } from '../../../shared';
import { PlaceGate } from '../components/PlaceGate';
import { QiblaCompass } from '../components/QiblaCompass';
import { usePrayer } from '../hooks/usePrayer';

export function QiblaScreen(): ReactElement {
  const navigation = useAppNavigation();
  const prayer = usePrayer();

  // The sensors' axes belong to the phone, so a turned screen would be a quarter out.
  useLayoutEffect(() => navigation.setOptions({ orientation: 'portrait_up' }), [navigation]);

  return (
    <Screen>
      <PlaceGate prayer={prayer} purpose="The Qibla depends on your location.">
        {({ point }, placeRow) => (
          <>
            <QiblaCompass point={point} />
            {placeRow}
          </>
        )}
      </PlaceGate>
    </Screen>
  );
}
