export { requireTeams } from './queries';
export { teamRoutes } from './routes';
