import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { PillFilter } from '../components/filters';
import { ChoiceSheet, type Choice, type ChoiceSource } from './ChoiceSheet';
import { FieldFrame, type FieldWords } from './FieldFrame';
import { PickerBox } from './PickerBox';
import type { Bound } from './useZodForm';

interface ChoiceBoxProps<Value> extends FieldWords, ChoiceSource<Value> {
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  /** Names the value when it is not among the options, as with a searched list. */
  valueLabel?: string;
}

/** A labelled choice, made in a sheet, that is not bound to a form. */
export function ChoiceBox<Value>({
  label,
  hint,
  error,
  value,
  onChange,
  placeholder,
  valueLabel,
  ...source
}: ChoiceBoxProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const [picked, setPicked] = useState<Choice<Value>>();
  const current = [picked, ...(source.options ?? [])].find(
    choice => choice && choice.value === value,
  );
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <PickerBox
        label={label}
        text={current?.label ?? valueLabel}
        placeholder={placeholder}
        icon="chevron-down"
        invalid={Boolean(error)}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet
        {...source}
        visible={open}
        title={label}
        value={value}
        onClose={() => setOpen(false)}
        onChoose={choice => {
          setPicked(choice);
          onChange(choice.value);
        }}
      />
    </FieldFrame>
  );
}

type ChoiceFieldProps<Values extends FieldValues, Parsed> = Bound<Values, Parsed> &
  Omit<ChoiceBoxProps<unknown>, 'value' | 'onChange' | 'error'>;

export function ChoiceField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...box
}: ChoiceFieldProps<Values, Parsed>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceBox<unknown>
      {...box}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

interface PillFieldProps<Values extends FieldValues, Parsed> extends Bound<Values, Parsed> {
  label: string;
  hint?: string;
  options: readonly Choice<unknown>[];
}

/** A choice among a few short options, all in sight. */
export function PillField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  options,
}: PillFieldProps<Values, Parsed>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <PillFilter<unknown>
        wrap
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
