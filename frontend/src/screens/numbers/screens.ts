import type { Screens } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface ScreenParams {
    Numbers: undefined;
  }
}

export const numbersScreens: Screens = {
  Numbers: { component: () => null, title: 'Goal & Numbers', path: 'numbers', roles: ['owner'] },
};
