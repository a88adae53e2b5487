import type { Route } from './route';

export const portalGalleryRoutes: Route[] = [];
