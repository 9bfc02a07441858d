import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corner, themedStyles } from '../../theme';
import { AppText } from './AppText';

interface Props {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 40 }: Props): ReactElement {
  const styles = useStyles();
  const words = name.trim().split(/\s+/).slice(0, 2);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <AppText variant={size >= 64 ? 'heading' : 'strong'} tone="accent" allowFontScaling={false}>
        {words.map(([initial]) => initial?.toUpperCase()).join('')}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    backgroundColor: palette.tones.accent.fill,
  },
}));
