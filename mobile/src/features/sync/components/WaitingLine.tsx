import { type ReactElement, useEffect, useState } from 'react';
import { useOutboxSummary } from '../../../services/outbox';
import { AppText, Icon, Touchable, useAppNavigation } from '../../../shared';
import { corner, space, themedStyles } from '../../../theme';
import { counted, waitingText } from '../wording';

/** With a good signal an item is gone within this time, and the screen should not jump for it. */
const GRACE_MS = 3000;

function useHasLasted(active: boolean): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    const timer = active ? setTimeout(() => setLasted(true), GRACE_MS) : undefined;
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [active]);
  return active && lasted;
}

export function WaitingLine(): ReactElement | null {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const summary = useOutboxSummary();
  const isSlow = useHasLasted(summary.waiting > 0);
  const refused = summary.rejected + summary.unreadable;
  const parts = [
    refused > 0 && `${counted(refused, 'item')} rejected`,
    (isSlow || summary.problem) && `${waitingText(summary)} waiting to send`,
  ].filter(Boolean);
  if (parts.length === 0) {
    return null;
  }
  const tone = refused > 0 ? 'danger' : 'neutral';
  return (
    <Touchable onPress={() => navigation.navigate('SyncQueue')} style={[styles.line, styles[tone]]}>
      <Icon name={refused > 0 ? 'alert-circle-outline' : 'cloud-upload-outline'} tone={tone} />
      <AppText variant="label" tone={tone} aria-live="polite" style={styles.words}>
        {parts.join(' · ')}
      </AppText>
      <Icon name="chevron-right" tone={tone} />
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.md,
  },
  neutral: { backgroundColor: palette.tones.neutral.fill },
  danger: { backgroundColor: palette.tones.danger.fill },
  words: { flex: 1 },
}));
