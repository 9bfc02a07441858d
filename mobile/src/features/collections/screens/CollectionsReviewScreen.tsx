import { amountText } from '@workforce/domain';
import type { ReactElement } from 'react';
import { useAccount } from '../../../services/state';
import { ChoiceBox, ErrorNotice, PagedList, Screen } from '../../../shared';
import { DataAgeLine } from '../../sync';
import { CollectionCard } from '../components/CollectionCard';
import { DayPicker } from '../components/DayPicker';
import { TakingsPanel } from '../components/TakingsPanel';
import { useReview } from '../hooks/useReview';
import { receiptsText } from '../wording';

export function CollectionsReviewScreen(): ReactElement {
  const { organisation } = useAccount();
  const { day, setDay, collectorId, setCollectorId, totals, list, refresh } = useReview();
  const collectors = totals.data?.collectors ?? [];
  const chosen = collectors.find(collector => collector.collectorId === collectorId);
  const options = collectors.map(({ collectorId: value, collectorName, count, totalMinor }) => ({
    value,
    label: collectorName,
    meta: `${amountText(totalMinor, organisation)} · ${receiptsText(count)}`,
  }));
  return (
    <Screen scroll={false} top={<DayPicker day={day} onChange={setDay} />}>
      <PagedList
        items={list.loading ? undefined : list.items}
        error={list.error}
        onRefresh={refresh}
        onMore={list.hasMore ? list.loadMore : undefined}
        loadingMore={list.loadingMore}
        keyOf={collection => collection.id}
        renderItem={collection => <CollectionCard collection={collection} withCollector />}
        header={
          <>
            <DataAgeLine of={list} />
            {!list.error && <ErrorNotice error={totals.error} onRetry={refresh} />}
            {totals.data && collectors.length > 0 && (
              <>
                <ChoiceBox<string | undefined>
                  label="Collector"
                  options={[{ value: undefined, label: 'Everyone' }, ...options]}
                  value={collectorId}
                  onChange={setCollectorId}
                />
                <TakingsPanel label="Collected" takings={chosen ?? totals.data} />
              </>
            )}
          </>
        }
        empty={{
          icon: 'receipt-text-outline',
          title: 'No collections on this day',
          hint: 'A payment taken offline appears once that phone has sent it.',
        }}
      />
    </Screen>
  );
}
