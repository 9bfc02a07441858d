import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space, usePalette, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface StatusLook {
  label: string;
  tone: Tone;
  /** Takes the place of the dot. */
  icon?: IconName;
}

export const statusLooks = {
  open: { label: 'Open', tone: 'info' },
  in_progress: { label: 'In progress', tone: 'progress' },
  on_hold: { label: 'On hold', tone: 'warning' },
  resolved: { label: 'Resolved', tone: 'success' },
  closed: { label: 'Closed', tone: 'neutral' },
  scheduled: { label: 'Scheduled', tone: 'info' },
  travelling: { label: 'Travelling', tone: 'progress' },
  on_site: { label: 'On site', tone: 'progress' },
  completed: { label: 'Completed', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  pending: { label: 'Pending', tone: 'warning' },
  captured: { label: 'Captured', tone: 'success' },
  skipped: { label: 'Skipped', tone: 'neutral' },
  synced: { label: 'Synced', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  low: { label: 'Low', tone: 'neutral', icon: 'arrow-down' },
  normal: { label: 'Normal', tone: 'neutral', icon: 'minus' },
  high: { label: 'High', tone: 'warning', icon: 'arrow-up' },
  urgent: { label: 'Urgent', tone: 'danger', icon: 'alert' },
} as const satisfies Record<string, StatusLook>;

export const StatusChip = memo(function Chip(
  props: StatusLook | { status: keyof typeof statusLooks },
): ReactElement {
  const { label, tone, icon }: StatusLook = 'status' in props ? statusLooks[props.status] : props;
  const { fill, ink } = usePalette().tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: fill }]}>
      {icon ? (
        <Icon name={icon} size={14} tone={tone} />
      ) : (
        <View style={[styles.dot, { backgroundColor: ink }]} />
      )}
      <AppText variant="caption" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: corner.pill,
  },
  dot: { width: 6, height: 6, borderRadius: corner.pill },
  label: { flexShrink: 1 },
});
