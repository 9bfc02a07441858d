import { alertsScreens } from '../../features/alerts';
import { collectionsScreens } from '../../features/collections';
import { dutyScreens } from '../../features/duty';
import { homeScreens } from '../../features/home';
import { locationsScreens } from '../../features/locations';
import { officeScreens } from '../../features/office';
import { prayerScreens } from '../../features/prayer';
import { profileScreens } from '../../features/profile';
import { syncScreens } from '../../features/sync';
import { teamScreens } from '../../features/team';
import { ticketsScreens } from '../../features/tickets';
import { visitsScreens } from '../../features/visits';
import { wifiScreens } from '../../features/wifi';
import type { ScreenEntry } from '../../shared';

/** In tab order first. */
export const allScreens: readonly ScreenEntry[] = [
  ...homeScreens,
  ...ticketsScreens,
  ...dutyScreens,
  ...visitsScreens,
  ...profileScreens,
  ...alertsScreens,
  ...collectionsScreens,
  ...locationsScreens,
  ...officeScreens,
  ...prayerScreens,
  ...syncScreens,
  ...teamScreens,
  ...wifiScreens,
];
