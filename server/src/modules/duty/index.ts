import type { Route } from '../../http';
import type { Job } from '../../jobs';

export const dutyRoutes: Route[] = [];
export const dutyJobs: Job[] = [];
