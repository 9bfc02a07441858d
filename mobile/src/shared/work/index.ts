export { AbsentJob } from './AbsentJob';
export { CustomerPanel } from './CustomerPanel';
export { type Attempt, NEXT_STEP_PAUSE_MS, useAttempt } from './useAttempt';
export { type ListPaging, useListPaging } from './useListPaging';
export { useStaffChoices } from './useStaffChoices';
