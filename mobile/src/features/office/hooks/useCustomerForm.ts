import {
  type Customer,
  type CustomerForm,
  type NewCustomer,
  customerFormOf,
  customerFormSchema,
  moneyText,
} from '@workforce/domain';
import { useMemo, useRef } from 'react';
import { toFailure } from '../../../services/api';
import { useSaveCustomerMutation } from '../../../services/api/endpoints/office.api';
import { useAccount } from '../../../services/session';
import { useAppNavigation, useFeedback, useLeaveGuard, useZodForm } from '../../../shared';
import { type Submission, changedOnly, useSubmission } from './useSubmission';

export function useCustomerForm(
  customer: Customer | undefined,
): Submission<CustomerForm, NewCustomer> {
  const { organisation } = useAccount();
  const schema = useMemo(() => customerFormSchema(organisation), [organisation]);
  const form = useZodForm(schema, customerFormOf(customer, organisation));
  const { isDirty, dirtyFields } = form.formState;
  const seenBalance = useRef(customer?.balanceDueMinor);
  const [saveCustomer] = useSaveCustomerMutation();
  const markSaved = useLeaveGuard(isDirty);
  const navigation = useAppNavigation();
  const { toast } = useFeedback();

  async function add(fields: NewCustomer): Promise<void> {
    const { id } = await saveCustomer(fields).unwrap();
    markSaved();
    navigation.replace('OfficeCustomer', { customerId: id });
  }

  async function edit(id: string, fields: NewCustomer): Promise<void> {
    const { data, error } = await saveCustomer({
      id,
      ...changedOnly(fields, dirtyFields),
      ...(dirtyFields.coordinates && { lat: fields.lat, lng: fields.lng }),
      ...(dirtyFields.balanceDueMinor && { expectedBalanceMinor: seenBalance.current }),
    });
    if (!data) {
      const failure = toFailure(error);
      const { balanceDueMinor } = failure.details;
      if (typeof balanceDueMinor !== 'number') throw failure;
      seenBalance.current = balanceDueMinor;
      const now = moneyText(balanceDueMinor, organisation);
      throw {
        ...failure,
        message: `${failure.message}. It is now ${now}. Save again to replace it`,
      };
    }
    markSaved();
    toast('Saved');
    navigation.goBack();
  }

  return useSubmission(form, fields => (customer ? edit(customer.id, fields) : add(fields)));
}
