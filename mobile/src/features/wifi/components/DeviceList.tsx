import { describeDeviceCount, SILENT_DEVICES_NOTE } from '@workforce/domain';
import type { NetworkDevice } from '@workforce/domain';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { AppText, ListRow, RowGroup, Section } from '../../../shared';

interface RowProps {
  device: NetworkDevice;
  isGateway: boolean;
}

const DeviceRow = memo(function Device({ device, isGateway }: RowProps): ReactElement {
  return (
    <ListRow
      title={device.ip}
      meta={[isGateway && 'Gateway', device.hostname].filter(Boolean).join(' · ')}
      icon={isGateway ? 'router-wireless' : 'devices'}
      tone={isGateway ? 'accent' : 'neutral'}
      trailing={<AppText variant="label" tabular>{`${device.rttMs} ms`}</AppText>}
    />
  );
});

interface Props {
  devices: readonly NetworkDevice[];
  gateway: string | null;
  /** False while some addresses have not been tried. */
  complete: boolean;
}

export function DeviceList({ devices, gateway, complete }: Props): ReactElement | null {
  if (!complete && devices.length === 0) {
    return null;
  }
  return (
    <Section title={`${describeDeviceCount(devices.length)}${complete ? '' : ' so far'}`}>
      {devices.length > 0 && (
        <RowGroup>
          {devices.map(device => (
            <DeviceRow key={device.ip} device={device} isGateway={device.ip === gateway} />
          ))}
        </RowGroup>
      )}
      {complete && <AppText variant="meta">{SILENT_DEVICES_NOTE}</AppText>}
    </Section>
  );
}
