import * as plan from '../controllers/plan.controller';
import { route } from './route';

export const planRoutes = [route('getOperator', plan.operator)];
