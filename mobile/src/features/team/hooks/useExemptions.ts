import type { User } from '@workforce/domain';
import { useState } from 'react';
import { type Failure, type Loaded, toFailure, useLoaded } from '../../../services/api';
import { useStaffQuery } from '../../../services/api/endpoints/staff.api';
import { teamApi } from '../../../services/api/endpoints/team.api';
import { refreshAccount, useAccount } from '../../../services/session';

interface Exemptions {
  staff: Loaded<User[]>;
  people: User[] | undefined;
  search: string;
  setSearch(text: string): void;
  saving: readonly string[];
  failure: Failure | null;
  setExempt(user: User, fenceExempt: boolean): Promise<void>;
}

export function useExemptions(): Exemptions {
  const me = useAccount().user.id;
  const staff = useLoaded(useStaffQuery());
  const [save] = teamApi.useSetFenceExemptMutation();
  const [search, setSearch] = useState('');
  const [saving, setSaving] = useState<string[]>([]);
  const [failure, setFailure] = useState<Failure | null>(null);
  // A switch moves at once, and moves back if the server refuses.
  const [chosen, setChosen] = useState<Record<string, boolean>>({});

  async function setExempt({ id }: User, fenceExempt: boolean): Promise<void> {
    setFailure(null);
    setChosen(all => ({ ...all, [id]: fenceExempt }));
    setSaving(ids => [...ids, id]);
    const { error } = await save({ id, fenceExempt });
    setSaving(ids => ids.filter(other => other !== id));
    if (error) {
      setChosen(all => ({ ...all, [id]: !fenceExempt }));
      setFailure(toFailure(error));
    } else if (id === me) {
      await refreshAccount();
    }
  }

  const words = search.trim().toLowerCase();
  const people = staff.data
    ?.filter(user => user.active && user.name.toLowerCase().includes(words))
    .map(user => ({ ...user, fenceExempt: chosen[user.id] ?? user.fenceExempt }));
  return { staff, people, search, setSearch, saving, failure, setExempt };
}
