import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { corner, space, themedStyles } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface BoxProps {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

interface FlowProps extends BoxProps {
  gap?: keyof typeof space;
  /** Takes the room that its neighbours in a row leave. */
  grow?: boolean;
}

export function Column({ children, gap = 'md', grow, style }: FlowProps): ReactElement {
  const styles = useStyles();
  return <View style={[gaps[gap], grow && styles.grow, style]}>{children}</View>;
}

interface RowProps extends FlowProps {
  wrap?: boolean;
  spread?: boolean;
}

export function Row({ children, gap = 'sm', grow, wrap, spread, style }: RowProps): ReactElement {
  const styles = useStyles();
  const flow = [grow && styles.grow, wrap && styles.wrap, spread && styles.spread];
  return <View style={[styles.row, gaps[gap], flow, style]}>{children}</View>;
}

interface PanelProps extends BoxProps {
  onPress?: () => void;
  accessibilityLabel?: string;
}

/** A white card. */
export function Panel({ children, onPress, accessibilityLabel, style }: PanelProps): ReactElement {
  const styles = useStyles();
  const look = [styles.panel, styles.padded, style];
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={look}>
      {children}
    </Touchable>
  ) : (
    <View style={look}>{children}</View>
  );
}

/** A card of rows with a line between them. */
export function RowGroup({ children, style }: BoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.panel, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <View style={styles.rule} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface SectionProps extends BoxProps {
  title: string;
  action?: ReactNode;
}

export function Section({ title, action, children, style }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm" style={[styles.section, style]}>
      <Row spread wrap>
        <AppText variant="subtitle" role="heading" aria-level={2}>
          {title}
        </AppText>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const useStyles = themedStyles(palette => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  panel: {
    backgroundColor: palette.card,
    borderColor: palette.edge,
    borderWidth: 1,
    borderRadius: corner.lg,
  },
  padded: { padding: space.lg, gap: space.md },
  rule: { height: 1, marginHorizontal: space.lg, backgroundColor: palette.edge },
  section: { marginTop: space.sm },
}));
