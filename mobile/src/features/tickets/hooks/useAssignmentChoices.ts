import { useTeams } from '../../../services/records';
import type { Choice } from '../../../shared';
import { useStaffChoices } from '../../../shared/work';

interface Source<Value> {
  options: readonly Choice<Value>[] | undefined;
  loadError?: unknown;
  onRetry?: () => unknown;
  emptyText?: string;
}

const nobody: Choice<null> = { value: null, label: 'Unassigned', meta: 'Left for the team' };

export function useAssignmentChoices(): { people: Source<string | null>; teams: Source<string> } {
  const staff = useStaffChoices();
  const { items, loading, error, refresh } = useTeams();
  return {
    people: { ...staff, options: staff.options && [nobody, ...staff.options] },
    teams: {
      options: loading ? undefined : items.map(team => ({ value: team.id, label: team.name })),
      loadError: error,
      onRetry: refresh,
      emptyText: 'There are no teams yet. The owner adds them under More, Teams.',
    },
  };
}
