import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { AppText, Notice, Panel, Row } from '../../../shared';
import { corner, space, themedStyles } from '../../../theme';
import type { ScanRun } from '../hooks/useScan';

const NOTHING_ANSWERED = Platform.select({
  ios: 'Allow Local Network for this app in Settings. A guest Wi-Fi may also hide its devices.',
  default: 'A guest Wi-Fi may hide its devices. Move closer to the router and scan again.',
});

function Progress({ share }: { share: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.floor(share * 100);
  return (
    <Panel>
      <Row spread>
        <AppText variant="strong">{share < 1 ? 'Scanning…' : 'Looking up names…'}</AppText>
        <AppText variant="meta" tabular>{`${percent}%`}</AppText>
      </Row>
      <View
        accessible
        role="progressbar"
        aria-label="Scan progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </Panel>
  );
}

export function ScanStatus({ run }: { run: ScanRun }): ReactElement | null {
  switch (run.phase) {
    case 'idle':
      return (
        <AppText tone="muted">
          A scan lists the devices that answer on this network. It takes a few seconds and needs no
          internet.
        </AppText>
      );
    case 'scanning':
      return <Progress share={run.share} />;
    case 'stopped':
      return <Notice tone="warning" title="Scan stopped" message="Scan again to make a report." />;
    case 'failed':
      return (
        <Notice
          tone="danger"
          title="The scan could not finish"
          message="Stay on this Wi-Fi, switch off any VPN, and scan again."
        />
      );
    case 'done':
      return run.report.devices.length === 0 ? (
        <Notice tone="warning" title="Not even the router answered" message={NOTHING_ANSWERED} />
      ) : null;
  }
}

const useStyles = themedStyles(palette => ({
  track: { borderRadius: corner.pill, backgroundColor: palette.well, overflow: 'hidden' },
  bar: { height: space.sm, backgroundColor: palette.tones.accent.solid },
}));
