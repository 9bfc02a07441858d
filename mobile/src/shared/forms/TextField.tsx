import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../../theme';
import { IconAction } from '../components/ActionButton';
import { Icon } from '../components/Icon';
import { FieldFrame, useFieldStyles, type FieldWords } from './FieldFrame';
import type { Bound } from './useZodForm';

interface TextBoxProps extends FieldWords, Omit<TextInputProps, 'style'> {
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A labelled input that is not bound to a form. */
export function TextBox({
  label,
  hint,
  error,
  trailing,
  onBlur,
  ...input
}: TextBoxProps): ReactElement {
  const styles = useFieldStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          error ? styles.invalid : null,
          input.readOnly && styles.locked,
        ]}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={palette.muted}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

type TextFieldProps<Values extends FieldValues, Parsed> = Bound<Values, Parsed> &
  Omit<TextBoxProps, 'value' | 'onChangeText' | 'error' | 'ref'>;

export function TextField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...box
}: TextFieldProps<Values, Parsed>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextBox
      {...box}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function PasswordField<Values extends FieldValues, Parsed>(
  props: TextFieldProps<Values, Parsed>,
): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      secureTextEntry={!shown}
      trailing={
        <IconAction
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={`${shown ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          tone="muted"
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactElement {
  const styles = useFieldStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, styles.search, focused && styles.focused]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value ? (
        <IconAction
          icon="close-circle"
          label="Clear search"
          tone="muted"
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
}
