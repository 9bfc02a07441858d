import { skipToken } from '@reduxjs/toolkit/query';
import type { FencePreview, Geofence } from '@workforce/domain';
import { teamApi } from '../../../services/api/endpoints/team.api';
import { useDebounced } from '../../../shared';

/** The count for the fence as it stands; undefined while it is being typed or fetched. */
export function useFencePreview(fence: Geofence | null): FencePreview | undefined {
  const typed = JSON.stringify(fence);
  const resting = useDebounced(typed) === typed;
  return teamApi.useFencePreviewQuery(fence && resting ? fence : skipToken).currentData;
}
