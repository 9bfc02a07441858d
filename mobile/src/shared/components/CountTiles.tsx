import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { corner, space, themedStyles, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Count {
  label: string;
  /** Undefined while it is not known. */
  value: number | string | undefined;
  tone?: Tone;
  onPress?: () => void;
}

interface Props {
  counts: readonly Count[];
  /** Translucent, for the red band. */
  onBand?: boolean;
}

const narrowestTile = 80;

export function CountTiles({ counts, onBand }: Props): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const look = [
    styles.tile,
    onBand ? styles.onBand : styles.onPage,
    { flexBasis: narrowestTile * fontScale },
  ];
  return (
    <View style={styles.tiles}>
      {counts.map(({ label, value, tone, onPress }) => {
        const content = (
          <>
            <AppText variant="figure" tone={onBand ? 'onSolid' : tone} tabular centred>
              {value ?? '–'}
            </AppText>
            <AppText variant="caption" tone={onBand ? 'onSolid' : 'muted'} centred>
              {label}
            </AppText>
          </>
        );
        return onPress ? (
          <Touchable
            key={label}

            onPress={() => onPress()}
            style={look}
          >
            {content}
          </Touchable>
        ) : (
          <View key={label} accessible style={look}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: corner.lg,
  },
  onPage: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.edge },
  onBand: { backgroundColor: palette.bandTile },
}));
