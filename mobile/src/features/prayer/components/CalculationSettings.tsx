import { PRAYER_METHOD_LABELS, PRAYER_METHODS } from '@workforce/domain';
import type { AsrSchool, PrayerChoices, PrayerConvention } from '@workforce/domain';
import type { ReactElement } from 'react';
import { ChoiceBox, FieldFrame, Panel, PillFilter, Section } from '../../../shared';

const METHODS = PRAYER_METHODS.map(value => ({ value, label: PRAYER_METHOD_LABELS[value] }));

const SCHOOLS: { value: AsrSchool; label: string }[] = [
  { value: 'standard', label: 'Standard' },
  { value: 'hanafi', label: 'Hanafi' },
];

interface Props {
  convention: PrayerConvention;
  onChange: (change: PrayerChoices) => void;
}

export function CalculationSettings({ convention, onChange }: Props): ReactElement {
  return (
    <Section title="Calculation">
      <Panel>
        <ChoiceBox
          label="Method"
          options={METHODS}
          value={convention.method}
          onChange={method => onChange({ method })}
        />
        <FieldFrame label="Asr school" hint="Standard is Shafi'i, Maliki and Hanbali.">
          <PillFilter
            wrap
            label="Asr school"
            options={SCHOOLS}
            value={convention.asrSchool}
            onChange={asrSchool => onChange({ asrSchool })}
          />
        </FieldFrame>
      </Panel>
    </Section>
  );
}
