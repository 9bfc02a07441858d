import type { Team } from '@workforce/domain';
import type { ReactElement } from 'react';
import { ErrorNotice, Prompt, TextField } from '../../../shared';
import { useTeamForm } from '../hooks/useTeamForm';

interface Props {
  /** Empty for a new team. */
  team: Partial<Team>;
  onClose: () => void;
}

export function TeamPrompt({ team, onClose }: Props): ReactElement {
  const { control, busy, refusal, submit } = useTeamForm(team, onClose);
  return (
    <Prompt
      visible
      icon="account-multiple-outline"
      title={team.id ? 'Rename the team' : 'New team'}
      confirmLabel="Save"
      busy={busy}
      onConfirm={submit}
      onCancel={onClose}
    >
      <TextField
        control={control}
        name="name"
        label="Team name"
        autoFocus
        onSubmitEditing={submit}
      />
      <ErrorNotice error={refusal} />
    </Prompt>
  );
}
