import type { Route } from '../../http';

export const taskRoutes: Route[] = [];
