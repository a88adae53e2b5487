import type { Screens } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface ScreenParams {
    ReelWriter: { id: string };
  }
}

export const reelsScreens: Screens = {
  ReelWriter: {
    component: () => null,
    title: 'Reel script',
    path: 'jobs/:id/reel',
    roles: ['owner', 'photographer'],
  },
};
