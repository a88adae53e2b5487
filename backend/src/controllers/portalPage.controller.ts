import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import escape from 'escape-html';
import type { RequestHandler } from 'express';
import type { Context } from '../context';
import { paths } from '../paths';
import { findPortal } from '../services/caller.service';

/** The portal's page, titled before any script runs so that a shared link previews rightly. */
export const portalPage =
  (ctx: Context): RequestHandler<{ slug: string }> =>
  async (req, res) => {
    const [page, company] = await Promise.all([
      readFile(join(paths.portal, 'index.html'), 'utf8'),
      findPortal(ctx, req.params.slug),
    ]);
    const title = `<title>${escape(company?.name ?? 'Not found')}</title>`;
    res.status(company ? 200 : 404).send(page.replace(/<title>.*<\/title>/, () => title));
  };
