import type { Route } from '../../http';
import type { Job } from '../../jobs';

export const photoRoutes: Route[] = [];
export const photoJobs: Job[] = [];
