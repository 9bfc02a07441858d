export { readOrganisation } from './queries';
export { organisationRoutes } from './routes';
