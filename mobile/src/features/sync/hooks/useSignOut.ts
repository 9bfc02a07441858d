import { useState } from 'react';
import { type Failure, toFailure } from '../../../services/api';
import {
  type OutboxSummary,
  flushOutbox,
  queueWork,
  selectOpenSession,
  selectOutboxSummary,
  useOutboxSummary,
} from '../../../services/outbox';
import { signOut } from '../../../services/session';
import { getStore, useAppSelector } from '../../../services/state';

interface SignOut {
  onDuty: boolean;
  unsent: OutboxSummary;
  checkingOut: boolean;
  failure: Failure | null;
  signOut(): void;
  checkOutAndSignOut(): void;
}

export function useSignOut(): SignOut {
  const onDuty = useAppSelector(state => selectOpenSession(state) !== null);
  const unsent = useOutboxSummary();
  const [checkingOut, setCheckingOut] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  async function checkOutAndSignOut(): Promise<void> {
    setCheckingOut(true);
    setFailure(null);
    try {
      await queueWork({ kind: 'checkOut' });
      await flushOutbox();
      // Anything left keeps the dialog open, now with its warning.
      if (selectOutboxSummary(getStore().getState()).waiting === 0) {
        await signOut();
      }
    } catch (error) {
      setFailure(toFailure(error));
    }
    setCheckingOut(false);
  }

  return { onDuty, unsent, checkingOut, failure, signOut, checkOutAndSignOut };
}
