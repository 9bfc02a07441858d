export { type Notice, countUnread, notify, notifyManagers, withdrawNotices } from './queries';
export { notificationRoutes } from './routes';
