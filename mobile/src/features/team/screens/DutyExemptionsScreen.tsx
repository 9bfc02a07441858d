import type { ReactElement } from 'react';
import {
  ErrorNotice,
  Notice,
  PagedList,
  RowGroup,
  Screen,
  SearchField,
  SwitchRow,
  roleNames,
} from '../../../shared';
import { useExemptions } from '../hooks/useExemptions';

export function DutyExemptionsScreen(): ReactElement {
  const { staff, people, search, setSearch, saving, failure, setExempt } = useExemptions();
  return (
    <Screen
      scroll={false}
      top={<SearchField label="Search staff" value={search} onChange={setSearch} />}
      footer={failure && <ErrorNotice error={failure} />}
    >
      <PagedList
        items={people}
        keyOf={user => user.id}
        renderItem={user => (
          <RowGroup>
            <SwitchRow
              inset
              label={user.name}
              hint={`${roleNames[user.role]}${user.fenceExempt ? ' · exempt' : ''}`}
              value={user.fenceExempt}
              disabled={saving.includes(user.id)}
              onChange={value => setExempt(user, value)}
            />
          </RowGroup>
        )}
        empty={{ icon: 'account-search-outline', title: 'Nobody by that name' }}
        error={staff.error}
        onRefresh={staff.refresh}
        header={
          <Notice message="From their next check-in, leaving the work area does not stop an exempt person’s duty. The hour limit still does. Each switch saves at once." />
        }
      />
    </Screen>
  );
}
