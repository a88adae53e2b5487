import * as service from '../controllers/service.controller';
import { route } from './route';

export const serviceRoutes = [
  route('listServices', service.list),
  route('createService', service.create),
  route('updateService', service.update),
];
