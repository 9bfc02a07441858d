import { useEffect, useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { refreshCustomers, useCustomer } from '../../services/customers';
import { FieldFrame } from '../forms/FieldFrame';
import { PickerBox } from '../forms/PickerBox';
import type { Bound } from '../forms/useZodForm';
import { CustomerSheet } from './CustomerSheet';

interface Props<Values extends FieldValues, Parsed> extends Bound<Values, Parsed> {
  label?: string;
  hint?: string;
}

/** Holds a customer's id, or an empty string. */
export function CustomerField<Values extends FieldValues, Parsed>({
  control,
  name,
  label = 'Customer',
  hint,
}: Props<Values, Parsed>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const customer = useCustomer(field.value);
  const [open, setOpen] = useState(false);
  useEffect(() => {
    refreshCustomers();
  }, []);
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <PickerBox
        label={label}
        text={customer?.name}
        placeholder="Name, account or phone"
        icon="magnify"
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <CustomerSheet
          title={label}
          chosenId={field.value}
          onChoose={field.onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
