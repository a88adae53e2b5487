import { OWNERS } from '@dormer/domain';
import { lazy } from 'react';
import type { Screens } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface ScreenParams {
    Invoices: undefined;
    Invoice: { id: string };
    InvoiceForm: { id: string };
    Payments: undefined;
  }
}

const forOwners = { under: 'Invoices', roles: OWNERS } as const;

export const invoicesScreens: Screens = {
  Invoices: {
    component: lazy(() => import('./InvoicesScreen')),
    title: 'Invoices',
    path: 'invoices',
    roles: OWNERS,
  },
  Invoice: {
    ...forOwners,
    component: lazy(() => import('./InvoiceScreen')),
    title: 'Invoice',
    path: 'invoices/:id',
  },
  InvoiceForm: {
    ...forOwners,
    component: lazy(() => import('./InvoiceFormScreen')),
    title: 'Edit draft',
    path: 'invoices/:id/edit',
  },
  Payments: {
    component: lazy(() => import('./PaymentsScreen')),
    title: 'Getting paid',
    path: 'settings/payments',
    under: 'Settings',
    roles: OWNERS,
  },
};
