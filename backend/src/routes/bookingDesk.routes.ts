import type { Route } from './route';

export const bookingDeskRoutes: Route[] = [];
