export { collectionRoutes } from './routes';
