export { addUser, changeUser } from './accounts';
export { hashPassword, passwordMatches } from './passwords';
export { requireActiveUser, requireUser } from './queries';
export { staffRoutes } from './routes';
