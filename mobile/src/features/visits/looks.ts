import type { VisitStatus } from '@workforce/domain';
import type { IconName } from '../../shared';

export const visitIcons: Record<VisitStatus, IconName> = {
  scheduled: 'calendar-clock-outline',
  travelling: 'motorbike',
  on_site: 'map-marker-check-outline',
  completed: 'check',
  failed: 'alert-circle-outline',
  cancelled: 'calendar-remove-outline',
};
