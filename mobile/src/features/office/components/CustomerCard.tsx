import type { CustomerFields } from '@workforce/domain';
import type { ReactElement } from 'react';
import { useAccount } from '../../../services/session';
import { RecordCard, StatusChip } from '../../../shared';
import { balanceText } from '../wording';

interface Props {
  customer: CustomerFields;
  onPress?: () => void;
}

export function CustomerCard({ customer, onPress }: Props): ReactElement {
  const { organisation } = useAccount();
  const { name, accountNo, phone, addressText, balanceDueMinor, active, lat } = customer;
  return (
    <RecordCard
      icon="home-account"
      tone={active ? 'info' : 'neutral'}
      title={name}
      meta={[accountNo, phone, addressText].filter(Boolean).join(' · ')}
      onPress={onPress}
      chips={
        <>
          {!active && <StatusChip label="Inactive" tone="neutral" />}
          <StatusChip
            label={balanceText(balanceDueMinor, organisation)}
            tone={balanceDueMinor > 0 ? 'progress' : 'success'}
          />
          {lat === null && (
            <StatusChip label="No location" tone="neutral" icon="map-marker-question-outline" />
          )}
        </>
      }
    />
  );
}
