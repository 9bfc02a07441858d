export { pushChannel, startAlertDelivery } from './alertDelivery';
export type { PushChannel } from './PushChannel';
