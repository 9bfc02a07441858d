import { MINUTE_MS, OUTSIDE_LIMIT_MS } from '@workforce/domain';
import type { ReactElement } from 'react';
import { useStaffQuery } from '../../../services/api/endpoints/staff.api';
import {
  ActionButton,
  AppText,
  ErrorNotice,
  ListRow,
  Panel,
  RowGroup,
  Screen,
  Section,
  SwitchField,
  TextField,
  useAppNavigation,
} from '../../../shared';
import { FenceEditor } from '../components/FenceEditor';
import { useDutySettings } from '../hooks/useDutySettings';

export function DutySettingsScreen(): ReactElement {
  const settings = useDutySettings();
  const { form, fenceOn, busy, failure, save } = settings;
  const { control } = form;
  const { navigate } = useAppNavigation();
  const exempt = useStaffQuery().data?.filter(user => user.active && user.fenceExempt);

  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={failure} />
          <ActionButton label="Save settings" busy={busy} onPress={save} />
        </>
      }
    >
      <AppText variant="meta">
        The hour limit and the work area apply from each person’s next check-in.
      </AppText>
      <Panel>
        <TextField
          control={control}
          name="autoStopHours"
          label="Hour limit"
          hint="Duty stops by itself this many hours after check-in."
          inputMode="numeric"
        />
      </Panel>
      <Section title="Work area">
        <Panel>
          <SwitchField
            control={control}
            name="geofence.on"
            label="Stop duty outside a work area"
            hint={`After more than ${OUTSIDE_LIMIT_MS / MINUTE_MS} minutes outside. A doubtful position or a silent phone stops nobody.`}
          />
          {fenceOn && <FenceEditor settings={settings} />}
        </Panel>
        {fenceOn && (
          <RowGroup>
            <SwitchField
              inset
              control={control}
              name="pauseFenceDuringVisits"
              label="Pause during visits"
              hint="Travelling to a visit and working there do not count as outside."
            />
            <ListRow
              title="Exempt staff"
              meta={exempt && (exempt.length === 0 ? 'Nobody' : `${exempt.length} exempt`)}
              onPress={() => navigate('DutyExemptions')}
            />
          </RowGroup>
        )}
      </Section>
      <Section title="Location history">
        <Panel>
          <TextField
            control={control}
            name="pingRetentionDays"
            label="Days to keep positions"
            hint="Older trails are deleted. Sessions, and the evidence for each stop, are kept."
            inputMode="numeric"
          />
        </Panel>
      </Section>
    </Screen>
  );
}
