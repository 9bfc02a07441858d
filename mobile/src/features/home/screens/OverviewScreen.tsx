import type { ReactElement } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { CountTiles, ErrorNotice, Screen, Section, usePullToRefresh } from '../../../shared';
import { readableColumn, space, themedStyles } from '../../../theme';
import { DutyCard } from '../../duty';
import { NextPrayerCard } from '../../prayer';
import { DataAgeLine, WaitingLine } from '../../sync';
import { HomeBand } from '../components/HomeBand';
import { Shortcuts } from '../components/Shortcuts';
import { useHome } from '../hooks/useHome';

export function OverviewScreen(): ReactElement {
  const styles = useStyles();
  const { account, summary, counts, unread, shortcuts, openAlerts, refresh } = useHome();
  const pull = usePullToRefresh(refresh);
  return (
    <Screen
      scroll={false}
      header={<HomeBand account={account} unread={unread} onOpenAlerts={openAlerts} />}
    >
      <ScrollView refreshControl={pull && <RefreshControl {...pull} />}>
        <View style={styles.band}>
          <View style={styles.counts}>
            <CountTiles counts={counts} onBand />
          </View>
        </View>
        <View style={styles.cards}>
          <WaitingLine />
          <DataAgeLine of={summary} />
          <ErrorNotice error={summary.error} onRetry={refresh} />
          <DutyCard />
          <NextPrayerCard />
          <Section title="Quick actions">
            <Shortcuts shortcuts={shortcuts} />
          </Section>
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = themedStyles(palette => ({
  band: { backgroundColor: palette.band },
  counts: { ...readableColumn, padding: space.lg, paddingTop: space.xs },
  cards: { ...readableColumn, gap: space.md, padding: space.lg },
}));
