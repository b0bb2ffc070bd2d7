import {transformAsync} from '@babel/core';
import {fileURLToPath} from 'node:url';
import {defineConfig, type Plugin} from 'vite';

const resolvePath = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

// Libraries ship their browser renderers as .web files. The app has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];

const moduleTypes = {'.js': 'jsx'} as const;

/** Compiles reanimated worklets, as babel.config.js does for the phone. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(source, filename) {
    const isAppSource = filename.startsWith(resolvePath('../../src'));
    if (!isAppSource || !/react-native-reanimated|'worklet'/.test(source)) {
      return null;
    }
    const result = await transformAsync(source, {
      filename,
      configFile: false,
      parserOpts: {plugins: ['typescript', 'jsx']},
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code;
  },
};

export default defineConfig({
  root: resolvePath('.'),
  cacheDir: resolvePath('../../node_modules/.vite'),
  plugins: [workletsPlugin],
  define: {__DEV__: 'true', global: 'globalThis'},
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions},
      moduleTypes,
    },
  },
  build: {rolldownOptions: {moduleTypes}, minify: false},
  server: {host: 'localhost', fs: {allow: [resolvePath('../..')]}},
});
