import { skipToken } from '@reduxjs/toolkit/query/react';
import { isManager } from '@workforce/domain';
import { useMemo } from 'react';
import { useLoaded } from '../../services/api';
import { useStaffQuery } from '../../services/api/endpoints/staff.api';
import { useTeams } from '../../services/records';
import { useAccount } from '../../services/session';
import type { Choice, ChoiceSource } from '../forms/ChoiceSheet';
import { roleNames } from '../names';

/** Those whom the user may give work to: anyone active for a manager, else only themselves. */
export function useStaffChoices(): ChoiceSource<string> {
  const { user } = useAccount();
  const manages = isManager(user.role);
  const { data, error, refresh } = useLoaded(useStaffQuery(manages ? undefined : skipToken));
  const teams = useTeams().items;
  const options = useMemo(
    () =>
      (manages ? data : [user])
        ?.filter(person => person.active)
        .map((person): Choice<string> => {
          const own = teams.filter(team => person.teamIds.includes(team.id));
          const meta = [roleNames[person.role], ...own.map(team => team.name)].join(' · ');
          return { value: person.id, label: person.name, meta };
        }),
    [data, manages, teams, user],
  );
  return { options, loadError: error, onRetry: refresh };
}
