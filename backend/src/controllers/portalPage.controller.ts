import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { contracts } from '@dormer/domain';
import escape from 'escape-html';
import type { RequestHandler } from 'express';
import type { Context } from '../context';
import { paths } from '../paths';
import { findPortal } from '../services/caller.service';
import { findSharedGallery } from '../services/sharedGallery.service';
import { sharedAddresses } from './sharedGallery.controller';

const title = (text: string) => `<title>${escape(text)}</title>`;
const preview = (name: string, content: string) =>
  `<meta property="og:${name}" content="${escape(content)}">`;

async function companyHead(ctx: Context, slug: string) {
  const company = await findPortal(ctx, slug);
  return company && title(company.name);
}

async function galleryHead(ctx: Context, typedToken?: string) {
  const { data: token } = contracts.getSharedGallery.input.shape.token.safeParse(typedToken);
  const shared = token && (await findSharedGallery(ctx, token));
  if (!shared) return undefined;
  const { address, cover } = shared.delivery;
  return [
    title(address),
    '<meta name="robots" content="noindex">',
    preview('title', address),
    cover && preview('image', sharedAddresses(ctx, token).file({ id: cover.id, size: '1024' })),
  ].join('');
}

/** The portal's page, titled before any script runs so that a shared link previews rightly. */
export const portalPage =
  (ctx: Context): RequestHandler<{ slug: string; rest?: string[] }> =>
  async ({ params: { slug, rest } }, res) => {
    const [page, head] = await Promise.all([
      readFile(join(paths.portal, 'index.html'), 'utf8'),
      slug === '_gallery' ? galleryHead(ctx, rest?.[0]) : companyHead(ctx, slug),
    ]);
    res
      .status(head ? 200 : 404)
      .send(page.replace(/<title>.*<\/title>/, () => head ?? title('Not found')));
  };
