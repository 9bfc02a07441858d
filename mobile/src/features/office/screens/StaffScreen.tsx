import type { ReactElement } from 'react';
import {
  ActionButton,
  PagedList,
  RecordCard,
  Screen,
  SearchField,
  StatusChip,
  useAppNavigation,
} from '../../../shared';
import { usePostText, useStaffList } from '../hooks/useStaff';

export function StaffScreen(): ReactElement {
  const { data, error, stale, refresh, search, setSearch } = useStaffList();
  const postText = usePostText();
  const navigation = useAppNavigation();
  return (
    <Screen
      scroll={false}
      top={<SearchField label="Search staff" value={search} onChange={setSearch} />}
      footer={
        <ActionButton
          icon="plus"
          label="Add staff"
          onPress={() => navigation.navigate('OfficeStaffEdit')}
        />
      }
    >
      <PagedList
        items={data}
        error={error ?? stale}
        onRefresh={refresh}
        keyOf={user => user.id}
        empty={{
          icon: 'account-search-outline',
          title: 'Nobody matches',
          hint: 'Try a name, an e-mail or a number.',
        }}
        renderItem={user => (
          <RecordCard
            icon={user.active ? 'account-outline' : 'account-off-outline'}
            tone={user.active ? 'info' : 'neutral'}
            title={user.name}
            meta={postText(user)}
            trailing={user.active ? undefined : <StatusChip label="Disabled" tone="neutral" />}
            onPress={() => navigation.navigate('OfficeStaffMember', { userId: user.id })}
          />
        )}
      />
    </Screen>
  );
}
