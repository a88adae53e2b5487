import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const TESTS = ['**/__tests__/**', 'test/**', 'frontend/jest/**'];

/** Imports run one way: see docs/architecture.md. */
function mayNotImport(files, ...folders) {
  const own = files.split('/')[0];
  const packages = ['frontend', 'portal', 'backend', 'dev', 'test'].filter((name) => name !== own);
  const patterns = [
    {
      regex: `^(@dormer/|(\\.\\./)+)(${packages.join('|')})(/|$|-app)`,
      message: 'Shipped code shares only through domain.',
    },
    ...folders.map((folder) => ({
      regex: `(^|/)${folder}(/|$)`,
      message: 'That crosses a layer.',
    })),
  ];
  return {
    files: [files],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'dev/.data', 'frontend/assets', 'test-results']),
  {
    files: ['frontend/**', 'dev/app/**', 'portal/**'].map((folder) => `${folder}/*.{ts,tsx}`),
    extends: [expo],
    // TypeScript already checks these, and far faster.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    // A promise left floating would run outside its transaction.
    files: ['backend/src/**/*.ts'],
    ignores: TESTS,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  mayNotImport('domain/src/**', 'node:.*', 'react'),
  mayNotImport('frontend/src/**'),
  mayNotImport('portal/src/**'),
  mayNotImport('backend/src/**'),
  mayNotImport('backend/src/controllers/**', 'routes', 'kysely'),
  mayNotImport('backend/src/services/**', 'routes', 'controllers', 'workers', 'express', 'kysely'),
  mayNotImport('backend/src/models/**', 'routes', 'controllers', 'services', 'express'),
  {
    files: ['backend/src/{routes,controllers,workers}/**'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '/models/', allowTypeImports: true, message: 'Go through a service.' },
          ],
        },
      ],
    },
  },
);
