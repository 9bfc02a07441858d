import type { Route } from '../../http';
import type { Job } from '../../jobs';
import { autoStop, pingRetention } from './jobs';
import { ownDutyRoutes } from './routes';
import { teamDutyRoutes } from './teamRoutes';

export { endDutyOfDisabledUser } from './corrections';

export const dutyRoutes: Route[] = [...ownDutyRoutes, ...teamDutyRoutes];
export const dutyJobs: Job[] = [autoStop, pingRetention];
