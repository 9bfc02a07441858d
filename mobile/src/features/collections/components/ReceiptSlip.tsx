import { moneyText } from '@workforce/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ShownCollection } from '../../../services/records';
import { useAccount } from '../../../services/state';
import { AppText, Column, Fact, IconTile, Panel, useOrgTime } from '../../../shared';
import { space, themedStyles } from '../../../theme';
import { receiptFacts, receiptNumberOf } from '../paperwork';

const LOOKS = {
  synced: { icon: 'check-bold', tone: 'success' },
  pending: { icon: 'clock-outline', tone: 'warning' },
  rejected: { icon: 'close-thick', tone: 'danger' },
} as const;

export function ReceiptSlip({ collection }: { collection: ShownCollection }): ReactElement {
  const styles = useStyles();
  const { organisation } = useAccount();
  const time = useOrgTime();
  const { icon, tone } = LOOKS[collection.syncState];
  return (
    <Panel>
      <View style={styles.head}>
        <IconTile icon={icon} tone={tone} size={56} round />
        <AppText variant="display" tone={tone === 'danger' ? tone : 'ink'} centred tabular>
          {moneyText(collection.amountMinor, organisation)}
        </AppText>
        <AppText variant="strong" tone={tone} centred aria-live="polite">
          {`Receipt ${receiptNumberOf(collection)}`}
        </AppText>
      </View>
      <Column>
        {receiptFacts(collection, organisation, time).map(({ label, value }) => (
          <Fact key={label} label={label} value={value} />
        ))}
        {collection.recordedOffline && (
          <AppText variant="meta">
            {`Recorded offline. Reached the server: ${time.dayAndTime(collection.receivedAt)}`}
          </AppText>
        )}
      </Column>
    </Panel>
  );
}

const useStyles = themedStyles(palette => ({
  head: {
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.sm,
    paddingBottom: space.lg,
    borderBottomWidth: 1,
    borderColor: palette.edge,
  },
}));
