import type { ReactElement } from 'react';
import { PAPER_WIDTHS, hasBluetooth } from '../../../services/printing';
import { useAccount } from '../../../services/state';
import {
  ActionButton,
  EmptyView,
  ListRow,
  RowGroup,
  Screen,
  Section,
  SegmentSwitch,
} from '../../../shared';
import { NearbyDevices } from '../components/NearbyDevices';
import { PrinterTroubleNotice } from '../components/PrinterTroubleNotice';
import { usePrinterSettings } from '../hooks/usePrinterSettings';
import { usePrinting } from '../hooks/usePrinting';
import { testPageLines } from '../paperwork';

const WIDTHS = PAPER_WIDTHS.map(value => ({ value, label: `${value} mm` }));

export function PrinterSettingsScreen(): ReactElement {
  const { organisation } = useAccount();
  const { config, change, devices, searching, pairingId, trouble, search, pair } =
    usePrinterSettings();
  const printing = usePrinting();

  if (!hasBluetooth) {
    return (
      <Screen>
        <EmptyView
          icon="cellphone"
          title="Printing needs the phone app"
          hint="A browser cannot reach a Bluetooth printer. Here you can share a receipt as text."
        />
      </Screen>
    );
  }
  if (!config) {
    return <Screen />;
  }

  const paired = config.deviceId !== null;
  return (
    <Screen
      footer={
        <>
          {printing.stage}
          <PrinterTroubleNotice trouble={trouble} />
          <ActionButton
            kind={paired ? 'outline' : 'solid'}
            icon="bluetooth"
            label="Search for printers"
            busy={searching}
            disabled={pairingId !== null || printing.busy}
            onPress={search}
          />
        </>
      }
    >
      <RowGroup>
        <ListRow
          icon={paired ? 'printer-check' : 'printer-off-outline'}
          tone={paired ? 'success' : 'neutral'}
          title={paired ? config.name : 'No printer paired'}
          meta={paired ? 'Paired' : 'Switch the printer on, then search for it.'}
          trailing={
            paired && (
              <ActionButton
                kind="plain"
                label="Forget"
                onPress={() => change({ deviceId: null, name: '' })}
              />
            )
          }
        />
      </RowGroup>
      <Section title="Paper width">
        <SegmentSwitch
          label="Paper width"
          options={WIDTHS}
          value={config.paperMm}
          onChange={paperMm => change({ paperMm })}
        />
      </Section>
      {paired && (
        <>
          <ActionButton
            kind="tinted"
            icon="printer-outline"
            label="Print a test page"
            busy={printing.busy}
            disabled={searching || pairingId !== null}
            onPress={() => printing.print(testPageLines(organisation, config.paperMm))}
          />
          <PrinterTroubleNotice trouble={printing.trouble} />
        </>
      )}
      {devices && (devices.length > 0 || !trouble) && (
        <NearbyDevices
          devices={devices}
          searching={searching}
          pairingId={pairingId}
          onPair={pair}
        />
      )}
    </Screen>
  );
}
