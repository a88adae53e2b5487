import { OWNERS } from '@dormer/domain';
import type { Screens } from '../../navigation/screen';
import { PlanScreen } from './PlanScreen';

declare module '../../navigation/screen' {
  interface ScreenParams {
    Plan: undefined;
  }
}

export const planScreens: Screens = {
  Plan: {
    component: PlanScreen,
    title: 'Plan',
    path: 'settings/plan',
    under: 'Settings',
    roles: OWNERS,
  },
};
