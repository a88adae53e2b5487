import type { Route } from './route';

export const reelScriptRoutes: Route[] = [];
