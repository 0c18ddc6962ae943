import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { InlineConfig, Plugin } from 'vite';
import { PROJECT_DIRECTORY } from './paths';

// `.web.js` selects the libraries' own web builds. Our modules have no platform variants.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const WORKLET_IMPORT =
  /from 'react-native-(reanimated|worklets|gesture-handler)'/;

/** Vite runs no Babel, but reanimated needs its plugin on each of our files that has a worklet. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(source, filename) {
      if (filename.includes('/node_modules/') || !WORKLET_IMPORT.test(source)) {
        return null;
      }
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        retainLines: true,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  };
}

export function createViteConfig(): InlineConfig {
  return {
    configFile: false,
    root: path.join(PROJECT_DIRECTORY, 'dev/browser'),
    logLevel: 'error',
    plugins: [createWorkletsPlugin(), react({})],
    define: {
      __DEV__: process.env.NODE_ENV !== 'production',
      global: 'globalThis',
    },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
  };
}

/** Serves the app on `port` of loopback, and proxies `/api` to `apiUrl`. */
export function createViteServerOptions(
  port: number,
  apiUrl: string,
): InlineConfig['preview'] {
  return {
    host: '127.0.0.1',
    port,
    proxy: {
      '/api/': { target: apiUrl, rewrite: url => url.replace('/api', '') },
    },
  };
}
