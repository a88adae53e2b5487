import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

const ROOT = 'test/fixtures/releases';

/** What each release stored, as test/release/save.ts saved it. */
export const releases = readdirSync(ROOT).map((version) => ({
  version,
  files: `${ROOT}/${version}/files`,
  read: (name: string) => String(gunzipSync(readFileSync(`${ROOT}/${version}/${name}.gz`))),
}));
