export { photoRoutes } from './routes';
export { photoJobs } from './sweep';
