import type { User } from '@workforce/domain';
import { useState } from 'react';
import { type Loaded, useLoaded } from '../../../services/api';
import { useStaffQuery } from '../../../services/api/endpoints/staff.api';
import { useTeams } from '../../../services/records';
import { roleNames } from '../../../shared';

/** A person's role and teams, as one line. */
export function usePostText(): (user: User) => string {
  const teams = useTeams().items;
  return ({ role, teamIds }) =>
    [
      roleNames[role],
      ...teams.filter(({ id }) => teamIds.includes(id)).map(({ name }) => name),
    ].join(' · ');
}

interface StaffList extends Loaded<User[]> {
  search: string;
  setSearch: (text: string) => void;
}

export function useStaffList(): StaffList {
  const staff = useLoaded(useStaffQuery());
  const [search, setSearch] = useState('');
  const wanted = search.trim().toLowerCase();
  const data = staff.data
    ?.filter(({ name, email, phone }) =>
      [name, email, phone].some(text => text?.toLowerCase().includes(wanted)),
    )
    .sort((one, other) => Number(other.active) - Number(one.active));
  return { ...staff, data, search, setSearch };
}

export function useStaffMember(
  userId: string | undefined,
): Omit<Loaded<User>, 'error'> & { error: unknown } {
  const query = useStaffQuery();
  const staff = useLoaded(query);
  const data = staff.data?.find(({ id }) => id === userId);
  const isUnknown = staff.data && !data && !query.isFetching;
  return {
    ...staff,
    data,
    error: isUnknown ? 'Nobody on the staff has this address' : staff.error,
  };
}
