import type { Route } from './route';

export const taskRoutes: Route[] = [];
