import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { defineConfig, transformWithOxc, type Plugin } from 'vite';

// @babel/core ships no types, and one function of it is used.
const babel: {
  transformAsync(code: string, options: object): Promise<{ code: string }>;
} = createRequire(import.meta.url)('@babel/core');

// Libraries ship their browser implementations as `.web` files.
const EXTENSIONS = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];

const WORKLET_PATTERN =
  /['"]worklet['"]|\b(useAnimated\w+|useDerivedValue|use\w+Gesture|Gesture\.\w+|with(Timing|Spring))\(/;

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

/** Without the worklets Babel plugin, in libraries too, Reanimated silently animates nothing. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /(\/src\/.*\.tsx?|\/react-native-(reanimated|worklets|gesture-handler)\/.*\.js)$/,
      code: WORKLET_PATTERN,
    },
    async handler(code, id) {
      const result = await babel.transformAsync(code, {
        filename: id,
        configFile: false,
        parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]],
      });
      return { code: result.code, map: null };
    },
  },
};

/** React Native libraries publish JSX in `.js` files, which Metro accepts. */
const libraryJsxPlugin: Plugin = {
  name: 'library-jsx',
  enforce: 'pre',
  transform: {
    filter: { id: /\/node_modules\/(@shopify\/|@?react-native(?!-web)).*\.js$/, code: /<\/|\/>/ },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

export default defineConfig(({ command }) => ({
  root: resolvePath('preview'),
  cacheDir: resolvePath('../node_modules/.vite'),
  plugins: [workletsPlugin, libraryJsxPlugin],
  define: { __DEV__: command === 'serve', global: 'globalThis' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: {
      plugins: [workletsPlugin],
      moduleTypes: { '.js': 'jsx' },
      resolve: { extensions: EXTENSIONS },
    },
  },
  server: { host: '127.0.0.1', port: 5173, strictPort: true },
  preview: { host: '127.0.0.1', strictPort: true },
  build: {
    outDir: resolvePath('../build/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: ['preview/index.html', 'preview/phone.html'].map(resolvePath),
      // Libraries carry 'use client' directives, which mean nothing in this bundle.
      checks: { moduleLevelDirective: false, bundlerTimings: false },
    },
  },
}));
