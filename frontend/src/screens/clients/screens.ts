import type { Screens } from '../../navigation/screen';

declare module '../../navigation/screen' {
  interface ScreenParams {
    Clients: undefined;
    Client: { id: string };
  }
}

export const clientsScreens: Screens = {
  Clients: { component: () => null, title: 'Clients', path: 'clients', roles: ['owner'] },
  Client: {
    component: () => null,
    title: 'Client',
    path: 'clients/:id',
    under: 'Clients',
    roles: ['owner'],
  },
};
