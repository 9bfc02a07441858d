import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space, usePalette, type Tone } from '../../theme';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { messageOf } from './messageOf';

export interface Offer {
  label: string;
  onPress: () => unknown;
}

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Offer;
}

const toneIcons: Partial<Record<Tone, IconName>> = {
  danger: 'alert-circle-outline',
  warning: 'alert-outline',
  success: 'check-circle-outline',
};

/** A tinted box inside a screen. */
export function Notice({ tone = 'info', icon, title, message, action }: Props): ReactElement {
  const backgroundColor = usePalette().tones[tone].fill;
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.box, { backgroundColor }]}
    >
      <Icon name={icon ?? toneIcons[tone] ?? 'information-outline'} tone={tone} />
      <View style={styles.words}>
        {title ? (
          <AppText variant="strong" tone={tone}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant={title ? 'meta' : 'label'} tone={tone}>
            {message}
          </AppText>
        ) : null}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="strong" tone={tone} style={styles.link}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

interface ErrorProps {
  error: unknown;
  onRetry?: () => unknown;
}

/** Draws nothing while there is no error. */
export function ErrorNotice({ error, onRetry }: ErrorProps): ReactElement | null {
  if (!error) return null;
  return (
    <Notice
      tone="danger"
      message={messageOf(error)}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: corner.md },
  words: { flex: 1, justifyContent: 'center' },
  action: { alignSelf: 'flex-start', justifyContent: 'center', marginBottom: -space.md },
  link: { textDecorationLine: 'underline' },
});
