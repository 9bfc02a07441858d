import { type Takings, amountText, moneyText } from '@workforce/domain';
import type { ReactElement } from 'react';
import { useAccount } from '../../../services/state';
import { AppText, Column, Panel } from '../../../shared';
import { receiptsText } from '../wording';

interface Props {
  label: string;
  takings: Takings;
}

export function TakingsPanel({ label, takings }: Props): ReactElement {
  const { organisation } = useAccount();
  const { count, totalMinor, cashMinor } = takings;
  const otherMinor = totalMinor - cashMinor;
  const parts = [
    receiptsText(count),
    cashMinor > 0 && `${amountText(cashMinor, organisation)} cash`,
    otherMinor > 0 && `${amountText(otherMinor, organisation)} other`,
  ];
  return (
    <Panel>
      <Column gap="xs">
        <AppText variant="label" tone="muted">
          {label}
        </AppText>
        <AppText variant="display" tabular>
          {moneyText(totalMinor, organisation)}
        </AppText>
        <AppText variant="meta">{parts.filter(Boolean).join(' · ')}</AppText>
      </Column>
    </Panel>
  );
}
