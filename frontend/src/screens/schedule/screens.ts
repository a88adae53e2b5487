import { lazy } from 'react';
import type { Screens } from '../../navigation/screen';
import { ScheduleScreen } from './ScheduleScreen';

declare module '../../navigation/screen' {
  interface ScreenParams {
    Schedule: { day?: string } | undefined;
    CalendarFeed: undefined;
    Availability: { memberId: string };
    HomeBase: undefined;
  }
}

const roles = ['owner', 'photographer'] as const;

export const scheduleScreens: Screens = {
  Schedule: { component: ScheduleScreen, title: 'Schedule', path: 'schedule', roles },
  CalendarFeed: {
    component: lazy(() => import('./CalendarFeedScreen')),
    title: 'Calendar feed',
    path: 'schedule/feed',
    under: 'Schedule',
    roles,
  },
  Availability: {
    component: lazy(() => import('./AvailabilityScreen')),
    title: 'Hours and time off',
    path: 'settings/hours/:memberId',
    under: 'Settings',
    roles,
  },
  HomeBase: {
    component: lazy(() => import('./HomeBaseScreen')),
    title: 'Home base and notifications',
    path: 'settings/home',
    under: 'Settings',
  },
};
