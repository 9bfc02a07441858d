import { lasting } from './lasting';

type Link = 'wifi' | 'cellular' | 'none';

export interface WifiDetails {
  ssid?: string | null;
  ipAddress?: string | null;
  subnet?: string | null;
}

const { state, reset } = lasting('network', () => ({
  link: 'cellular' as Link,
  wifi: null as WifiDetails | null,
  listeners: new Set<() => void>(),
}));

export const network = {
  state,
  reset,
  /** Wi-Fi details beside 'cellular' mean a joined Wi-Fi that has no internet. */
  set(link: Link, wifi: WifiDetails | null = null) {
    Object.assign(state, { link, wifi });
    [...state.listeners].forEach(listener => listener());
  },
};
