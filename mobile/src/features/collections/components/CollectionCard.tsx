import { amountText } from '@workforce/domain';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { ShownCollection } from '../../../services/records';
import { useAccount } from '../../../services/state';
import { AppText, RecordCard, StatusChip, useAppNavigation, useOrgTime } from '../../../shared';
import { methodNames } from '../wording';

interface Props {
  collection: ShownCollection;
  withCollector?: boolean;
}

/** On anything narrower the amount would squeeze the name, so it goes under it. */
const SIDE_BY_SIDE_FROM = 350;

const TONES = { synced: 'success', pending: 'warning', rejected: 'danger' } as const;

export function CollectionCard({ collection, withCollector }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { organisation } = useAccount();
  const { time, dayAndTime } = useOrgTime();
  const { width, fontScale } = useWindowDimensions();
  const roomy = width / fontScale >= SIDE_BY_SIDE_FROM;
  const { id, customer, syncState, createdAt, method, rejection } = collection;
  const meta = [
    syncState === 'synced' && `No. ${collection.receiptNo}`,
    // A rejected one is listed under every day.
    syncState === 'rejected' ? dayAndTime(createdAt) : time(createdAt),
    methodNames[method],
    withCollector && collection.collectorName,
  ];
  const offline = withCollector && collection.recordedOffline && (
    <StatusChip label="Recorded offline" tone="neutral" icon="cloud-off-outline" />
  );
  const amount = (
    <AppText variant="strong" tone={rejection ? 'danger' : 'ink'} tabular>
      {amountText(collection.amountMinor, organisation)}
    </AppText>
  );
  return (
    <RecordCard
      icon={method === 'cash' ? 'cash' : 'wallet-outline'}
      tone={TONES[syncState]}
      title={customer.name}
      trailing={roomy && amount}
      chips={syncState === 'synced' ? offline : <StatusChip status={syncState} />}
      onPress={() => navigation.navigate('Receipt', { collectionId: id })}
    >
      {!roomy && amount}
      <AppText variant="meta">{meta.filter(Boolean).join(' · ')}</AppText>
      {rejection && (
        <AppText variant="label" tone="danger">
          {rejection}
        </AppText>
      )}
    </RecordCard>
  );
}
