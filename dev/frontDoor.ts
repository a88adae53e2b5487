import cookieParser from 'cookie-parser';
import express from 'express';
import { createServer } from 'vite';
import type { Context } from '../backend/src/context';
import { billingRouter } from './billing.routes';
import { launcherRouter } from './launcher.routes';
import { mailboxRouter } from './mailbox.routes';
import type { MailCatcher } from './mailCatcher';
import { ports } from './settings';

/** One address for everything: Vite serves the portal, and passes the rest to the API and Metro. */
export async function startFrontDoor(ctx: Context, mail: MailCatcher) {
  const devPages = express()
    .get('/', (_req, res) => res.redirect('/dev'))
    .use('/dev', cookieParser(), launcherRouter(ctx), mailboxRouter(mail), billingRouter(ctx));

  const vite = await createServer({
    root: 'portal',
    clearScreen: false,
    logLevel: 'warn',
    plugins: [
      { name: 'dev-pages', configureServer: (server) => void server.middlewares.use(devPages) },
    ],
    server: {
      // Every interface, so that a phone on the same network can reach it.
      host: process.env.HOST || true,
      port: ports.front,
      strictPort: true,
      proxy: {
        '^/(api/|health)': { target: `http://127.0.0.1:${ports.api}`, ws: true },
        '^/(?!p/)': { target: `http://localhost:${ports.metro}`, ws: true },
      },
    },
  });
  await vite.listen();
}
