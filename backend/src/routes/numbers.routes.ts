import * as numbers from '../controllers/numbers.controller';
import { planRoutes } from './plan.routes';
import { route } from './route';

export const numbersRoutes = [
  ...planRoutes,
  route('getGoal', numbers.goal),
  route('getUnpaid', numbers.unpaid),
  route('getYearNumbers', numbers.year),
];
