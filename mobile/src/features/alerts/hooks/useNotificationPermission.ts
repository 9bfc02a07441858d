import { useEffect, useState } from 'react';
import { onForeground } from '../../../services/device/appState';
import { permissions } from '../../../services/device/permissions';
import type { PermissionState } from '../../../services/device/types';

/** The way to turn notifications on, while they are off and there is one. */
export function useNotificationPermission(): (() => unknown) | null {
  const [state, setState] = useState<PermissionState>();

  useEffect(() => {
    const check = (): unknown => permissions.check('notifications').then(setState, console.warn);
    check();
    return onForeground(check);
  }, []);

  if (state === 'denied') return () => permissions.request('notifications').then(setState);
  return state === 'blocked' && permissions.canOpenSettings ? permissions.openSettings : null;
}
