import type { ImportProgress } from '@workforce/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Panel } from '../../../shared';
import { corner, space, themedStyles } from '../../../theme';
import { countText } from '../wording';

export function ImportProgressPanel({
  progress: { done, total },
}: {
  progress: ImportProgress;
}): ReactElement {
  const styles = useStyles();
  const percent = total === 0 ? 0 : Math.floor((100 * done) / total);
  return (
    <Panel>
      <AppText variant="subtitle">Importing</AppText>
      <View
        role="progressbar"
        aria-label="Import progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <AppText tabular>
        {total === 0 ? 'Sending the file' : `${countText(done)} of ${countText(total)} rows`}
      </AppText>
      <AppText variant="meta">Stay on this screen to see which rows were skipped.</AppText>
    </Panel>
  );
}

const useStyles = themedStyles(palette => ({
  track: {
    height: space.sm,
    borderRadius: corner.pill,
    backgroundColor: palette.edge,
    overflow: 'hidden',
  },
  fill: { height: '100%', backgroundColor: palette.accent },
}));
