import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';

const run = (command: string, cwd: string) =>
  execSync(command, {
    cwd,
    encoding: 'utf8',
    maxBuffer: 2 ** 26,
    env: { ...process.env, PUBLIC_URL: 'https://dormer.example' },
  });

/** The files of ours that went into a build, according to its source maps. */
const sourcesOf = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(join(folder, name), 'utf8')).sources as string[])
    .filter((source) => !source.includes('node_modules/'));

function expectOnlyShippedCode(folder: string, landmark: string) {
  const sources = sourcesOf(folder);
  expect(sources).toContainEqual(expect.stringContaining(landmark));
  expect(sources.filter((source) => /(^|\/)(dev|test|jest|__tests__)\//.test(source))).toEqual([]);
}

test('the server holds nothing from dev/ or test/', () => {
  run('npm run build', 'backend');
  expectOnlyShippedCode('backend/dist', 'job.service.ts');
});

test('the portal holds nothing from dev/ or test/', ({}, { outputDir }) => {
  run(`npx vite build --sourcemap --outDir "${outputDir}"`, 'portal');
  expectOnlyShippedCode(outputDir, 'Portal.tsx');
});

for (const platform of ['ios', 'android', 'web']) {
  test(`the ${platform} bundle exports, and holds nothing from dev/ or test/`, ({}, {
    outputDir,
  }) => {
    run(
      `npx expo export -p ${platform} --no-bytecode --source-maps --output-dir "${outputDir}"`,
      'frontend',
    );
    expectOnlyShippedCode(outputDir, 'buildApp.tsx');
  });
}

test('the phone apps ask only for the permissions that they use', () => {
  const { ios, android } = JSON.parse(run('npx expo config --type introspect --json', 'frontend'))
    ._internal.modResults;
  const asked = android.manifest.manifest['uses-permission'].filter(
    ({ $ }) => $['tools:node'] !== 'remove',
  );
  expect(asked.map(({ $ }) => $['android:name'].split('.').at(-1)).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual([
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});
