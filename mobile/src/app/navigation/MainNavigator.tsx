import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { productName, type ScreenEntry } from '../../shared';
import { navigationTheme, usePalette } from '../../theme';
import { forgetAddress, linkingFor } from './linking';
import { ScreenHost } from './ScreenHost';
import { TabBar, tabIcons } from './TabBar';

export const mainNavigation = createNavigationContainerRef<ParamListBase>();

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const withoutHeader = { headerShown: false };

const drawTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

interface Props {
  screens: readonly ScreenEntry[];
  /** Mounted beside the tabs, where it can navigate. */
  children?: ReactNode;
}

export function MainNavigator({ screens, children }: Props): ReactElement {
  const palette = usePalette();
  const theme = useMemo(() => navigationTheme(palette), [palette]);
  const { tabs, stack, linking } = useMemo(() => {
    const inTabs = screens.filter(({ name }) => name in tabIcons);
    const inStack = screens.filter(({ name }) => !(name in tabIcons));
    return { tabs: inTabs, stack: inStack, linking: linkingFor(inTabs, inStack) };
  }, [screens]);

  useEffect(() => forgetAddress, []);

  return (
    <NavigationContainer
      ref={mainNavigation}
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: options => `${options?.title ?? 'Home'} · ${productName}` }}
    >
      <Stack.Navigator screenOptions={withoutHeader}>
        <Stack.Screen name="Tabs">
          {() => (
            <>
              <Tabs.Navigator screenOptions={withoutHeader} tabBar={drawTabBar}>
                {tabs.map(entry => (
                  <Tabs.Screen key={entry.name} name={entry.name} options={{ title: entry.title }}>
                    {() => <ScreenHost entry={entry} aboveTabs />}
                  </Tabs.Screen>
                ))}
              </Tabs.Navigator>
              {children}
            </>
          )}
        </Stack.Screen>
        {stack.map(entry => (
          <Stack.Screen key={entry.name} name={entry.name} options={{ title: entry.title }}>
            {() => <ScreenHost entry={entry} aboveTabs={false} />}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
