import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Shimmer } from '../../services/device/Shimmer';
import { corner, space, themedStyles, usePalette } from '../../theme';
import { Panel } from '../components/layout';

/** Grey cards in the shape of the records that are on their way. */
export function Skeleton({ rows = 4 }: { rows?: number }): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: rows }, (_, row) => (
        <Panel key={row} style={styles.card}>
          <Shimmer colour={palette.well} highlight={palette.card}>
            <View style={styles.row}>
              <View style={styles.tile} />
              <View style={styles.lines}>
                <View style={styles.title} />
                <View style={styles.meta} />
              </View>
            </View>
          </Shimmer>
        </Panel>
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  list: { gap: space.sm },
  card: { padding: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  tile: { width: 40, height: 40, borderRadius: corner.md, backgroundColor: palette.well },
  lines: { flex: 1, gap: space.sm },
  title: { width: '70%', height: 14, borderRadius: corner.sm, backgroundColor: palette.well },
  meta: { width: '45%', height: 12, borderRadius: corner.sm, backgroundColor: palette.well },
}));
