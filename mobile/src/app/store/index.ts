export type { AppStore } from '../../services/state';
export { createAppStore } from './createAppStore';
