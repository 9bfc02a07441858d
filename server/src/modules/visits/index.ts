export { countVisitsDue } from './queries';
export { visitRoutes } from './routes';
