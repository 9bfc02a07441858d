export { countPendingTasks } from './queries';
export { taskRoutes } from './routes';
export { syncLocationTasks, taskJobs } from './upkeep';
