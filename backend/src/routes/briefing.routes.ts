import type { Route } from './route';

export const briefingRoutes: Route[] = [];
