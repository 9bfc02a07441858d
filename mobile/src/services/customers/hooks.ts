import type { Customer } from '@workforce/domain';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import type { CopyState } from './customerCopy';
import { keepCustomersFresh, readCopyState, watchCopyState } from './following';

const useCopyState = (): CopyState | null => useSyncExternalStore(watchCopyState, readCopyState);

function withReceipts(customer: Customer, state: CopyState | null): Customer {
  const balanceDueMinor = state?.receipted.get(customer.id);
  return balanceDueMinor === undefined ? customer : { ...customer, balanceDueMinor };
}

/** Call once under the signed-in tree. */
export function useCustomerCopy(): void {
  useEffect(keepCustomersFresh, []);
}

export function useCustomer(id: string | null | undefined): Customer | undefined {
  const state = useCopyState();
  return useMemo(() => {
    const customer = id ? state?.directory.get(id) : undefined;
    return customer && withReceipts(customer, state);
  }, [id, state]);
}

export interface CustomerMatches {
  /** Undefined until some of the copy is there. */
  items: Customer[] | undefined;
  /** How many customers the phone holds, and whether that is all of them. */
  size: number;
  whole: boolean;
  /** Set only while the copy is not whole; a whole one serves offline. */
  error: unknown;
}

export function useCustomerMatches(text: string): CustomerMatches {
  const state = useCopyState();
  return useMemo(() => {
    const { directory, whole = false, error = null } = state ?? {};
    const size = directory?.size ?? 0;
    const found = whole || size > 0 ? directory?.search(text) : undefined;
    const items = found?.map(customer => withReceipts(customer, state));
    return { items, size, whole, error: whole ? null : error };
  }, [state, text]);
}
