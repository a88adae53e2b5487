import type { Route } from './route';

export const numbersRoutes: Route[] = [];
