import { addDays, daySchema } from '@workforce/domain';
import { useState, type ReactElement } from 'react';
import { ActionButton, DateBox, IconAction, Prompt, Row, useOrgTime } from '../../../shared';

interface Props {
  day: string;
  onChange: (day: string) => void;
}

/** A step back or forward, or a tap on the day to jump to another. */
export function DayPicker({ day, onChange }: Props): ReactElement {
  const time = useOrgTime();
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string>();

  function close(): void {
    setTyped(null);
    setError(undefined);
  }

  function jump(): void {
    const { data } = daySchema.safeParse(typed);
    if (!data) {
      return setError('Choose a date');
    }
    close();
    onChange(data);
  }

  return (
    <Row>
      <IconAction
        icon="chevron-left"
        label="Previous day"
        onPress={() => onChange(addDays(day, -1))}
      />
      <ActionButton
        grow
        kind="plain"
        tone="neutral"
        icon="calendar-blank-outline"
        label={time.day(day)}
        accessibilityLabel={`Day: ${time.day(day)}`}
        onPress={() => setTyped(day)}
      />
      <IconAction
        icon="chevron-right"
        label="Next day"
        disabled={day >= time.dayKey(Date.now())}
        onPress={() => onChange(addDays(day, 1))}
      />
      <Prompt
        visible={typed !== null}
        icon="calendar-blank-outline"
        title="Go to a day"
        confirmLabel="Show"
        onConfirm={jump}
        onCancel={close}
      >
        <DateBox label="Date" value={typed ?? ''} onChange={setTyped} error={error} />
      </Prompt>
    </Row>
  );
}
