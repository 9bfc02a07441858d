import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, IconTile, type IconName } from './Icon';
import { Column, Panel, Row } from './layout';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  meta?: string;
  icon?: IconName;
  tone?: Tone;
  /** Drawn at the end of the row; a tappable row has a chevron otherwise. */
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
}

/** A menu or settings row, for a `RowGroup`. */
export function ListRow({
  title,
  meta,
  icon,
  tone,
  trailing,
  onPress,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} size={34} />}
      <View style={styles.words}>
        <AppText style={styles.rowTitle}>{title}</AppText>
        {meta ? <AppText variant="meta">{meta}</AppText> : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" />)}
    </>
  );
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface RecordCardProps extends ListRowProps {
  /** Status chips, wrapped under the meta line. */
  chips?: ReactNode;
  children?: ReactNode;
}

/** With less room than this for the title, what trails it drops to the next line. */
const narrowestHeading = 110;

/** One record in a list. */
export function RecordCard({
  title,
  meta,
  icon,
  tone,
  trailing,
  chips,
  children,
  ...press
}: RecordCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Panel {...press} style={styles.card}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Column gap="xs" grow>
        <Row wrap style={styles.top}>
          <View style={[styles.heading, { flexBasis: narrowestHeading * fontScale }]}>
            <AppText variant="strong" style={styles.cardTitle}>
              {title}
            </AppText>
            {meta ? <AppText variant="meta">{meta}</AppText> : null}
          </View>
          {trailing}
        </Row>
        {children}
        {chips ? (
          <Row wrap style={styles.chips}>
            {chips}
          </Row>
        ) : null}
      </Column>
    </Panel>
  );
}

interface FactProps {
  label: string;
  value: string;
}

/** A label and its value, which drops to its own line when long. */
export function Fact({ label, value }: FactProps): ReactElement {
  return (
    <View style={styles.fact}>
      <AppText tone="muted">{label}</AppText>
      <AppText selectable style={[styles.rowTitle, styles.value]}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1, minWidth: 0 },
  // A name in a right-to-left script would otherwise sit at the far edge, away from its meta line.
  rowTitle: { fontWeight: '600', textAlign: 'left' },
  cardTitle: { textAlign: 'left' },
  card: { flexDirection: 'row', alignItems: 'flex-start', padding: space.md },
  heading: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  top: { alignItems: 'flex-start' },
  chips: { marginTop: space.xs },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
  value: { flexShrink: 1 },
});
