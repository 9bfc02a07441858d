import { type Team, type TeamInput, teamInputSchema } from '@workforce/domain';
import { useSaveTeamMutation } from '../../../services/api/endpoints/office.api';
import { useZodForm } from '../../../shared';
import { type Submission, useSubmission } from './useSubmission';

export function useTeamForm(team: Partial<Team>, onDone: () => void): Submission<TeamInput> {
  const form = useZodForm(teamInputSchema, { name: team.name ?? '' });
  const [saveTeam] = useSaveTeamMutation();
  return useSubmission(form, async ({ name }) => {
    await saveTeam({ id: team.id, name }).unwrap();
    onDone();
  });
}
