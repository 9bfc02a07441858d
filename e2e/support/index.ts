export { launchChromium } from './chromium';
export { Device, type DeviceOptions, type Position } from './device';
export { setUpProduct } from './product';
