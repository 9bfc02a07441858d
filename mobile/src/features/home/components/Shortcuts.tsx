import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText, IconTile, Panel, Row } from '../../../shared';
import { space } from '../../../theme';
import type { Shortcut } from '../hooks/useHome';

export function Shortcuts({ shortcuts }: { shortcuts: Shortcut[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap gap="md" style={styles.grid}>
      {shortcuts.map(({ label, icon, tone, onPress }) => (
        <Panel key={label} onPress={onPress} style={[styles.card, { flexBasis: 130 * fontScale }]}>
          <IconTile icon={icon} tone={tone} size={44} />
          <AppText variant="strong">{label}</AppText>
        </Panel>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  card: { flexGrow: 1, gap: space.sm, padding: space.md },
});
