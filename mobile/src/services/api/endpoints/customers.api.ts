import type { Customer, CustomerQuery, Page } from '@workforce/domain';
import { type Cursor, paged, serverApi } from '../serverApi';

export const customersApi = serverApi.injectEndpoints({
  endpoints: build => ({
    customerSearch: build.infiniteQuery<Page<Customer>, Partial<CustomerQuery>, Cursor>({
      ...paged<Partial<CustomerQuery>>('/customers'),
      providesTags: ['Customer'],
      keepUnusedDataFor: 30,
    }),
    customer: build.query<Customer, string>({
      query: id => ({ url: `/customers/${id}` }),
      providesTags: ['Customer'],
    }),
  }),
});

export const { useCustomerSearchInfiniteQuery, useCustomerQuery } = customersApi;
