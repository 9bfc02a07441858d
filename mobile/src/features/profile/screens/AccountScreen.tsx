import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  ActionButton,
  AppText,
  Avatar,
  Column,
  Fact,
  ListRow,
  Panel,
  roleNames,
  RowGroup,
  Screen,
  Section,
  SwitchRow,
  useAppNavigation,
} from '../../../shared';
import { space } from '../../../theme';
import { SignOutDialog } from '../../sync';
import { useProfile } from '../hooks/useProfile';

export function AccountScreen(): ReactElement {
  const { user, organisation, biometricSetting } = useProfile();
  const { navigate } = useAppNavigation();
  const [leaving, setLeaving] = useState(false);
  return (
    <Screen>
      <Panel>
        <Column gap="xs" style={styles.head}>
          <Avatar name={user.name} size={72} />
          <AppText variant="title" centred style={styles.spaced}>
            {user.name}
          </AppText>
          <AppText tone="muted" centred>
            {roleNames[user.role]}
          </AppText>
        </Column>
        <Fact label="Organisation" value={organisation.name} />
        <Fact label="Phone" value={user.phone ?? 'Not set'} />
        <Fact label="E-mail" value={user.email ?? 'Not set'} />
      </Panel>
      <RowGroup>
        <ListRow title="Duty history" icon="history" onPress={() => navigate('DutyHistory')} />
      </RowGroup>
      <Section title="Settings">
        <RowGroup>
          <SwitchRow
            inset
            label="Biometric unlock"
            icon="fingerprint"
            tone="info"
            {...biometricSetting}
          />
          <ListRow
            title="Printer"
            icon="printer-pos-outline"
            tone="info"
            onPress={() => navigate('PrinterSettings')}
          />
          <ListRow
            title="Change password"
            icon="lock-outline"
            tone="info"
            onPress={() => navigate('ChangePassword')}
          />
        </RowGroup>
      </Section>
      <ActionButton
        kind="tinted"
        icon="logout"
        label="Sign out"
        onPress={() => setLeaving(true)}
        style={styles.spaced}
      />
      <SignOutDialog visible={leaving} onClose={() => setLeaving(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'center', paddingVertical: space.sm },
  spaced: { marginTop: space.sm },
});
