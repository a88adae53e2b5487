import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/p/',
  plugins: [react()],
  // No slug has an underscore, so this folder cannot hide a company.
  build: { assetsDir: '_assets' },
});
