import * as numbers from '../controllers/numbers.controller';
import { route } from './route';

export const numbersRoutes = [
  route('getGoal', numbers.goal),
  route('getUnpaid', numbers.unpaid),
  route('getYearNumbers', numbers.year),
];
