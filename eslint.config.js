import reactNative from '@react-native/eslint-config/flat';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'app/test/**'];

// A layer may import only the layers after it.
const APP_LAYERS = ['navigation', 'screens', 'hooks', 'store', 'services'];
const toAppPath = directory => `./app/src/${directory}`;
const layerZones = APP_LAYERS.slice(1).map((layer, index) => ({
  target: toAppPath(layer),
  from: APP_LAYERS.slice(0, index + 1).map(toAppPath),
}));

export default defineConfig(
  globalIgnores(['**/dist', '**/test-results', '.data', 'app/android', 'app/ios']),
  typescript.configs.recommended,
  {
    files: ['app/**/*.{ts,tsx}'],
    extends: [reactNative],
    rules: { 'no-void': ['error', { allowAsStatement: true }] },
  },
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['{app,core,server,dev,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{app,core,server}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: ['./app', './core', './server'], from: ['./dev', './e2e', './bench'] },
            { target: ['./app', './core'], from: './server' },
            { target: ['./server', './core'], from: './app' },
            ...layerZones,
            {
              target: toAppPath('components'),
              from: ['navigation', 'screens', 'hooks/queries', 'store'].map(toAppPath),
              message: 'Components receive their data as props.',
            },
          ],
        },
      ],
    },
  },
  {
    // Metro, Babel and Jest load their configuration as CommonJS.
    files: ['app/*.js', 'app/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
