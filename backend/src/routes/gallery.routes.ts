import type { Route } from './route';

export const galleryRoutes: Route[] = [];
