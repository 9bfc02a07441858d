import type { Team } from '@workforce/domain';
import { type ReactElement, useState } from 'react';
import { useStaffQuery } from '../../../services/api/endpoints/staff.api';
import { useTeams } from '../../../services/records';
import { ActionButton, Icon, PagedList, RecordCard, Screen } from '../../../shared';
import { useListPaging } from '../../../shared/work';
import { TeamPrompt } from '../components/TeamPrompt';
import { counted } from '../wording';

export function TeamsScreen(): ReactElement {
  const paging = useListPaging(useTeams());
  const staff = useStaffQuery().data;
  const [edited, setEdited] = useState<Partial<Team> | null>(null);
  const sizeOf = ({ id }: Team): string | undefined =>
    staff &&
    counted(
      staff.filter(user => user.active && user.teamIds.includes(id)).length,
      'person',
      'people',
    );

  return (
    <Screen
      scroll={false}
      footer={<ActionButton icon="plus" label="Add team" onPress={() => setEdited({})} />}
    >
      <PagedList
        {...paging}
        keyOf={team => team.id}
        empty={{
          icon: 'account-multiple-outline',
          title: 'No teams yet',
          hint: 'Every ticket belongs to a team. Add one for each area or trade.',
        }}
        renderItem={team => (
          <RecordCard
            icon="account-multiple-outline"
            tone="info"
            title={team.name}
            meta={sizeOf(team)}
            trailing={<Icon name="pencil-outline" tone="muted" />}
            onPress={() => setEdited(team)}
          />
        )}
      />
      {edited && <TeamPrompt team={edited} onClose={() => setEdited(null)} />}
    </Screen>
  );
}
