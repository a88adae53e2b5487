import { lazy } from 'react';
import type { Screens } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface ScreenParams {
    OnlineBooking: undefined;
  }
}

export const bookingScreens: Screens = {
  OnlineBooking: {
    component: lazy(() => import('./OnlineBookingScreen')),
    title: 'Online booking',
    path: 'settings/booking',
    under: 'Settings',
    roles: ['owner'],
  },
};
