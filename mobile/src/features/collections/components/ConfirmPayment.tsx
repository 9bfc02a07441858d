import { type Customer, moneyText, remainingDue } from '@workforce/domain';
import type { ReactElement } from 'react';
import { useAccount } from '../../../services/state';
import { AppText, Column, ErrorNotice, Fact, Notice, Prompt } from '../../../shared';
import type { Payment } from '../hooks/useCollectPayment';
import { methodNames } from '../wording';

interface Props {
  payment: Payment;
  customer: Customer;
  dueMinor: number;
  saving: boolean;
  error: unknown;
  onConfirm: () => void;
  onEdit: () => void;
}

/** Shows the amount as it was understood, since a receipt cannot be changed afterwards. */
export function ConfirmPayment({
  payment: { amountMinor, method },
  customer,
  dueMinor,
  saving,
  error,
  onConfirm,
  onEdit,
}: Props): ReactElement {
  const { organisation } = useAccount();
  const money = (minor: number): string => moneyText(minor, organisation);
  return (
    <Prompt
      visible
      icon="cash-check"
      title="Confirm payment"
      confirmLabel="Confirm"
      cancelLabel="Edit"
      busy={saving}
      onConfirm={onConfirm}
      onCancel={onEdit}
    >
      <AppText variant="display" centred tabular>
        {money(amountMinor)}
      </AppText>
      <Column gap="sm">
        <Fact label="From" value={customer.name} />
        <Fact label="Account" value={customer.accountNo} />
        <Fact label="Method" value={methodNames[method]} />
        <Fact label="Due after this" value={money(remainingDue(dueMinor, amountMinor))} />
      </Column>
      {amountMinor > dueMinor && (
        <Notice
          tone="warning"
          message={`${money(amountMinor - dueMinor)} more than is due. It is kept as credit.`}
        />
      )}
      <ErrorNotice error={error} />
    </Prompt>
  );
}
