import { lazy } from 'react';
import type { Screens } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface ScreenParams {
    ReelWriter: { id: string; scriptId?: string };
  }
}

export const reelsScreens: Screens = {
  ReelWriter: {
    component: lazy(() => import('./ReelWriterScreen')),
    title: 'Reel script',
    path: 'jobs/:id/reel',
    roles: ['owner', 'photographer'],
  },
};
