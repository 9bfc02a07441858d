import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { corner, space, themedStyles, type Tone } from '../../theme';
import { AppText } from '../components/AppText';
import { Icon, IconTile, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import type { Bound } from './useZodForm';

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Adds the side padding of a row in a `RowGroup`. */
  inset?: boolean;
}

function Words({ label, hint }: Pick<ToggleProps, 'label' | 'hint'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.words}>
      <AppText style={styles.label}>{label}</AppText>
      {hint ? <AppText variant="meta">{hint}</AppText> : null}
    </View>
  );
}

interface SwitchRowProps extends ToggleProps {
  icon?: IconName;
  tone?: Tone;
}

/** The whole row is the switch, so that a thumb cannot miss it. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  disabled,
  inset,
  icon,
  tone,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, inset && styles.inset]}
    >
      {icon && <IconTile icon={icon} tone={tone} size={34} />}
      <Words label={label} hint={hint} />
      <View style={[styles.track, value && styles.trackOn, disabled && styles.disabled]}>
        <View style={styles.thumb}>{value && <Icon name="check" size={16} tone="accent" />}</View>
      </View>
    </Touchable>
  );
}

export function CheckRow({
  label,
  hint,
  value,
  onChange,
  disabled,
  inset,
}: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, inset && styles.inset]}
    >
      <View style={disabled && styles.disabled}>
        <Icon
          name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          tone={value ? 'success' : 'muted'}
        />
      </View>
      <Words label={label} hint={hint} />
    </Touchable>
  );
}

export function SwitchField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...row
}: Bound<Values, Parsed> & Omit<SwitchRowProps, 'value' | 'onChange'>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow {...row} value={Boolean(field.value)} onChange={field.onChange} />;
}

const useStyles = themedStyles(palette => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  inset: { minHeight: 56, paddingHorizontal: space.lg },
  words: { flex: 1, minWidth: 0 },
  label: { fontWeight: '600' },
  track: { width: 48, padding: 3, borderRadius: corner.pill, backgroundColor: palette.fieldEdge },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.tones.accent.solid },
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    backgroundColor: palette.card,
  },
  disabled: { opacity: 0.45 },
}));
