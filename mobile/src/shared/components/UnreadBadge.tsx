import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corner, themedStyles } from '../../theme';
import { AppText } from './AppText';

interface Props {
  count: number;
  /** White, for the red band. */
  onBand?: boolean;
}

export function UnreadBadge({ count, onBand }: Props): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, onBand && styles.onBand]}>
      <AppText
        variant="caption"
        tone="onSolid"
        centred
        maxFontSizeMultiplier={1.3}
        style={onBand && styles.onBandText}
      >
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  badge: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: corner.pill,
    backgroundColor: palette.tones.accent.solid,
  },
  onBand: { backgroundColor: palette.onSolid },
  onBandText: { color: palette.band },
}));
