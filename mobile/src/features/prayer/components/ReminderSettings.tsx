import { MAX_REMINDER_OFFSET_MIN, PRAYER_LABELS } from '@workforce/domain';
import type { PrayerReminder } from '@workforce/domain';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { notifications } from '../../../services/device/notifications';
import { permissions } from '../../../services/device/permissions';
import type { ReminderTrouble } from '../../../services/prayer';
import { ListRow, Notice, PillFilter, RowGroup, Section, Sheet, SwitchRow } from '../../../shared';

const offsetText = (minutes: number): string =>
  minutes === 0 ? 'At prayer time' : `${minutes} min before`;

const OFFSETS = Array.from({ length: MAX_REMINDER_OFFSET_MIN + 1 }, (_, value) => ({
  value,
  label: String(value),
}));

const TROUBLES: Record<ReminderTrouble, ReactElement> = {
  not_allowed: (
    <Notice
      tone="danger"
      title="Notifications are off"
      message="Reminders cannot appear until you allow notifications for this app."
      action={{ label: 'Open settings', onPress: () => permissions.openSettings() }}
    />
  ),
  inexact: (
    <Notice
      tone="warning"
      title="Reminders may come late"
      message="The phone can hold them back unless you allow this app to set alarms."
      action={{ label: 'Allow alarms', onPress: () => notifications.openExactAlarmSettings() }}
    />
  ),
  failed: (
    <Notice
      tone="danger"
      title="Reminders could not be set"
      message="Switch one off and on to try again."
    />
  ),
};

interface RowProps {
  reminder: PrayerReminder;
  onChange: (reminder: PrayerReminder) => void;
}

function ReminderRow({ reminder, onChange }: RowProps): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const label = `${PRAYER_LABELS[reminder.prayer]} reminder`;
  const question = `Minutes before ${PRAYER_LABELS[reminder.prayer]}`;
  return (
    <View>
      <SwitchRow
        inset
        label={label}
        value={reminder.enabled}
        onChange={enabled => onChange({ ...reminder, enabled })}
      />
      {reminder.enabled && (
        <ListRow
          icon="bell-outline"
          title={offsetText(reminder.offsetMin)}
          accessibilityLabel={`${label}: ${offsetText(reminder.offsetMin)}`}
          onPress={() => setChoosing(true)}
        />
      )}
      <Sheet visible={choosing} title={question} onClose={() => setChoosing(false)}>
        <PillFilter
          wrap
          label={question}
          options={OFFSETS}
          value={reminder.offsetMin}
          onChange={offsetMin => {
            setChoosing(false);
            onChange({ ...reminder, offsetMin });
          }}
        />
      </Sheet>
    </View>
  );
}

interface Props {
  reminders: readonly PrayerReminder[];
  trouble: ReminderTrouble | null;
  onChange: (reminder: PrayerReminder) => void;
}

export function ReminderSettings({ reminders, trouble, onChange }: Props): ReactElement {
  async function change(changed: PrayerReminder): Promise<void> {
    // Asked first, because iOS drops what is scheduled before the answer.
    if (!reminders.some(({ enabled }) => enabled)) {
      await permissions.request('notifications').catch(console.warn);
    }
    onChange(changed);
  }

  return (
    <Section title="Reminders">
      {notifications.canSchedule ? (
        <>
          {trouble && TROUBLES[trouble]}
          <RowGroup>
            {reminders.map(reminder => (
              <ReminderRow key={reminder.prayer} reminder={reminder} onChange={change} />
            ))}
          </RowGroup>
        </>
      ) : (
        <Notice icon="cellphone" message="Reminders need the phone app." />
      )}
    </Section>
  );
}
