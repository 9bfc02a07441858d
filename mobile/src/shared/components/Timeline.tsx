import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { space, themedStyles, type Tone } from '../../theme';
import { AppText } from './AppText';
import { IconTile, type IconName } from './Icon';
import { Column } from './layout';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Who and when. */
  meta?: string;
  /** Ends the rail. */
  last?: boolean;
  children?: ReactNode;
}

/** One event on a rail. Put the entries in a plain `View`, so that the rail is unbroken. */
export function TimelineEntry({
  icon,
  tone = 'neutral',
  title,
  meta,
  last,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.entry}>
      <View style={styles.rail}>
        <IconTile icon={icon} tone={tone} size={24} round />
        {!last && <View style={styles.line} />}
      </View>
      <Column gap="xs" grow style={[styles.body, !last && styles.spaced]}>
        <AppText variant="label">{title}</AppText>
        {children}
        {meta ? <AppText variant="meta">{meta}</AppText> : null}
      </Column>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  entry: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: palette.edge },
  body: { paddingTop: 3 },
  spaced: { paddingBottom: space.lg },
}));
