import { freshEmail } from '../../../../test/support/studio';
import { none, type Samples } from './samples';

export const clientSamples: Samples = {
  listClients: none,
  getClient: ({ client }) => ({ id: client.id }),
  createClient: () => ({ name: 'Tobin', email: freshEmail('Tobin') }),
  updateClient: ({ client }) => ({ id: client.id, brokerage: 'Oxmere Homes' }),
};
