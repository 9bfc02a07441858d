import {
  customerChangesSchema,
  customerFeedQuerySchema,
  customerFeedSchema,
  customerQuerySchema,
  customerSchema,
  idParamsSchema,
  newCustomerSchema,
  pageSchema,
} from '@workforce/domain';
import { type Route, route } from '../../http';
import { listCustomers, readFeed, requireCustomer } from './queries';
import { searchCustomers } from './search';
import { addCustomer, changeCustomer } from './writes';

export const customerRoutes: Route[] = [
  route({
    call: 'GET /customers',
    summary: 'List customers by name, or search by name, account number or phone',
    access: 'staff',
    query: customerQuerySchema,
    returns: pageSchema(customerSchema),
    handle: ({ tx, query }) =>
      query.search ? searchCustomers(tx, query.search, query) : listCustomers(tx, query),
  }),
  route({
    call: 'GET /customers/changes',
    summary: "Customers added or changed since an earlier answer, for a phone's offline copy",
    access: 'staff',
    query: customerFeedQuerySchema,
    returns: customerFeedSchema,
    handle: ({ tx, query }) => readFeed(tx, query),
  }),
  route({
    call: 'GET /customers/:id',
    summary: 'Read a customer',
    access: 'staff',
    params: idParamsSchema,
    returns: customerSchema,
    handle: ({ tx, params }) => requireCustomer(tx, params.id),
  }),
  route({
    call: 'POST /customers',
    summary: 'Add a customer',
    access: 'manager',
    body: newCustomerSchema,
    returns: customerSchema,
    handle: ({ tx, body, now }) => addCustomer(tx, body, now),
  }),
  route({
    call: 'PATCH /customers/:id',
    summary: 'Edit, deactivate or reactivate a customer',
    access: 'manager',
    params: idParamsSchema,
    body: customerChangesSchema,
    returns: customerSchema,
    handle: ({ tx, params, body, now }) => changeCustomer(tx, params.id, body, now),
  }),
];
