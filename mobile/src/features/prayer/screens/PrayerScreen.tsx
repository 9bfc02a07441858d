import type { ReactElement } from 'react';
import { ActionButton, Notice, Screen, useAppNavigation } from '../../../shared';
import { CalculationSettings } from '../components/CalculationSettings';
import { PlaceGate } from '../components/PlaceGate';
import { ReminderSettings } from '../components/ReminderSettings';
import { Timetable } from '../components/Timetable';
import { usePrayer } from '../hooks/usePrayer';

export function PrayerScreen(): ReactElement {
  const navigation = useAppNavigation();
  const prayer = usePrayer();
  const { store, settings, context } = prayer;

  return (
    <Screen
      actions={
        <ActionButton
          kind="plain"
          icon="compass-outline"
          label="Qibla"
          onPress={() => navigation.navigate('Qibla')}
        />
      }
      footer={
        prayer.saveFailed && (
          <Notice
            tone="danger"
            message="Not saved, so this choice lasts only until the app closes. Free some space."
            action={{ label: 'Try again', onPress: () => store.choose({}) }}
          />
        )
      }
    >
      <PlaceGate prayer={prayer} purpose="The timetable depends on your location.">
        {(_place, placeRow) =>
          settings &&
          context && (
            <>
              <Timetable context={context} />
              {placeRow}
              <ReminderSettings
                reminders={settings.reminders}
                trouble={prayer.reminderTrouble}
                onChange={reminder => store.setReminder(reminder)}
              />
              <CalculationSettings convention={settings} onChange={pick => store.choose(pick)} />
            </>
          )
        }
      </PlaceGate>
    </Screen>
  );
}
