// Vite's configuration for the simulator page and the phone page.

import path from 'node:path';
import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
// React Native libraries ship their browser code in files with these extensions.
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];
const define = { global: 'globalThis', __DEV__: 'true' };

export function createViteConfig(): InlineConfig {
  return {
    configFile: false,
    root: import.meta.dirname,
    appType: 'mpa',
    plugins: [react()],
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
    },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions }, transform: { define } },
    },
    build: {
      rolldownOptions: {
        input: ['index.html', 'phone.html'].map(page =>
          path.join(import.meta.dirname, page)
        ),
      },
    },
  };
}
