import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// Libraries such as react-native-svg ship their own browser files.
const extensions = ['.web.js', '.web.mjs', '.mjs', '.js', '.jsx', '.json'];
// Some React Native libraries leave JSX in .js files.
const moduleTypes = { '.js': 'jsx' };

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [react()],
  logLevel: 'warn',
  clearScreen: false,
  define: { global: 'globalThis', __DEV__: mode !== 'production' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    minify: false,
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes },
  },
}));
