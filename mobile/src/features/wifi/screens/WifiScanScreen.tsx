import type { ReactElement } from 'react';
import {
  ActionButton,
  EmptyView,
  IconAction,
  Loaded,
  Notice,
  Row,
  Screen,
  useAppNavigation,
} from '../../../shared';
import { DeviceList } from '../components/DeviceList';
import { NetworkPanel } from '../components/NetworkPanel';
import { ScanStatus } from '../components/ScanStatus';
import { useCreateReport } from '../hooks/useReports';
import { useScan } from '../hooks/useScan';
import { useWifi } from '../hooks/useWifi';

function NoWifi({ needsPhone }: { needsPhone: boolean }): ReactElement {
  return needsPhone ? (
    <EmptyView
      icon="cellphone-wireless"
      title="Scanning needs the phone app"
      hint="A browser cannot see the devices on a network."
    />
  ) : (
    <EmptyView
      icon="wifi-off"
      title="Connect to Wi-Fi to scan"
      hint="Join the customer's Wi-Fi, and stay on it even if it has no internet."
    />
  );
}

export function WifiScanScreen(): ReactElement {
  const navigation = useAppNavigation();
  const wifi = useWifi();
  const { run, start, cancel } = useScan();
  const create = useCreateReport();
  const network = wifi.state?.status === 'joined' ? wifi.state.network : null;
  const report = run.phase === 'done' ? run.report : null;

  const buttons =
    run.phase === 'scanning' ? (
      <ActionButton label="Cancel" kind="outline" onPress={cancel} />
    ) : (
      <Row wrap>
        {network && (
          <ActionButton
            grow
            label={run.phase === 'idle' ? 'Scan network' : 'Scan again'}
            kind={report ? 'outline' : 'solid'}
            onPress={() => start(network)}
          />
        )}
        {report && (
          <ActionButton grow label="Create report" onPress={() => create.perform(report)} />
        )}
      </Row>
    );

  return (
    <Screen
      actions={
        <IconAction
          icon="history"
          label="Saved reports"
          onPress={() => navigation.navigate('WifiReports')}
        />
      }
      footer={
        (network || report) && (
          <>
            {create.failed && (
              <Notice tone="danger" message="Not saved. Free some space and try again." />
            )}
            {buttons}
          </>
        )
      }
    >
      <Loaded data={wifi.state} error={wifi.error} onRetry={wifi.refresh}>
        {({ status }) => {
          // A finished scan stays in view with its own network, whatever the phone joins next.
          const shown = report ?? network;
          if (!shown) {
            return <NoWifi needsPhone={status === 'needs_phone'} />;
          }
          const foundHere = 'devices' in run && run.network === network ? run.devices : [];
          const devices = report?.devices ?? foundHere;
          return (
            <>
              <NetworkPanel network={shown} meta={report ? 'Scan finished' : 'Connected'} />
              {!shown.ssid && run.phase === 'idle' && (
                <Notice
                  message="To read the network's name, the phone needs location switched on and allowed. You can scan without it."
                  action={{ label: 'Allow location', onPress: wifi.allowName }}
                />
              )}
              <ScanStatus run={run} />
              <DeviceList devices={devices} gateway={shown.gateway} complete={report !== null} />
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
