import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, usePalette, type Tone } from '../../theme';
import { colourOf, type TextTone } from './AppText';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
}

/** Hidden from screen readers: the control or text beside it carries the meaning. */
export const Icon = memo(function Glyph({
  name,
  size = 20,
  tone = 'muted',
}: IconProps): ReactElement {
  const color = colourOf(usePalette(), tone);
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />;
});

interface TileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
  solid?: boolean;
}

export const IconTile = memo(function Tile({
  icon,
  tone = 'accent',
  size = 40,
  round,
  solid,
}: TileProps): ReactElement {
  const colours = usePalette().tones[tone];
  const shape = {
    width: size,
    height: size,
    borderRadius: round ? corner.pill : corner.md,
    backgroundColor: solid ? colours.solid : colours.fill,
  };
  return (
    <View style={[styles.tile, shape]}>
      <Icon name={icon} size={Math.round(size * 0.55)} tone={solid ? 'onSolid' : tone} />
    </View>
  );
});

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
