import type { Route } from '../http';
import type { Job } from '../jobs';
import { authRoutes } from './auth';
import { collectionRoutes } from './collections';
import { customerRoutes } from './customers';
import { dutyJobs, dutyRoutes } from './duty';
import { homeRoutes } from './home';
import { importRoutes } from './import';
import { notificationRoutes } from './notifications';
import { operatorRoutes } from './operator';
import { organisationRoutes } from './organisation';
import { photoJobs, photoRoutes } from './photos';
import { staffRoutes } from './staff';
import { taskJobs, taskRoutes } from './tasks';
import { teamRoutes } from './teams';
import { ticketRoutes } from './tickets';
import { visitRoutes } from './visits';

export function moduleRoutes(): Route[] {
  return [
    ...operatorRoutes,
    ...authRoutes(),
    ...organisationRoutes,
    ...teamRoutes,
    ...staffRoutes,
    ...customerRoutes,
    ...importRoutes,
    ...dutyRoutes,
    ...ticketRoutes,
    ...photoRoutes,
    ...visitRoutes,
    ...taskRoutes,
    ...collectionRoutes,
    ...notificationRoutes,
    ...homeRoutes,
  ];
}

export const MODULE_JOBS: Job[] = [...dutyJobs, ...photoJobs, ...taskJobs];
