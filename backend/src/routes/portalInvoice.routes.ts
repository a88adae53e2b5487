import type { Route } from './route';

export const portalInvoiceRoutes: Route[] = [];
