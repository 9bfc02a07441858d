import { moneyText } from '@workforce/domain';
import type { ReactElement } from 'react';
import { useAccount } from '../../../services/state';
import { ActionButton, Notice, PagedList, Screen, useAppNavigation } from '../../../shared';
import { DataAgeLine, WaitingLine } from '../../sync';
import { CollectionCard } from '../components/CollectionCard';
import { DayPicker } from '../components/DayPicker';
import { TakingsPanel } from '../components/TakingsPanel';
import { useMyCollections } from '../hooks/useMyCollections';

export function CollectionsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { organisation } = useAccount();
  const { day, isToday, setDay, list, takings, rejected } = useMyCollections();
  return (
    <Screen
      scroll={false}
      top={<DayPicker day={day} onChange={setDay} />}
      footer={
        <ActionButton
          icon="cash-plus"
          label="Collect payment"
          onPress={() => navigation.navigate('CollectPayment')}
        />
      }
    >
      <PagedList
        items={list.loading ? undefined : list.items}
        error={list.error}
        onRefresh={list.refresh}
        loadingMore={list.loadingMore}
        keyOf={collection => collection.id}
        renderItem={collection => <CollectionCard collection={collection} />}
        header={
          <>
            <WaitingLine />
            <DataAgeLine of={list} />
            {takings && list.items.length > 0 && (
              <TakingsPanel label="You collected" takings={takings} />
            )}
            {rejected.count > 0 && (
              <Notice
                tone="danger"
                title={`${moneyText(rejected.totalMinor, organisation)} rejected`}
                message="It is not in the total. Settle it with your manager."
              />
            )}
          </>
        }
        empty={{
          icon: 'receipt-text-outline',
          title: isToday ? 'No collections yet' : 'No collections on this day',
          hint: isToday ? 'Payments that you take today appear here.' : undefined,
        }}
      />
    </Screen>
  );
}
