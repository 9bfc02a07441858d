import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Icon, IconTile, Touchable, type IconName, type TabName } from '../../shared';
import { readableColumn, space, themedStyles } from '../../theme';

export const tabIcons: Record<TabName, { idle: IconName; active: IconName }> = {
  Home: { idle: 'home-outline', active: 'home' },
  Tickets: { idle: 'ticket-confirmation-outline', active: 'ticket-confirmation' },
  Duty: { idle: 'timer-outline', active: 'timer' },
  Visits: { idle: 'map-marker-radius-outline', active: 'map-marker-radius' },
  More: { idle: 'view-grid-outline', active: 'view-grid' },
};

interface TabProps {
  name: TabName;
  active: boolean;
  navigation: BottomTabBarProps['navigation'];
}

const Tab = memo(function OneTab({ name, active, navigation }: TabProps): ReactElement {
  const styles = useStyles();
  const icon = tabIcons[name][active ? 'active' : 'idle'];
  const tone = active ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={active}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
    >
      {name === 'Duty' ? (
        <IconTile icon={icon} size={44} round solid={active} />
      ) : (
        <Icon name={icon} size={26} tone={tone} />
      )}
      <AppText variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {name}
      </AppText>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" aria-label="Main" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={key}
            name={name as TabName}
            active={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: { backgroundColor: palette.card, borderTopWidth: 1, borderTopColor: palette.edge },
  tabs: { ...readableColumn, flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingVertical: space.xs,
  },
}));
