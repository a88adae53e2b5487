import { fileURLToPath } from 'node:url';

const node = {
  setupFiles: ['<rootDir>/test/support/seeded.ts'],
  transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // Only the dependencies that ship nothing but ES modules need transforming.
  transformIgnorePatterns: [
    'node_modules/(?!(file-type|strtok3|token-types|uint8array-extras|@tokenizer|@borewit|node-pg-migrate|encoding-sniffer|@exodus|fontkit|brotli|dfa|unicode-properties|unicode-trie|linebreak|@noble|pdfkit/node_modules)/)',
  ],
};

export default {
  testTimeout: 60_000,
  projects: [
    { ...node, displayName: 'domain', roots: ['<rootDir>/domain'], testMatch: ['**/*.test.ts'] },
    {
      ...node,
      displayName: 'backend',
      roots: ['<rootDir>/backend/src'],
      testMatch: ['**/*.test.ts'],
      moduleNameMapper: { '^file-type$': fileURLToPath(import.meta.resolve('file-type')) },
    },
    '<rootDir>/frontend/jest/jest.config.js',
  ],
};
