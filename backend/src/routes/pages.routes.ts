import { join } from 'node:path';
import { Router, static as serveStatic } from 'express';
import type { Context } from '../context';
import { portalPage } from '../controllers/portalPage.controller';
import { paths } from '../paths';

// These files are named after their contents.
const forever = (folder: string) =>
  serveStatic(folder, { immutable: true, maxAge: '1y', fallthrough: false });

/** The two built front ends. Each has its own router, so any address in it gets its one page. */
export const pagesRouter = (ctx: Context) =>
  Router()
    .get('/', (_req, res) => res.redirect('/app/'))
    .use('/app/_expo', forever(join(paths.teamApp, '_expo')))
    .use('/app/assets', forever(join(paths.teamApp, 'assets')))
    .use('/app', serveStatic(paths.teamApp))
    .get('/app/*rest', (_req, res) => res.sendFile('index.html', { root: paths.teamApp }))
    .use('/p/_assets', forever(join(paths.portal, '_assets')))
    .get('/p/:slug{/*rest}', portalPage(ctx));
