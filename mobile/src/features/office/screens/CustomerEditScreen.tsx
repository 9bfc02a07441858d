import { skipToken } from '@reduxjs/toolkit/query';
import type { Customer } from '@workforce/domain';
import type { ReactElement } from 'react';
import { useLoaded } from '../../../services/api';
import { useCustomerQuery } from '../../../services/api/endpoints/customers.api';
import { useAccount } from '../../../services/session';
import {
  Column,
  ErrorView,
  Panel,
  Screen,
  Skeleton,
  TextField,
  useRouteParams,
} from '../../../shared';
import { FormScreen } from '../components/FormScreen';
import { useCustomerForm } from '../hooks/useCustomerForm';

function CustomerFields({ customer }: { customer?: Customer }): ReactElement {
  const form = useCustomerForm(customer);
  const { control } = form;
  const { currency } = useAccount().organisation;
  return (
    <FormScreen title={customer ? 'Edit customer' : 'Add customer'} saveLabel="Save" form={form}>
      <Panel>
        <Column gap="lg">
          <TextField
            control={control}
            name="name"
            label="Name"
            autoCapitalize="words"
            autoComplete="off"
          />
          <TextField
            control={control}
            name="accountNo"
            label="Account number"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <TextField
            control={control}
            name="phone"
            label="Phone"
            inputMode="tel"
            autoComplete="off"
          />
          <TextField control={control} name="addressText" label="Address" autoComplete="off" />
          <TextField
            control={control}
            name="coordinates"
            label="Coordinates"
            hint="Like 23.8103, 90.4125. If empty, field staff are asked to capture them"
            keyboardType="numbers-and-punctuation"
          />
          <TextField
            control={control}
            name="balanceDueMinor"
            label={`Balance due (${currency})`}
            hint="With a minus for credit"
            keyboardType="numbers-and-punctuation"
          />
        </Column>
      </Panel>
    </FormScreen>
  );
}

export function CustomerEditScreen(): ReactElement {
  const { customerId } = useRouteParams<'OfficeCustomerEdit'>();
  const { data, error, refresh } = useLoaded(useCustomerQuery(customerId ?? skipToken));
  if (customerId && !data) {
    return <Screen>{error ? <ErrorView error={error} onRetry={refresh} /> : <Skeleton />}</Screen>;
  }
  return <CustomerFields key={customerId} customer={data} />;
}
