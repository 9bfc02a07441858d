import { isHighLatitude, PRAYER_LABELS } from '@workforce/domain';
import type { PrayerContext, PrayerName, PrayerTime } from '@workforce/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  ListRow,
  Notice,
  Row,
  RowGroup,
  Section,
  StatusChip,
  useOrgTime,
} from '../../../shared';
import type { IconName } from '../../../shared';
import { corner, space, themedStyles } from '../../../theme';
import { useOutlook } from '../hooks/useOutlook';
import { Countdown } from './Countdown';

const ICONS: Record<PrayerName, IconName> = {
  fajr: 'weather-sunset-up',
  dhuhr: 'white-balance-sunny',
  asr: 'sun-angle-outline',
  maghrib: 'weather-sunset-down',
  isha: 'weather-night',
};

function NextBand({ next }: { next: PrayerTime }): ReactElement {
  const styles = useStyles();
  const { dayAndTime } = useOrgTime();
  return (
    <View style={styles.band}>
      <AppText variant="subtitle" tone="onSolid">{`${PRAYER_LABELS[next.prayer]} in`}</AppText>
      <Countdown until={next.at} variant="display" tone="onSolid" />
      <AppText tone="onSolid">{dayAndTime(next.at)}</AppText>
    </View>
  );
}

export function Timetable({ context }: { context: PrayerContext }): ReactElement {
  const { today, next } = useOutlook(context);
  const { time, date, at } = useOrgTime();
  const phoneClockDiffers = at(Date.now()).utcOffset() !== -new Date().getTimezoneOffset();

  return (
    <>
      {next && <NextBand next={next} />}
      {today.length === 0 ? (
        <Notice
          tone="warning"
          title="No prayer times here today"
          message="This close to the pole, the sun does not rise and set as the calculation needs. Follow your local mosque's timetable."
        />
      ) : (
        <Section title="Today" action={<AppText variant="meta">{date(Date.now())}</AppText>}>
          <RowGroup>
            {today.map(({ prayer, at: when }) => (
              <ListRow
                key={prayer}
                title={PRAYER_LABELS[prayer]}
                icon={ICONS[prayer]}
                tone={when === next?.at ? 'accent' : 'neutral'}
                trailing={
                  <Row>
                    {when === next?.at && <StatusChip label="Next" tone="accent" />}
                    <AppText variant="strong" tabular>
                      {time(when)}
                    </AppText>
                  </Row>
                }
              />
            ))}
          </RowGroup>
          {phoneClockDiffers && (
            <AppText variant="meta">{`Shown in ${context.timeZone} time, which is not this device's.`}</AppText>
          )}
          {isHighLatitude(context.lat) && (
            <AppText variant="meta">
              This far from the equator, Fajr and Isha are estimates when twilight lasts long.
            </AppText>
          )}
        </Section>
      )}
    </>
  );
}

const useStyles = themedStyles(palette => ({
  band: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.xl,
    borderRadius: corner.panel,
    backgroundColor: palette.band,
  },
}));
