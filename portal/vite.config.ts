import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/p/',
  plugins: [react()],
  resolve: { extensions: ['.web.ts', '.ts', '.tsx', '.mjs', '.js'] },
  build: {
    // No slug has an underscore, so this folder cannot hide a company.
    assetsDir: '_assets',
    // The icons are constants in one module. Inlined, each comes with the page that draws it.
    rolldownOptions: { optimization: { inlineConst: { mode: 'all' } } },
    modulePreload: { polyfill: false },
  },
});
