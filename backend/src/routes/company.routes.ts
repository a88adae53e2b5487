import * as company from '../controllers/company.controller';
import { route } from './route';

export const companyRoutes = [
  route('createCompany', company.create),
  route('getCompany', company.get),
  route('updateCompany', company.update),
  route('deleteCompany', company.remove),
  route('getLogo', company.logo),
];
