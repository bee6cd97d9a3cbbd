import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { constants } from 'node:zlib';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, normalizePath, type Plugin } from 'vite';
import { compression, defineAlgorithm } from 'vite-plugin-compression2';
import { VitePWA } from 'vite-plugin-pwa';
import { viteStaticCopy } from 'vite-plugin-static-copy';

const require = createRequire(import.meta.url);

const BASE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
const EXTENSIONS = [...BASE_EXTENSIONS.map(extension => `.web${extension}`), ...BASE_EXTENSIONS];
/** React Native libraries publish JSX in .js files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

function getPackageDirectory(name: string): string {
  return normalizePath(dirname(require.resolve(`${name}/package.json`)));
}

/** Without this transform, Reanimated cannot see what a worklet depends on, and never reruns it. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: /\/(app\/src|victory-native|react-native-keyboard-controller)\/.*\.[jt]sx?$/,
        code: /react-native-reanimated|react-native-gesture-handler|['"]worklet['"]/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'],
          },
          plugins: [require.resolve('react-native-worklets/plugin')],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  base: '/app/',
  publicDir: 'browser/public',
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: getPackageDirectory('react-native-web') }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    entries: 'index.html',
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: MODULE_TYPES,
      plugins: [createWorkletsPlugin()],
    },
  },
  build: {
    outDir: 'dist/browser',
    reportCompressedSize: false,
    // Every screen is in one chunk, so that none has to be fetched in the middle of a test.
    chunkSizeWarningLimit: 3000,
    rolldownOptions: { moduleTypes: MODULE_TYPES },
  },
  plugins: [
    createWorkletsPlugin(),
    react(),
    viteStaticCopy({
      targets: [
        { src: `${getPackageDirectory('pdfjs-dist')}/{wasm,standard_fonts}`, dest: 'pdfjs' },
      ],
    }),
    VitePWA({
      // A new version waits until every tab has closed, so that it never reloads a running test.
      injectRegister: 'script-defer',
      manifest: {
        name: 'Ankpath',
        short_name: 'Ankpath',
        theme_color: '#1A1A2E',
        background_color: '#FFF176',
        icons: [{ src: 'icon.svg', sizes: 'any', type: 'image/svg+xml' }],
      },
      workbox: {
        clientsClaim: true,
        globPatterns: ['*.{html,js}', 'assets/*.{js,mjs,css,otf}'],
        maximumFileSizeToCacheInBytes: 4 * 1024 * 1024,
        // CanvasKit and the PDF decoders are large, so they are cached on first use.
        runtimeCaching: [
          {
            urlPattern: /\/app\/assets\//,
            handler: 'CacheFirst',
            options: { cacheName: 'assets', expiration: { maxEntries: 10 } },
          },
          { urlPattern: /\/app\/pdfjs\//, handler: 'NetworkFirst' },
        ],
      },
    }),
    compression({
      include: /\.(m?js|css|otf|wasm)$/,
      algorithms: [
        defineAlgorithm('gzip', { level: 6 }),
        defineAlgorithm('brotliCompress', { params: { [constants.BROTLI_PARAM_QUALITY]: 7 } }),
      ],
    }),
  ],
}));
