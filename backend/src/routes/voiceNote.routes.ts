import type { Route } from './route';

export const voiceNoteRoutes: Route[] = [];
