import type { DutySession } from '@workforce/domain';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, useWindowDimensions } from 'react-native';
import type { Shown } from '../../../services/records';
import { AppText, Icon, Panel, StatusChip, Touchable, useOrgTime } from '../../../shared';
import { corner, space, usePalette } from '../../../theme';
import type { DutySwitch } from '../hooks/useDutySwitch';
import { RunningTime } from './RunningTime';

const BUTTON_SIZE = 144;

interface Props {
  session: Shown<DutySession> | null;
  dutySwitch: DutySwitch;
}

/** The state of duty, and the one button that changes it. */
export function DutyDial({ session, dutySwitch }: Props): ReactElement {
  const palette = usePalette();
  const { dayAndTime } = useOrgTime();
  const size = BUTTON_SIZE * Math.min(Math.max(useWindowDimensions().fontScale, 1), 1.5);
  const colours = palette.tones[session ? 'accent' : 'success'];
  const { waiting } = dutySwitch.fix;
  const label = session ? 'Check out' : 'Check in';

  return (
    <Panel style={styles.panel}>
      <View aria-live="polite">
        <StatusChip
          label={session ? 'On duty' : 'Off duty'}
          tone={session ? 'success' : 'neutral'}
        />
      </View>
      <View style={[styles.halo, { backgroundColor: colours.fill }]}>
        <Touchable
          aria-label={label}
          aria-busy={waiting}
          onPress={session ? dutySwitch.checkOut : dutySwitch.checkIn}
          style={[styles.button, { width: size, height: size, backgroundColor: colours.solid }]}
        >
          {waiting ? (
            <ActivityIndicator
              aria-hidden
              size="large"
              color={palette.onSolid}
              style={styles.spinner}
            />
          ) : (
            <Icon name={session ? 'logout' : 'login'} size={40} tone="onSolid" />
          )}
          <AppText variant="title" tone="onSolid" centred maxFontSizeMultiplier={1.5}>
            {label}
          </AppText>
        </Touchable>
      </View>
      {session ? (
        <View style={styles.words}>
          <RunningTime session={session} variant="display" />
          <AppText variant="meta" centred>{`Checked in: ${dayAndTime(session.startAt)}`}</AppText>
        </View>
      ) : (
        <AppText variant="meta" centred>
          Your position is recorded at check-in, then every 5 minutes until you check out.
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center' },
  halo: { padding: space.md, borderRadius: corner.pill },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: corner.pill,
  },
  spinner: { height: 40 },
  words: { alignItems: 'center' },
});
