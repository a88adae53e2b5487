import { Refusal } from '@dormer/domain';
import { Router } from 'express';
import type { Context } from '../context';
import { reachesDatabase } from '../services/operations.service';

export const healthRouter = (ctx: Context) =>
  Router().get('/health', async (_req, res) => {
    res.set('Cache-Control', 'no-store');
    if (!(await reachesDatabase(ctx)))
      throw new Refusal('UNREACHABLE', 'The database cannot be reached.');
    res.json({ success: true, data: { status: 'ok' } });
  });
