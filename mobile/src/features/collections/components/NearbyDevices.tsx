import type { ReactElement } from 'react';
import type { NearbyDevice } from '../../../services/printing';
import { ActionButton, AppText, ListRow, RowGroup, Section } from '../../../shared';

interface Props {
  devices: NearbyDevice[];
  searching: boolean;
  pairingId: string | null;
  onPair: (device: NearbyDevice) => void;
}

export function NearbyDevices({ devices, searching, pairingId, onPair }: Props): ReactElement {
  return (
    <Section title="Nearby devices">
      {devices.length > 0 ? (
        <RowGroup>
          {devices.map(device => (
            <ListRow
              key={device.id}
              icon="bluetooth"
              tone="info"
              title={device.name}
              // Tells two printers of one make apart.
              meta={device.id.slice(-5)}
              trailing={
                <ActionButton
                  kind="tinted"
                  label="Pair"
                  accessibilityLabel={`Pair ${device.name}`}
                  busy={pairingId === device.id}
                  disabled={pairingId !== null && pairingId !== device.id}
                  onPress={() => onPair(device)}
                />
              }
            />
          ))}
        </RowGroup>
      ) : (
        <AppText tone="muted">
          {searching
            ? 'Searching…'
            : "Nothing found. Switch the printer on and hold it close. Older Android phones also need the phone's Location switched on."}
        </AppText>
      )}
    </Section>
  );
}
