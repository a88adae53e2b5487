import type { Route } from './route';

export const portalJobRoutes: Route[] = [];
