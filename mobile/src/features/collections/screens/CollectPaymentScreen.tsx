import { PAYMENT_METHODS, moneyText } from '@workforce/domain';
import type { ReactElement } from 'react';
import { useAccount } from '../../../services/state';
import {
  ActionButton,
  AppText,
  Fact,
  Notice,
  Panel,
  PillField,
  Screen,
  TextField,
} from '../../../shared';
import { CustomerField } from '../../../shared/customers';
import { ConfirmPayment } from '../components/ConfirmPayment';
import { useCollectPayment } from '../hooks/useCollectPayment';
import { methodNames } from '../wording';

const METHODS = PAYMENT_METHODS.map(value => ({ value, label: methodNames[value] }));

export function CollectPaymentScreen(): ReactElement {
  const { organisation } = useAccount();
  const { control, customer, dueMinor, payment, saving, error, review, edit, confirm } =
    useCollectPayment();
  return (
    <Screen footer={<ActionButton label="Continue" onPress={review} />}>
      <Panel>
        <CustomerField control={control} name="customerId" />
        {customer && (
          <>
            <AppText variant="meta">
              {[customer.accountNo, customer.phone, customer.addressText]
                .filter(Boolean)
                .join(' · ')}
            </AppText>
            <Fact label="Due" value={moneyText(dueMinor, organisation)} />
          </>
        )}
      </Panel>
      {customer?.active === false && (
        <Notice
          tone="warning"
          title="Inactive customer"
          message="The payment will be rejected unless a manager makes them active again."
        />
      )}
      <Panel>
        <TextField
          control={control}
          name="amountMinor"
          label={`Amount (${organisation.currency})`}
          inputMode="decimal"
          autoComplete="off"
          onSubmitEditing={review}
        />
        <PillField control={control} name="method" label="Method" options={METHODS} />
        <TextField
          control={control}
          name="note"
          label="Note"
          hint="Optional. Printed on the receipt."
          multiline
        />
      </Panel>
      {payment && customer && (
        <ConfirmPayment
          payment={payment}
          customer={customer}
          dueMinor={dueMinor}
          saving={saving}
          error={error}
          onConfirm={confirm}
          onEdit={edit}
        />
      )}
    </Screen>
  );
}
