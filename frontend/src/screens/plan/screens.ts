import type { Screens } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface ScreenParams {
    Plan: undefined;
  }
}

export const planScreens: Screens = {
  Plan: {
    component: () => null,
    title: 'Plan',
    path: 'settings/plan',
    under: 'Settings',
    roles: ['owner'],
  },
};
