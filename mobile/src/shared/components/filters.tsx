import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { corner, space, themedStyles } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Two or three views of one screen, side by side. */
export function SegmentSwitch<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, chosen && styles.chosenThumb]}>
              <AppText variant="strong" tone={chosen ? 'accent' : 'neutral'} centred>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** One choice from a sideways-scrolling line of pills; `wrap` shows them all at once. */
export function PillFilter<Value>({
  label,
  options,
  value,
  onChange,
  wrap,
}: Props<Value> & { wrap?: boolean }): ReactElement {
  const styles = useStyles();
  const pills = (
    <View role="radiogroup" aria-label={label} style={[styles.pills, wrap && styles.wrap]}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.pillTarget}
          >
            <View style={[styles.pill, chosen && styles.chosenPill]}>
              {chosen && <Icon name="check" size={16} tone="onSolid" />}
              <AppText variant="label" tone={chosen ? 'onSolid' : 'ink'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  return wrap ? (
    pills
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {pills}
    </ScrollView>
  );
}

const useStyles = themedStyles(palette => ({
  track: { flexDirection: 'row', backgroundColor: palette.well, borderRadius: corner.lg },
  segment: { flex: 1, padding: space.xs },
  thumb: { flexGrow: 1, justifyContent: 'center', padding: space.xs, borderRadius: corner.sm },
  chosenThumb: { backgroundColor: palette.card, boxShadow: `0 1px 2px ${palette.fieldEdge}55` },
  // Runs to the screen's edges, so that a cut-off pill shows there is more.
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  scrolled: { paddingHorizontal: space.lg },
  pills: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  pillTarget: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.card,
  },
  chosenPill: {
    backgroundColor: palette.tones.accent.solid,
    borderColor: palette.tones.accent.solid,
  },
}));
