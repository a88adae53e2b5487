import type { Route } from './route';

export const portalBookingRoutes: Route[] = [];
