import type { Route } from './route';

export const portalAssistantRoutes: Route[] = [];
