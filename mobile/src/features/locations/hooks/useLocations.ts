import type { Customer, LocationTask } from '@workforce/domain';
import { useState } from 'react';
import type { Listed } from '../../../services/api';
import { useCustomer } from '../../../services/customers';
import { type Shown, type TaskFilter, useTasks } from '../../../services/records';
import { useRefreshOnReturn } from '../../../shared';

const FILTERS = {
  pending: {},
  mine: { scope: 'mine' },
  skipped: { status: 'skipped' },
  captured: { status: 'captured' },
} satisfies Record<string, TaskFilter>;

export type TaskView = keyof typeof FILTERS;

interface Locations {
  view: TaskView;
  setView(view: TaskView): void;
  /** The one customer that the list is narrowed to. */
  customer: Customer | undefined;
  setCustomerId(id: string | undefined): void;
  list: Listed<Shown<LocationTask>>;
  /** Then an empty pending list does not mean that every customer has a location. */
  hasSkipped: boolean;
}

export function useLocations(): Locations {
  const [view, setView] = useState<TaskView>('pending');
  const [customerId, setCustomerId] = useState<string>();
  const list = useTasks({ ...FILTERS[view], customerId });
  const skipped = useTasks({ status: 'skipped', limit: 1 });
  useRefreshOnReturn(list.refresh);
  const customer = useCustomer(customerId);
  return { view, setView, customer, setCustomerId, list, hasSkipped: skipped.items.length > 0 };
}
