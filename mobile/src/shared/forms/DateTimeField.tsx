import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Row } from '../components/layout';
import { useOrgTime } from '../time/orgTime';
import { FieldFrame, type FieldWords } from './FieldFrame';
import type { Bound } from './useZodForm';
import { WallClockInput } from './WallClockInput';

interface DateBoxProps extends FieldWords {
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  onChange: (day: string) => void;
}

export function DateBox({ value, onChange, ...words }: DateBoxProps): ReactElement {
  return (
    <FieldFrame {...words}>
      <WallClockInput
        mode="date"
        label={words.label}
        value={value}
        onChange={onChange}
        invalid={Boolean(words.error)}
      />
    </FieldFrame>
  );
}

type Props<Values extends FieldValues, Parsed> = Bound<Values, Parsed> & Omit<FieldWords, 'error'>;

export function DateField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...words
}: Props<Values, Parsed>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateBox
      {...words}
      value={field.value ?? ''}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

interface Halves {
  date: string;
  time: string;
}

/** Holds an ISO time, entered on the organisation's clock; empty until both halves are set. */
export function DateTimeField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...words
}: Props<Values, Parsed>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { at, dayKey } = useOrgTime();
  const [unfinished, setUnfinished] = useState<Halves>({ date: '', time: '' });
  const halves: Halves = field.value
    ? { date: dayKey(field.value), time: at(field.value).format('HH:mm') }
    : unfinished;

  function change(next: Halves): void {
    setUnfinished(next);
    field.onChange(next.date && next.time ? at(`${next.date}T${next.time}`).toISOString() : '');
  }

  return (
    <FieldFrame {...words} error={fieldState.error?.message}>
      <Row wrap>
        {(['date', 'time'] as const).map(mode => (
          <View key={mode} style={styles.half}>
            <WallClockInput
              mode={mode}
              label={`${words.label} ${mode}`}
              value={halves[mode]}
              onChange={value => change({ ...halves, [mode]: value })}
              invalid={fieldState.invalid}
            />
          </View>
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 140 } });
