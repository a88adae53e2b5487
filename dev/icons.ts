// Redraws the app's icons from frontend/public/mark.svg: npx tsx dev/icons.ts
import sharp from 'sharp';

const ASSETS = 'frontend/assets';
const BLUE = '#1976D2';
const ROUNDED = '<svg viewBox="0 0 192 192"><rect width="192" height="192" rx="44"/></svg>';

// Android masks the mark, so it is drawn small. The other icons crop that margin.
const mark = sharp('frontend/public/mark.svg');
const icon = await mark
  .clone()
  .extract({ left: 128, top: 120, width: 768, height: 768 })
  .resize(1024)
  .flatten({ background: BLUE })
  .png()
  .toBuffer();

await mark.toFile(`${ASSETS}/mark.png`);
await sharp(icon).toFile(`${ASSETS}/icon.png`);
await sharp(icon)
  .resize(192)
  .composite([{ input: Buffer.from(ROUNDED), blend: 'dest-in' }])
  .toFile(`${ASSETS}/favicon.png`);
