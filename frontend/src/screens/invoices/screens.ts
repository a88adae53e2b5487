import type { Screens } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface ScreenParams {
    Invoices: undefined;
    Invoice: { id: string };
    Payments: undefined;
  }
}

export const invoicesScreens: Screens = {
  Invoices: { component: () => null, title: 'Invoices', path: 'invoices', roles: ['owner'] },
  Invoice: {
    component: () => null,
    title: 'Invoice',
    path: 'invoices/:id',
    under: 'Invoices',
    roles: ['owner'],
  },
  Payments: {
    component: () => null,
    title: 'Getting paid',
    path: 'settings/payments',
    under: 'Settings',
    roles: ['owner'],
  },
};
