import {
  type Priority,
  type Ticket,
  type TicketQuery,
  type TicketStatus,
  isManager,
} from '@workforce/domain';
import { useCallback, useState } from 'react';
import type { Freshness } from '../../../services/api';
import { type Shown, type TicketFilter, useTickets } from '../../../services/records';
import { useAccount } from '../../../services/session';
import { type ListPaging, useListPaging } from '../../../shared/work';

export interface TicketView {
  scope: TicketQuery['scope'];
  status: TicketStatus | 'active' | 'all';
  priority: Priority | undefined;
}

export interface TicketList {
  view: TicketView;
  change(changes: Partial<TicketView>): void;
  paging: ListPaging<Shown<Ticket>>;
  freshness: Freshness;
}

function filterOf({ status, ...rest }: TicketView): TicketFilter {
  if (status === 'all') return rest;
  return status === 'active' ? { ...rest, active: true } : { ...rest, status };
}

export function useTicketList(): TicketList {
  const { role } = useAccount().user;
  const [view, setView] = useState<TicketView>({
    scope: isManager(role) ? 'team' : 'mine',
    status: 'active',
    priority: undefined,
  });
  const list = useTickets(filterOf(view));
  return {
    view,
    change: useCallback(changes => setView(last => ({ ...last, ...changes })), []),
    paging: useListPaging(list),
    freshness: list,
  };
}
