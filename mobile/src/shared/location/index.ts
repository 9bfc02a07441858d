export { FixProgress } from './FixProgress';
export { LocationNeeded, type LocationObstacle } from './LocationNeeded';
export { PlaceMap } from './PlaceMap';
export { coordinatesText } from './placeText';
export { useFixRequest, type FixRequester, type FixState } from './useFixRequest';
export { distanceText } from '@workforce/domain';
