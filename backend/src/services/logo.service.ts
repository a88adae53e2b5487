import { buffer } from 'node:stream/consumers';
import { found, Refusal } from '@dormer/domain';
import sharp from 'sharp';
import type { CompanyContext, MemberContext } from '../context';
import { objectKey, readFile, storeObjects } from './storedFile.service';
import { claimUpload } from './upload.service';

const MAX_LOGO_BYTES = 20 * 2 ** 20;
const MAX_LOGO_PIXELS = 64_000_000;
const LOGO_EDGE = 512;

const logoObject = (ctx: CompanyContext, fileKey: string) => objectKey(ctx, fileKey, 'logo.png');

/** Redraws an upload as a small PNG, so that nothing a user sent is served to the public as it is. */
export async function prepareLogo(tx: MemberContext, fileKey: string) {
  const upload = await claimUpload(tx, fileKey);
  if (upload.bytes > MAX_LOGO_BYTES) throw new Refusal('TOO_LARGE', 'A logo can be at most 20 MB.');

  const png = await sharp(await buffer(readFile(tx, upload)), { limitInputPixels: MAX_LOGO_PIXELS })
    .autoOrient()
    .resize(LOGO_EDGE, LOGO_EDGE, { fit: 'inside', withoutEnlargement: true })
    .png()
    .toBuffer()
    .catch(() => {
      throw new Refusal('NOT_A_PICTURE', 'That picture could not be read. Use a PNG or a JPEG.');
    });
  await storeObjects(tx, [{ key: logoObject(tx, fileKey), content: png }]);
}

export const openLogo = (ctx: CompanyContext) =>
  ctx.storage.get(logoObject(ctx, found(ctx.company.logoKey, 'logo')));
