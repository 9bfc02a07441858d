import type { Customer } from '@workforce/domain';
import type { ReactElement } from 'react';
import { useLoaded } from '../../../services/api';
import { useCustomerQuery } from '../../../services/api/endpoints/customers.api';
import { useSaveCustomerMutation } from '../../../services/api/endpoints/office.api';
import { useAccount } from '../../../services/session';
import {
  ErrorNotice,
  ListRow,
  Loaded,
  RowGroup,
  Screen,
  useAppNavigation,
  useRouteParams,
} from '../../../shared';
import { CustomerPanel } from '../../../shared/work';
import { CustomerWork } from '../components/CustomerWork';
import { useActiveSwitch } from '../hooks/useActiveSwitch';
import { balanceText } from '../wording';

function Details({ customer }: { customer: Customer }): ReactElement {
  const { id, name, active, balanceDueMinor } = customer;
  const { organisation } = useAccount();
  const navigation = useAppNavigation();
  const [saveCustomer] = useSaveCustomerMutation();
  const { failure, flip } = useActiveSwitch(
    active,
    {
      title: `Deactivate ${name}?`,
      message: 'No payment can be taken from an inactive customer. Their history is kept.',
      icon: 'home-off-outline',
      tone: 'danger',
      confirmLabel: 'Deactivate',
    },
    next => saveCustomer({ id, active: next }).unwrap(),
  );
  return (
    <>
      <CustomerPanel customer={customer} />
      <RowGroup>
        <ListRow
          icon="cash"
          tone={balanceDueMinor > 0 ? 'progress' : 'success'}
          title={balanceText(balanceDueMinor, organisation)}
        />
        <ListRow
          icon="pencil-outline"
          tone="info"
          title="Edit"
          onPress={() => navigation.navigate('OfficeCustomerEdit', { customerId: id })}
        />
        <ListRow
          icon={active ? 'home-off-outline' : 'home-outline'}
          tone={active ? 'danger' : 'success'}
          title={active ? 'Deactivate' : 'Reactivate'}
          onPress={flip}
        />
      </RowGroup>
      <ErrorNotice error={failure} />
      <CustomerWork customer={customer} />
    </>
  );
}

export function CustomerScreen(): ReactElement {
  const { customerId } = useRouteParams<'OfficeCustomer'>();
  const { data, error, stale, refresh } = useLoaded(useCustomerQuery(customerId));
  return (
    <Screen onRefresh={refresh}>
      <ErrorNotice error={stale} onRetry={refresh} />
      <Loaded data={data} error={error} onRetry={refresh}>
        {customer => <Details customer={customer} />}
      </Loaded>
    </Screen>
  );
}
