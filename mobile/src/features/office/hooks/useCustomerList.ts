import type { Customer } from '@workforce/domain';
import { useState } from 'react';
import { useListed } from '../../../services/api';
import { useCustomerSearchInfiniteQuery } from '../../../services/api/endpoints/customers.api';
import { useDebounced } from '../../../shared';
import { type ListPaging, useListPaging } from '../../../shared/work';

interface CustomerList {
  search: string;
  setSearch: (text: string) => void;
  paging: ListPaging<Customer>;
}

export function useCustomerList(): CustomerList {
  const [search, setSearch] = useState('');
  const settled = useDebounced(search).trim();
  const paging = useListPaging(useListed(useCustomerSearchInfiniteQuery({ search: settled })));
  return { search, setSearch, paging };
}
