import type { ReactElement } from 'react';
import {
  ActionButton,
  DateField,
  ErrorNotice,
  Notice,
  Panel,
  PillField,
  PillFilter,
  Screen,
} from '../../../shared';
import { useHoursExport } from '../hooks/useHoursExport';

const LAYOUTS = [
  { value: 'person', label: 'Per person' },
  { value: 'session', label: 'Per session' },
] as const;

export function HoursExportScreen(): ReactElement {
  const { form, presets, preset, choosePreset, busy, failure, start } = useHoursExport();
  const { control } = form;
  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={failure} />
          <ActionButton label="Export CSV" icon="tray-arrow-down" busy={busy} onPress={start} />
        </>
      }
    >
      <Panel>
        <PillFilter
          wrap
          label="Period"
          options={presets.map(name => ({ value: name, label: name }))}
          value={preset}
          onChange={choosePreset}
        />
        <DateField control={control} name="from" label="First day" />
        <DateField control={control} name="to" label="Last day" />
        <PillField control={control} name="per" label="Rows" options={LAYOUTS} />
      </Panel>
      <Notice message="A session counts whole under the day it started. One that is still open adds no hours until it ends." />
    </Screen>
  );
}
