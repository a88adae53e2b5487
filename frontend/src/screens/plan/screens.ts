import { OWNERS } from '@dormer/domain';
import { lazy } from 'react';
import type { Screens } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface ScreenParams {
    Plan: undefined;
  }
}

export const planScreens: Screens = {
  Plan: {
    component: lazy(() => import('./PlanScreen')),
    title: 'Plan',
    path: 'settings/plan',
    under: 'Settings',
    roles: OWNERS,
  },
};
