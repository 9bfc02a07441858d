import type { Route } from '../../http';

export const visitRoutes: Route[] = [];
