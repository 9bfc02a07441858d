import type { ReactElement } from 'react';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useFieldStyles } from './FieldFrame';

interface Props {
  label: string;
  text: string | undefined;
  placeholder?: string;
  icon: IconName;
  invalid: boolean;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerBox({
  label,
  text,
  placeholder = 'Choose',
  icon,
  invalid,
  onPress,
}: Props): ReactElement {
  const styles = useFieldStyles();
  return (
    <Touchable
      aria-label={`${label}: ${text ?? placeholder}`}
      onPress={onPress}
      style={[styles.box, styles.picker, invalid && styles.invalid]}
    >
      <AppText tone={text ? 'ink' : 'muted'} style={styles.fill}>
        {text ?? placeholder}
      </AppText>
      <Icon name={icon} />
    </Touchable>
  );
}
