import { OWNERS } from '@dormer/domain';
import { lazy } from 'react';
import type { Screens } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface ScreenParams {
    Numbers: undefined;
  }
}

export const numbersScreens: Screens = {
  Numbers: {
    component: lazy(() => import('./NumbersScreen')),
    title: 'Goal & Numbers',
    path: 'numbers',
    roles: OWNERS,
  },
};
