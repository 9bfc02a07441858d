import type { ScreenEntry } from '../../shared';

export const homeScreens: ScreenEntry[] = [];
