import { fileURLToPath } from 'node:url';

// This file sits as deep in src/ as the build does in dist/.
const fromRoot = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const paths = {
  migrations: fromRoot('database/migrations'),
  teamApp: fromRoot('frontend/dist/web'),
  workbookReader: fileURLToPath(new URL('./workbookReader.js', import.meta.url)),
  darkroom: fileURLToPath(new URL('./darkroom.js', import.meta.url)),
  portal: fromRoot('portal/dist'),
};
