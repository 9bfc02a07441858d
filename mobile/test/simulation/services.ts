// What a simulated phone runs: the app without its screens.
export { createAppStore } from '../../src/app/store';
export { http, request, toFailure } from '../../src/services/api';
export * from '../../src/services/outbox';
export { pushChannel, startAlertDelivery } from '../../src/services/push';
export { pollAlerts, refreshRecords } from '../../src/services/records';
export { countWork } from '../../src/services/records/homeCounts';
export { recordsApi } from '../../src/services/records/records.api';
export * from '../../src/services/session';
