// Lists the outline of each icon that the app's source names: npx tsx dev/glyphs.ts
import { readdir, readFile, writeFile } from 'node:fs/promises';
import * as icons from '@mdi/js';

const SOURCE = 'frontend/src';

const exportOf = (name: string) =>
  `mdi-${name}`.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase());

const files = (await readdir(SOURCE, { recursive: true })).filter(
  (file) => /\.tsx?$/.test(file) && !file.includes('__tests__'),
);
const source = await Promise.all(files.map((file) => readFile(`${SOURCE}/${file}`, 'utf8')));
const words = source.join('\n').match(/(?<=['"])[a-z][a-z\d-]*(?=['"])/g) ?? [];
const outlines = new Map(Object.entries(icons));

await writeFile(
  'frontend/assets/glyphs.json',
  JSON.stringify(
    Object.fromEntries(words.sort().map((word) => [word, outlines.get(exportOf(word))])),
    null,
    2,
  ) + '\n',
);
