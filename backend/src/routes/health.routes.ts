import { Router } from 'express';
import { sql } from 'kysely';
import type { Context } from '../context';

export const healthRouter = (ctx: Context) =>
  Router().get('/health', async (_req, res) => {
    res.set('Cache-Control', 'no-store');
    try {
      await sql`SELECT 1`.execute(ctx.db);
      res.json({ success: true, data: { status: 'ok' } });
    } catch {
      res
        .status(503)
        .json({
          success: false,
          error: { code: 'UNREACHABLE', message: 'The database cannot be reached.' },
        });
    }
  });
