import type { ReactElement } from 'react';
import {
  AppText,
  Avatar,
  Column,
  Icon,
  ListRow,
  Panel,
  roleNames,
  Row,
  RowGroup,
  Screen,
  Section,
  UnreadBadge,
} from '../../../shared';
import { useMore } from '../hooks/useMore';

export function MoreScreen(): ReactElement {
  const { account, groups, badges, open } = useMore();
  const { user, organisation } = account;
  return (
    <Screen>
      <Panel onPress={() => open('Profile')}>
        <Row gap="md">
          <Avatar name={user.name} size={48} />
          <Column gap="xs" grow>
            <AppText variant="subtitle">{user.name}</AppText>
            <AppText variant="meta">
              {roleNames[user.role]} · {organisation.name}
            </AppText>
            <AppText variant="label" tone="accent">
              Profile and settings
            </AppText>
          </Column>
          <Icon name="chevron-right" />
        </Row>
      </Panel>
      {groups.map(({ title, tone, entries }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {entries.map(entry => (
              <ListRow
                key={entry.route}
                title={entry.title}
                icon={entry.icon}
                tone={tone}
                trailing={
                  <Row>
                    <UnreadBadge count={badges[entry.route] ?? 0} />
                    <Icon name="chevron-right" />
                  </Row>
                }
                onPress={() => open(entry.route)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}
