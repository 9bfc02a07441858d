import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { SystemDatePicker } from '../../services/device/SystemDatePicker';
import { ActionButton } from '../components/ActionButton';
import { Sheet } from '../feedback/Sheet';
import { PickerBox } from './PickerBox';

export interface WallClockInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, in no zone; empty when not set. */
  value: string;
  onChange: (value: string) => void;
  invalid: boolean;
}

const modes = {
  date: { stored: 'YYYY-MM-DD', shown: 'D MMM YYYY', icon: 'calendar-outline' },
  time: { stored: 'HH:mm', shown: 'h:mm A', icon: 'clock-outline' },
} as const;

/** The phone's own date or time picker: a dialog on Android, wheels in a sheet on iOS. */
export function WallClockInput({
  mode,
  label,
  value,
  onChange,
  invalid,
}: WallClockInputProps): ReactElement {
  const { stored, shown, icon } = modes[mode];
  const [draft, setDraft] = useState<Date | null>(null);
  const close = (): void => setDraft(null);

  function accept(date: Date): void {
    close();
    onChange(moment(date).format(stored));
  }

  return (
    <>
      <PickerBox
        label={label}
        text={value ? moment(value, stored).format(shown) : undefined}
        icon={icon}
        invalid={invalid}
        onPress={() => setDraft(value ? moment(value, stored).toDate() : new Date())}
      />
      {draft &&
        (Platform.OS === 'android' ? (
          <SystemDatePicker mode={mode} value={draft} onPick={accept} onDismiss={close} />
        ) : (
          <Sheet
            visible
            title={label}
            onClose={close}
            footer={<ActionButton label="Done" onPress={() => accept(draft)} />}
          >
            <SystemDatePicker mode={mode} value={draft} onPick={setDraft} onDismiss={close} />
          </Sheet>
        ))}
    </>
  );
}
