import type { Screens } from '../../navigation/screen';
import { ClientScreen, ClientsScreen } from './ClientsScreen';

declare module '../../navigation/screen' {
  interface ScreenParams {
    Clients: undefined;
    Client: { id: string };
  }
}

export const clientsScreens: Screens = {
  Clients: { component: ClientsScreen, title: 'Clients', path: 'clients', roles: ['owner'] },
  Client: {
    component: ClientScreen,
    title: 'Client',
    path: 'clients/:id',
    under: 'Clients',
    roles: ['owner'],
  },
};
