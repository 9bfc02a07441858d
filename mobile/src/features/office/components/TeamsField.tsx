import type { NewUser } from '@workforce/domain';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTeams } from '../../../services/records';
import { ActionButton, CheckRow, ErrorNotice, FieldFrame, useAppNavigation } from '../../../shared';

export function TeamsField({ control }: { control: Control<NewUser> }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'teamIds' });
  const { items, loading, error, refresh } = useTeams();
  const navigation = useAppNavigation();
  const chosen = field.value ?? [];
  return (
    <FieldFrame
      label="Teams"
      hint="People see the tickets of their teams"
      error={fieldState.error?.message}
    >
      <ErrorNotice error={error} onRetry={refresh} />
      {items.map(({ id, name }) => (
        <CheckRow
          key={id}
          label={name}
          value={chosen.includes(id)}
          onChange={isIn =>
            field.onChange(isIn ? [...chosen, id] : chosen.filter(other => other !== id))
          }
        />
      ))}
      {items.length === 0 && !loading && !error && (
        <ActionButton
          kind="outline"
          icon="plus"
          label="Add the first team"
          onPress={() => navigation.navigate('OfficeTeams')}
        />
      )}
    </FieldFrame>
  );
}
