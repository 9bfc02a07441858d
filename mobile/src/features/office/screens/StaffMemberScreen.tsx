import type { User } from '@workforce/domain';
import { type ReactElement, useState } from 'react';
import { useSaveUserMutation } from '../../../services/api/endpoints/office.api';
import { useAccount } from '../../../services/session';
import {
  AppText,
  Avatar,
  Column,
  ErrorNotice,
  ListRow,
  Loaded,
  Panel,
  Row,
  RowGroup,
  Screen,
  StatusChip,
  useAppNavigation,
  useRouteParams,
} from '../../../shared';
import { HeldWork } from '../components/HeldWork';
import { PasswordResetPrompt } from '../components/PasswordResetPrompt';
import { useActiveSwitch } from '../hooks/useActiveSwitch';
import { usePostText, useStaffMember } from '../hooks/useStaff';

function Member({ user }: { user: User }): ReactElement {
  const { id, name, phone, email, active } = user;
  const navigation = useAppNavigation();
  const postText = usePostText();
  const isSelf = useAccount().user.id === id;
  const [resetting, setResetting] = useState(false);
  const [saveUser] = useSaveUserMutation();
  const { failure, flip } = useActiveSwitch(
    active,
    {
      title: `Disable ${name}?`,
      message:
        'They are signed out at once and their duty ends. You then see the work that they still hold.',
      icon: 'account-off-outline',
      tone: 'danger',
      confirmLabel: 'Disable',
    },
    next => saveUser({ id, active: next }).unwrap(),
  );

  return (
    <>
      <Panel>
        <Row gap="md">
          <Avatar name={name} size={56} />
          <Column gap="xs" grow>
            <AppText variant="subtitle">{name}</AppText>
            <AppText variant="meta">{postText(user)}</AppText>
            <AppText variant="meta" selectable>
              {[phone, email].filter(Boolean).join('\n')}
            </AppText>
            {!active && (
              <Row>
                <StatusChip label="Disabled" tone="neutral" />
              </Row>
            )}
          </Column>
        </Row>
      </Panel>
      <RowGroup>
        <ListRow
          icon="pencil-outline"
          tone="info"
          title="Edit"
          onPress={() => navigation.navigate('OfficeStaffEdit', { userId: id })}
        />
        <ListRow
          icon="lock-reset"
          tone="info"
          title={isSelf ? 'Change password' : 'Reset password'}
          onPress={() => (isSelf ? navigation.navigate('ChangePassword') : setResetting(true))}
        />
        <ListRow
          icon={active ? 'account-off-outline' : 'account-check-outline'}
          tone={active ? 'danger' : 'success'}
          title={active ? 'Disable account' : 'Enable account'}
          onPress={flip}
        />
      </RowGroup>
      <ErrorNotice error={failure} />
      <HeldWork user={user} />
      {resetting && <PasswordResetPrompt user={user} onClose={() => setResetting(false)} />}
    </>
  );
}

export function StaffMemberScreen(): ReactElement {
  const { data, error, refresh } = useStaffMember(useRouteParams<'OfficeStaffMember'>().userId);
  return (
    <Screen onRefresh={refresh}>
      <Loaded data={data} error={error} onRetry={refresh}>
        {user => <Member user={user} />}
      </Loaded>
    </Screen>
  );
}
