import { type Visit, isManager } from '@workforce/domain';
import { useState } from 'react';
import type { Freshness } from '../../../services/api';
import { type Shown, useVisits } from '../../../services/records';
import { useAccount } from '../../../services/session';
import { type ListPaging, useListPaging } from '../../../shared/work';

export interface VisitView {
  when: 'today' | 'upcoming';
  scope: 'mine' | 'team';
  onMap: boolean;
}

interface VisitList {
  manages: boolean;
  view: VisitView;
  change(changes: Partial<VisitView>): void;
  paging: ListPaging<Shown<Visit>>;
  freshness: Freshness;
}

export function useVisitList(): VisitList {
  const manages = isManager(useAccount().user.role);
  const [view, setView] = useState<VisitView>({
    when: 'today',
    scope: manages ? 'team' : 'mine',
    onMap: false,
  });
  const list = useVisits({ when: view.when, scope: manages ? view.scope : 'mine' });
  return {
    manages,
    view,
    change: changes => setView({ ...view, ...changes }),
    paging: useListPaging(list),
    freshness: list,
  };
}
