import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback, type ComponentType } from 'react';

export type TabName = 'Home' | 'Tickets' | 'Duty' | 'Visits' | 'More';

declare global {
  /** Every stack route and its params. Each feature adds its own in its index.ts. */
  interface AppRoutes {
    Tabs: { screen: TabName } | undefined;
  }
}

export type RouteTable = { [Name in keyof AppRoutes]: AppRoutes[Name] };

export interface ScreenEntry {
  name: TabName | Exclude<keyof AppRoutes, 'Tabs'>;
  /** The browser address under /app/, such as `tickets/:ticketId`. Other params go in the query. */
  path: string;
  title: string;
  component: ComponentType;
  /** The least role that the screen exists for. Owners count as managers. */
  access?: 'manager' | 'owner';
}

export type AppNavigation = NativeStackNavigationProp<RouteTable>;

export function useAppNavigation(): AppNavigation {
  return useNavigation() as unknown as AppNavigation;
}

/** The current screen's params; an empty object when it was opened with none. */
export function useRouteParams<Name extends keyof AppRoutes>(): NonNullable<AppRoutes[Name]> {
  return (useRoute().params ?? {}) as NonNullable<AppRoutes[Name]>;
}

/** Opens a tab from anywhere, closing the screens above it. */
export function useOpenTab(): (tab: TabName) => void {
  const navigation = useAppNavigation();
  return useCallback(
    tab => navigation.navigate('Tabs', { screen: tab }, { pop: true }),
    [navigation],
  );
}
