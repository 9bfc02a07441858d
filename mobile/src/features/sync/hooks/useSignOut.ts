import { useEffect, useRef, useState } from 'react';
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

export function useSignOut(asking: boolean): SignOut {
  const onDuty = useAppSelector(state => selectOpenSession(state) !== null);
  const unsent = useOutboxSummary();
  const [checkingOut, setCheckingOut] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const stillAsking = useRef(asking);
  useEffect(() => {
    stillAsking.current = asking;
    return () => {
      stillAsking.current = false;
    };
  }, [asking]);

  async function checkOutAndSignOut(): Promise<void> {
    setCheckingOut(true);
    setFailure(null);
    try {
      await queueWork({ kind: 'checkOut' });
      await flushOutbox();
      // Anything left keeps the dialog open, now with its warning.
      const { waiting, rejected } = selectOutboxSummary(getStore().getState());
      if (stillAsking.current && waiting === 0 && rejected <= unsent.rejected) {
        await signOut();
      }
    } catch (error) {
      setFailure(toFailure(error));
    }
    setCheckingOut(false);
  }

  return { onDuty, unsent, checkingOut, failure, signOut, checkOutAndSignOut };
}
