import type { Route } from '../../http';

export const ticketRoutes: Route[] = [];
