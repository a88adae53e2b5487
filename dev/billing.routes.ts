import { Router } from 'express';
import type { Context } from '../backend/src/context';

export const billingRouter = (_ctx: Context) => Router();
