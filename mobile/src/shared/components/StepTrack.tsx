import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corner, space, themedStyles } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  steps: readonly string[];
  /** The index of the step in hand; `steps.length` when all are done. */
  current: number;
}

const stateTones = { done: 'success', current: 'accent', later: 'muted' } as const;

export function StepTrack({ steps, current }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="list" style={styles.track}>
      {steps.map((step, index) => {
        const state = index < current ? 'done' : index === current ? 'current' : 'later';
        return (
          <View
            key={step}
            accessible
            role="listitem"
            aria-label={`${step}: ${state}`}
            style={styles.step}
          >
            {index > 0 && (
              <View style={[styles.line, styles.before, index <= current && styles.done]} />
            )}
            {index < steps.length - 1 && (
              <View style={[styles.line, styles.after, index < current && styles.done]} />
            )}
            <View style={[styles.circle, styles[state]]}>
              {state === 'done' ? (
                <Icon name="check" size={16} tone="onSolid" />
              ) : (
                <AppText
                  variant="label"
                  maxFontSizeMultiplier={1.3}
                  tone={state === 'current' ? 'onSolid' : 'muted'}
                >
                  {index + 1}
                </AppText>
              )}
            </View>
            <AppText variant="caption" tone={stateTones[state]} centred>
              {step}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: { flexDirection: 'row' },
  step: { flex: 1, alignItems: 'center', gap: space.xs },
  line: { position: 'absolute', top: 13, width: '50%', height: 2, backgroundColor: palette.edge },
  before: { left: 0 },
  after: { right: 0 },
  circle: {
    width: 28,
    height: 28,
    borderRadius: corner.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  done: { backgroundColor: palette.tones.success.solid },
  current: { backgroundColor: palette.tones.accent.solid },
  later: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.fieldEdge },
}));
