import { OWNERS } from '@dormer/domain';
import type { Screens } from '../../navigation/screen';
import { InvoiceFormScreen } from './InvoiceFormScreen';
import { InvoiceScreen } from './InvoiceScreen';
import { InvoicesScreen } from './InvoicesScreen';
import { PaymentsScreen } from './PaymentsScreen';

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
  Invoices: { component: InvoicesScreen, title: 'Invoices', path: 'invoices', roles: OWNERS },
  Invoice: { ...forOwners, component: InvoiceScreen, title: 'Invoice', path: 'invoices/:id' },
  InvoiceForm: {
    ...forOwners,
    component: InvoiceFormScreen,
    title: 'Edit draft',
    path: 'invoices/:id/edit',
  },
  Payments: {
    component: PaymentsScreen,
    title: 'Getting paid',
    path: 'settings/payments',
    under: 'Settings',
    roles: OWNERS,
  },
};
