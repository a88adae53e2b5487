import { defineConfig } from '@playwright/test';

export default defineConfig({
  outputDir: '../../test-results',
  timeout: 1_200_000,
  workers: 1,
  reporter: 'list',
});
