import { useIsFocused } from '@react-navigation/native';
import type { Account } from '@workforce/domain';
import type { ReactElement } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Icon, Row, Touchable, UnreadBadge } from '../../../shared';
import { corner, readableColumn, space, themedStyles } from '../../../theme';

interface Props {
  account: Account;
  unread: number;
  onOpenAlerts: () => void;
}

export function HomeBand({ account, unread, onOpenAlerts }: Props): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const focused = useIsFocused();
  return (
    <View style={[styles.band, { paddingTop: top }]}>
      {focused && <StatusBar barStyle="light-content" />}
      <Row gap="md" style={styles.row}>
        <View style={[styles.tile, styles.logo]}>
          <Icon name="access-point" size={26} tone="onSolid" />
        </View>
        <View style={styles.words}>
          <AppText
            role="heading"
            variant="title"
            tone="onSolid"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {account.user.name}
          </AppText>
          <AppText
            variant="label"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.organisation}
          >
            {account.organisation.name}
          </AppText>
        </View>
        <Touchable
          aria-label={unread > 0 ? `Alerts, ${unread} unread` : 'Alerts'}
          onPress={onOpenAlerts}
          style={styles.tile}
        >
          <Icon name={unread > 0 ? 'bell' : 'bell-outline'} size={24} tone="onSolid" />
          <View style={styles.badge}>
            <UnreadBadge count={unread} onBand />
          </View>
        </Touchable>
      </Row>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  band: { backgroundColor: palette.band },
  row: { ...readableColumn, paddingHorizontal: space.lg, paddingVertical: space.md },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.lg,
    backgroundColor: palette.bandTile,
  },
  logo: { width: 46, height: 46 },
  words: { flex: 1, minWidth: 0 },
  organisation: { color: palette.onBandMuted },
  badge: { position: 'absolute', top: -space.xs, right: -space.xs },
}));
