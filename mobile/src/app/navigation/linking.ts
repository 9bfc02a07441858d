import type {
  LinkingOptions,
  NavigatorScreenParams,
  ParamListBase,
} from '@react-navigation/native';
import { Platform } from 'react-native';
import { productName, type ScreenEntry } from '../../shared';

type LinkedRoutes = { Tabs: NavigatorScreenParams<ParamListBase> };

const basePath = 'app';

function pathsOf(entries: readonly ScreenEntry[]): Record<string, string> {
  return Object.fromEntries(entries.map(({ name, path }) => [name, path]));
}

/** Browser addresses. The tabs lie under every screen, so Back works from a pasted link. */
export function linkingFor(
  tabs: readonly ScreenEntry[],
  stack: readonly ScreenEntry[],
): LinkingOptions<LinkedRoutes> {
  return {
    enabled: Platform.OS === 'web',
    prefixes: [],
    config: {
      path: basePath,
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(stack) },
    },
  };
}

/** The address bar would otherwise show one account's screen to the next, and reopen it. */
export function forgetAddress(): void {
  if (Platform.OS !== 'web') return;
  window.history.replaceState(null, '', `/${basePath}/`);
  document.title = productName;
}
