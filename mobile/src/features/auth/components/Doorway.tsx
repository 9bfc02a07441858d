import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Column, IconTile, Panel, Screen, type IconName } from '../../../shared';
import { corner, space } from '../../../theme';

interface Props {
  icon: IconName;
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The centred card that stands before an account. */
export function Doorway({ icon, title, subtitle, children }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Screen header={<View style={{ height: top }} />}>
      <View style={styles.stage}>
        <Panel style={styles.card}>
          <Column gap="xs" style={styles.head}>
            <IconTile icon={icon} size={80} round solid />
            <AppText
              variant="heading"
              role="heading"
              centred
              maxFontSizeMultiplier={1.5}
              style={styles.title}
            >
              {title}
            </AppText>
            <AppText tone="muted" centred>
              {subtitle}
            </AppText>
          </Column>
          {children}
        </Panel>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  card: {
    width: '100%',
    maxWidth: 420,
    gap: space.lg,
    padding: space.xl,
    borderRadius: corner.panel,
  },
  head: { alignItems: 'center', paddingVertical: space.sm },
  title: { marginTop: space.sm },
});
