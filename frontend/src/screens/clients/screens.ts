import { lazy } from 'react';
import type { Screens } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface ScreenParams {
    Clients: undefined;
    Client: { id: string };
  }
}

export const clientsScreens: Screens = {
  Clients: {
    component: lazy(() => import('./ClientsScreen')),
    title: 'Clients',
    path: 'clients',
    roles: ['owner'],
  },
  Client: {
    component: lazy(() => import('./ClientScreen')),
    title: 'Client',
    path: 'clients/:id',
    under: 'Clients',
    roles: ['owner'],
  },
};
