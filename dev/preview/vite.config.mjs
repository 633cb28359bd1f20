import path from 'node:path';

import { transformAsync } from '@babel/core';
import { defineConfig, transformWithOxc } from 'vite';

import { LOOPBACK_HOST, PREVIEW_PORT } from '../devConfig.mjs';

const PREVIEW_DIRECTORY = import.meta.dirname;
const WORKLET_LIBRARY_PATTERN =
  /node_modules\/(react-native-(reanimated|worklets|keyboard-controller|gesture-handler)|@gorhom)\//;

/** `.web.js` selects the libraries' own browser files. The app has none. */
const EXTENSIONS = ['.web.js', '.js', '.mjs', '.json'];
const MODULE_TYPES = { '.js': 'jsx' };

/** Without the worklets transform, Reanimated animations fail silently. */
const workletsPlugin = {
  name: 'worklets',
  async transform(source, moduleId) {
    const [filename] = moduleId.split('?');
    const canContainWorklets = filename.includes('node_modules')
      ? WORKLET_LIBRARY_PATTERN.test(filename)
      : source.includes('react-native-reanimated');
    if (!filename.endsWith('.js') || !canContainWorklets) {
      return null;
    }
    const { code, map } = await transformAsync(source, {
      filename,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      plugins: ['@babel/plugin-syntax-jsx', 'react-native-worklets/plugin'],
    });
    return { code, map };
  },
};

/** Vite expects JSX only in .jsx files. */
const jsxPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
    handler: (source, moduleId) => transformWithOxc(source, moduleId, { lang: 'jsx' }),
  },
};

export default defineConfig(({ mode }) => ({
  root: PREVIEW_DIRECTORY,
  appType: 'mpa',
  plugins: [{ ...workletsPlugin, enforce: 'pre' }, jsxPlugin],
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: MODULE_TYPES,
      plugins: [workletsPlugin],
    },
  },
  server: { host: LOOPBACK_HOST, port: PREVIEW_PORT, strictPort: true },
  preview: { port: PREVIEW_PORT },
  build: {
    outDir: path.join(PREVIEW_DIRECTORY, '../../build/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {
      input: ['index.html', 'app.html'].map(fileName => path.join(PREVIEW_DIRECTORY, fileName)),
      moduleTypes: MODULE_TYPES,
    },
  },
}));
