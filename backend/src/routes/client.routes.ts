import * as client from '../controllers/client.controller';
import { route } from './route';

export const clientRoutes = [
  route('listClients', client.list),
  route('getClient', client.get),
  route('createClient', client.create),
  route('updateClient', client.update),
];
