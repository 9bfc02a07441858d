export { dutyNow } from './dutyClock';
export { useTrackingStatus, type TrackingStatus } from './status';
export { resumeTracking, startTracking } from './tracker';
