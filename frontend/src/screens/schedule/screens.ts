import type { Screens } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface ScreenParams {
    Schedule: undefined;
    Availability: { memberId: string };
    HomeBase: undefined;
  }
}

export const scheduleScreens: Screens = {
  Schedule: {
    component: () => null,
    title: 'Schedule',
    path: 'schedule',
    roles: ['owner', 'photographer'],
  },
  Availability: {
    component: () => null,
    title: 'Hours and time off',
    path: 'settings/hours/:memberId',
    under: 'Settings',
  },
  HomeBase: {
    component: () => null,
    title: 'Home base and notifications',
    path: 'settings/home',
    under: 'Settings',
  },
};
