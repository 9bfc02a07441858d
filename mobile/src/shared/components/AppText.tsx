import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { themedStyles, typeScale, type Palette, type Tone } from '../../theme';

export type TextTone = Tone | 'ink' | 'muted' | 'onSolid';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: TextTone;
  centred?: boolean;
  /** Digits of equal width, so that a running clock does not jitter. */
  tabular?: boolean;
}

export function colourOf(palette: Palette, tone: TextTone): string {
  return tone === 'ink' || tone === 'muted' || tone === 'onSolid'
    ? palette[tone]
    : palette.tones[tone].ink;
}

export function AppText({
  variant = 'body',
  tone = variant === 'meta' ? 'muted' : 'ink',
  centred,
  tabular,
  style,
  ...rest
}: Props): ReactElement {
  const inks = useInks();
  return (
    <Text
      {...rest}
      style={[
        styles[variant],
        inks[tone],
        centred && styles.centred,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const useInks = themedStyles(palette => {
  const tones = ['ink', 'muted', 'onSolid', ...Object.keys(palette.tones)] as TextTone[];
  return Object.fromEntries(tones.map(tone => [tone, { color: colourOf(palette, tone) }]));
});

const styles = StyleSheet.create({
  ...typeScale,
  centred: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
