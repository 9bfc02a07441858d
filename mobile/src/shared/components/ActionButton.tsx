import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { corner, space, usePalette, type Tone } from '../../theme';
import { AppText, colourOf, type TextTone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  kind?: 'solid' | 'tinted' | 'outline' | 'plain';
  tone?: Tone;
  icon?: IconName;
  /** Shows a spinner and ignores further taps. */
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Buttons that would be narrower than this wrap on to rows of their own. */
const narrowestShare = 110;

export function ActionButton({
  label,
  onPress,
  kind = 'solid',
  tone = kind === 'outline' ? 'neutral' : 'accent',
  icon,
  busy = false,
  disabled = false,
  grow,
  accessibilityLabel = label,
  style,
}: Props): ReactElement {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const ink = kind === 'solid' ? 'onSolid' : tone;
  const ground = {
    solid: { backgroundColor: palette.tones[tone].solid },
    tinted: { backgroundColor: palette.tones[tone].fill },
    outline: { backgroundColor: palette.card, borderColor: palette.fieldEdge, borderWidth: 1 },
    plain: null,
  }[kind];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        ground,
        grow && [styles.grow, { flexBasis: narrowestShare * fontScale }],
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colourOf(palette, ink)} />
      ) : (
        icon && <Icon name={icon} tone={ink} />
      )}
      <AppText variant="strong" tone={ink} centred style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: TextTone;
  disabled?: boolean;
}

export function IconAction({
  icon,
  label,
  onPress,
  tone = 'ink',
  disabled,
}: IconActionProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.iconAction, disabled && styles.disabled]}
    >
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.md,
  },
  label: { flexShrink: 1 },
  grow: { flexGrow: 1, paddingHorizontal: space.sm },
  disabled: { opacity: 0.45 },
  iconAction: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill },
});
