import type { Route } from '../../http';

export const importRoutes: Route[] = [];
