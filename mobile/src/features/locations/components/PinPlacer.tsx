import type { ReactElement } from 'react';
import { TextBox } from '../../../shared';
import { PlaceMap } from '../../../shared/location';
import type { Pin } from '../hooks/usePin';

export function PinPlacer({ pin }: { pin: Pin }): ReactElement {
  return (
    <>
      {pin.point && (
        <PlaceMap
          height={260}
          draggable={{ ...pin.point, label: "Customer's place", onMove: pin.move }}
        />
      )}
      <TextBox
        label="Coordinates"
        hint={
          pin.point
            ? 'Or paste them from a maps app.'
            : 'Paste them from a maps app to start the pin.'
        }
        placeholder="Latitude, longitude"
        autoCorrect={false}
        value={pin.text}
        onChangeText={pin.type}
        error={pin.error}
      />
    </>
  );
}
