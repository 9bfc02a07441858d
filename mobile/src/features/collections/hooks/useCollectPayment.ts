import {
  type Currency,
  type Customer,
  type PaymentMethod,
  newCollectionSchema,
  parseCollectionAmount,
  remainingDue,
} from '@workforce/domain';
import { useMemo, useRef, useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { type Failure, toFailure } from '../../../services/api';
import { useCustomer } from '../../../services/customers';
import { queueWork, selectUnsentMinor } from '../../../services/outbox';
import { useAccount, useAppSelector } from '../../../services/state';
import { useAppNavigation, useLeaveGuard, useRouteParams, useZodForm } from '../../../shared';

interface Typed {
  customerId: string;
  amountMinor: string;
  method: PaymentMethod;
  note?: string | null;
}
export type Payment = Omit<Typed, 'amountMinor'> & { amountMinor: number };

const NO_CUSTOMER = 'Choose a customer';

function paymentSchema(money: Currency): z.ZodType<Payment, Typed> {
  return newCollectionSchema.pick({ method: true, note: true }).extend({
    customerId: z.string().min(1, NO_CUSTOMER),
    amountMinor: z.string().transform((text, context) => {
      try {
        return parseCollectionAmount(text, money);
      } catch (error) {
        context.addIssue(toFailure(error).message);
        return z.NEVER;
      }
    }),
  });
}

interface CollectPayment {
  control: Control<Typed, unknown, Payment>;
  customer: Customer | undefined;
  /** Less this phone's payments that the server has not yet seen. */
  dueMinor: number;
  /** What the confirm step is asking about. */
  payment: Payment | null;
  saving: boolean;
  error: Failure | null;
  review(): void;
  edit(): void;
  confirm(): Promise<void>;
}

export function useCollectPayment(): CollectPayment {
  const navigation = useAppNavigation();
  const { organisation } = useAccount();
  const schema = useMemo(() => paymentSchema(organisation), [organisation]);
  const form = useZodForm(schema, {
    customerId: useRouteParams<'CollectPayment'>()?.customerId ?? '',
    amountMinor: '',
    method: 'cash',
    note: '',
  });
  const { control } = form;
  const [customerId, amount, note] = useWatch({
    control,
    name: ['customerId', 'amountMinor', 'note'],
  });
  const customer = useCustomer(customerId);
  const unsentMinor = useAppSelector(state => selectUnsentMinor(state, customerId));
  const markSaved = useLeaveGuard(Boolean(amount || note));
  const [payment, setPayment] = useState<Payment | null>(null);
  const [saving, setSaving] = useState(false);
  const [error, setError] = useState<Failure | null>(null);
  // A second tap can land before the button has redrawn, and would be a second payment.
  const taken = useRef(false);

  const review = form.handleSubmit(checked => {
    if (!customer) {
      return form.setError('customerId', { message: NO_CUSTOMER });
    }
    Keyboard.dismiss();
    setError(null);
    setPayment(checked);
  });

  async function confirm(): Promise<void> {
    if (taken.current || !payment || !customer) {
      return;
    }
    taken.current = true;
    setSaving(true);
    try {
      const collectionId = await queueWork({ kind: 'collection', customer, ...payment });
      setPayment(null);
      markSaved();
      navigation.replace('Receipt', { collectionId });
    } catch (failure) {
      taken.current = false;
      setSaving(false);
      setError(toFailure(failure));
    }
  }

  return {
    control,
    customer,
    dueMinor: remainingDue(customer?.balanceDueMinor ?? 0, unsentMinor),
    payment,
    saving,
    error,
    review: () => review(),
    edit: () => taken.current || setPayment(null),
    confirm,
  };
}
