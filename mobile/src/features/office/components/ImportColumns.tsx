import {
  COLUMN_ROLES,
  COLUMN_ROLE_LABELS,
  type ColumnRole,
  type ImportColumn,
} from '@workforce/domain';
import { type ReactElement, useState } from 'react';
import { AppText, ChoiceSheet, ListRow, RowGroup, Section, StatusChip } from '../../../shared';

const ROLES = COLUMN_ROLES.map(value => ({ value, label: COLUMN_ROLE_LABELS[value] }));

interface Props {
  columns: readonly ImportColumn[];
  disabled: boolean;
  onChange: (place: number, role: ColumnRole) => void;
}

export function ImportColumns({ columns, disabled, onChange }: Props): ReactElement {
  const [open, setOpen] = useState<number | null>(null);
  const nameOf = (place: number): string => columns[place]?.heading || `Column ${place + 1}`;
  return (
    <Section title="Columns">
      <AppText variant="meta">Tap a column to change what it is imported as.</AppText>
      <RowGroup>
        {columns.map(({ role, secret, example }, place) => (
          <ListRow
            key={place}
            title={nameOf(place)}
            meta={secret ? 'Passwords are never stored' : example}
            trailing={
              <StatusChip
                label={role === 'coordinates' ? 'Location' : COLUMN_ROLE_LABELS[role]}
                tone={role === 'skip' ? 'neutral' : 'info'}
                icon={secret ? 'lock-outline' : 'pencil-outline'}
              />
            }
            onPress={secret || disabled ? undefined : () => setOpen(place)}
          />
        ))}
      </RowGroup>
      {open !== null && (
        <ChoiceSheet
          visible
          title={`Import “${nameOf(open)}” as`}
          options={ROLES}
          value={columns[open]?.role}
          onChoose={({ value }) => onChange(open, value)}
          onClose={() => setOpen(null)}
        />
      )}
    </Section>
  );
}
