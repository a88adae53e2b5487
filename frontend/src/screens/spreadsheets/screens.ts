import { lazy } from 'react';
import type { Screens } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface ScreenParams {
    Import: undefined;
    Export: undefined;
  }
}

export const spreadsheetsScreens: Screens = {
  Import: {
    component: lazy(() => import('./ImportScreen')),
    title: 'Import',
    path: 'import',
    under: 'Settings',
    roles: ['owner'],
  },
  Export: {
    component: lazy(() => import('./ExportScreen')),
    title: 'Export',
    path: 'export',
    under: 'Settings',
    roles: ['owner'],
  },
};
