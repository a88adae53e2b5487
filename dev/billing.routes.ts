import { Router } from 'express';
import { planCommand } from '../backend/src/commands/plan.command';
import type { Context } from '../backend/src/context';

/** The local store's way to run the operator's command. */
export const billingRouter = (ctx: Context) =>
  Router().post('/plan/:slug/:plan', async ({ params: { slug, plan } }, res) => {
    res.type('text').send(await planCommand.run(ctx, [slug, plan]));
  });
