import { getGoal, getUnpaid, getYearNumbers } from '../services/numbers.service';
import type { Controller } from './controller';

export const goal: Controller<'getGoal'> = (ctx) => getGoal(ctx);

export const unpaid: Controller<'getUnpaid'> = (ctx) => getUnpaid(ctx);

export const year: Controller<'getYearNumbers'> = getYearNumbers;
