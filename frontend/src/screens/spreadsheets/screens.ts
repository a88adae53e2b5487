import type { Screens } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface ScreenParams {
    Import: undefined;
    Export: undefined;
  }
}

export const spreadsheetsScreens: Screens = {
  Import: {
    component: () => null,
    title: 'Import',
    path: 'import',
    under: 'Settings',
    roles: ['owner'],
  },
  Export: {
    component: () => null,
    title: 'Export',
    path: 'export',
    under: 'Settings',
    roles: ['owner'],
  },
};
