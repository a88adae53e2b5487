import { API_ROOT } from '@dormer/domain';
import compression from 'compression';
import cookieParser from 'cookie-parser';
import cors from 'cors';
import express from 'express';
import type { Context } from './context';
import { securityHeaders } from './middleware/headers.middleware';
import { requestLog } from './middleware/logging.middleware';
import { answerWithProblem, refuseUnknown } from './middleware/refusal.middleware';
import { routes } from './routes';
import { docsRouter } from './routes/docs.routes';
import { healthRouter } from './routes/health.routes';
import { pagesRouter } from './routes/pages.routes';
import { routerFor } from './routes/route';

export const createApp = (ctx: Context) =>
  express()
    .set('trust proxy', ctx.settings.TRUST_PROXY)
    .set('etag', false)
    .use(requestLog(ctx.log), securityHeaders(ctx.settings), compression())
    .use(healthRouter(ctx))
    // Any site may call with a token of its own. Cookies are not shared with other sites.
    .use(API_ROOT, cors(), cookieParser(), routerFor(ctx, routes), docsRouter())
    .use(pagesRouter(ctx))
    .use(refuseUnknown, answerWithProblem);
