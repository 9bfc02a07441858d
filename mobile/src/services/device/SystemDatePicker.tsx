import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';

interface Props {
  mode: 'date' | 'time';
  value: Date;
  onPick: (date: Date) => void;
  onDismiss: () => void;
}

/** Android opens a dialog on mounting and answers once; iOS draws wheels and answers each turn. */
export function SystemDatePicker({ mode, value, onPick, onDismiss }: Props): ReactElement {
  // Android reopens its dialog at the first value whenever a handler changes, so they never do.
  const handlers = useRef({ onPick, onDismiss });
  handlers.current = { onPick, onDismiss };
  const pick = useCallback((_event: unknown, date: Date) => handlers.current.onPick(date), []);
  const dismiss = useCallback(() => handlers.current.onDismiss(), []);
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      display={Platform.OS === 'ios' ? 'spinner' : 'default'}
      onValueChange={pick}
      onDismiss={dismiss}
    />
  );
}
