import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/server.ts', 'src/ops.ts', 'src/darkroom.ts', 'src/workbookReader.js'],
  outdir: 'dist',
  bundle: true,
  // Without it, the packages behind an `import()` of our own code would load at start-up.
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The domain package is TypeScript source, so it is built in.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@dormer/domain'),
});
