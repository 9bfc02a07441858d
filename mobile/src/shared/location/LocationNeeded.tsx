import type { ReactElement } from 'react';
import { permissions } from '../../services/device/permissions';
import type { PermissionState } from '../../services/device/types';
import { Notice } from '../feedback/Notice';

export type LocationObstacle = PermissionState | 'switched_off';

function remedy(obstacle: LocationObstacle): string {
  if (obstacle === 'switched_off') {
    return "Location is switched off. Turn it on in the phone's quick settings.";
  }
  if (!permissions.canOpenSettings) {
    return obstacle === 'unavailable'
      ? 'This browser gives a location only to an https:// address.'
      : "Allow location for this site in the browser's settings, beside the address.";
  }
  return obstacle === 'approximate'
    ? 'Only an approximate location is allowed. Turn on precise location in Settings.'
    : 'Allow location for this app in Settings, with precise location on.';
}

interface Props {
  obstacle: LocationObstacle;
  /** What is going wrong meanwhile. */
  consequence?: string;
}

export function LocationNeeded({ obstacle, consequence }: Props): ReactElement {
  const linksToSettings = permissions.canOpenSettings && obstacle !== 'switched_off';
  return (
    <Notice
      tone="danger"
      icon="map-marker-off-outline"
      title="Location needed"
      message={[consequence, remedy(obstacle)].filter(Boolean).join(' ')}
      action={
        linksToSettings ? { label: 'Open settings', onPress: permissions.openSettings } : undefined
      }
    />
  );
}
