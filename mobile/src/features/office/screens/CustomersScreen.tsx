import type { ReactElement } from 'react';
import {
  ActionButton,
  type EmptyViewProps,
  PagedList,
  Row,
  Screen,
  SearchField,
  useAppNavigation,
} from '../../../shared';
import { CustomerCard } from '../components/CustomerCard';
import { useCustomerList } from '../hooks/useCustomerList';

const NO_MATCH: EmptyViewProps = {
  icon: 'account-search-outline',
  title: 'Nobody matches',
  hint: 'Try the start of a name, an account number or a phone.',
};
const NONE: EmptyViewProps = {
  icon: 'home-account',
  title: 'No customers yet',
  hint: 'Import your list, or add them one by one.',
};

export function CustomersScreen(): ReactElement {
  const { search, setSearch, paging } = useCustomerList();
  const navigation = useAppNavigation();
  return (
    <Screen
      scroll={false}
      top={
        <SearchField label="Name, account number or phone" value={search} onChange={setSearch} />
      }
      footer={
        <Row wrap>
          <ActionButton
            kind="outline"
            label="Import"
            onPress={() => navigation.navigate('OfficeImport')}
          />
          <ActionButton
            grow
            icon="plus"
            label="Add customer"
            onPress={() => navigation.navigate('OfficeCustomerEdit')}
          />
        </Row>
      }
    >
      <PagedList
        {...paging}
        keyOf={customer => customer.id}
        empty={search.trim() ? NO_MATCH : NONE}
        renderItem={customer => (
          <CustomerCard
            customer={customer}
            onPress={() => navigation.navigate('OfficeCustomer', { customerId: customer.id })}
          />
        )}
      />
    </Screen>
  );
}
