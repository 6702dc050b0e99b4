import javascript from '@eslint/js';
import boundaries from 'eslint-plugin-boundaries';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'dev/testing/**', 'src/acceptance/**'];

const STATE_LAYERS = ['features', 'sync', 'services', 'database', 'api', 'printing', 'platform'];
const VIEW_LAYERS = ['components', 'context', 'theme', 'i18n', 'assets'];

/** The directories of src/ that each one may import, besides itself and domain/. */
const IMPORTS_BY_LAYER = {
  domain: [],
  theme: [],
  i18n: [],
  assets: [],
  printing: [],
  database: [],
  platform: ['database'],
  native: ['platform', 'database', 'context', 'theme', 'i18n'],
  api: ['platform'],
  services: ['database'],
  sync: ['services', 'database', 'api', 'printing', 'platform'],
  features: [...STATE_LAYERS, 'theme', 'i18n'],
  components: VIEW_LAYERS,
  context: [...STATE_LAYERS, ...VIEW_LAYERS],
  hooks: [...STATE_LAYERS, 'context', 'theme', 'i18n'],
  screens: [...STATE_LAYERS.filter(layer => layer !== 'database'), ...VIEW_LAYERS, 'hooks'],
  navigation: [...STATE_LAYERS, ...VIEW_LAYERS, 'hooks', 'screens'],
};
const LAYERS = Object.keys(IMPORTS_BY_LAYER);

const NATIVE_MODULES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/*',
    '@op-engineering/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@react-native-firebase/*',
    'react-native-bluetooth-classic',
    'react-native-camera-kit',
    'react-native-html-to-pdf',
    'react-native-image-crop-picker',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-permissions',
    'react-native-share',
    'react-native-view-shot',
  ],
  message: 'Only src/platform/native/ imports a native module. Use PlatformServices.',
};
const DEVELOPMENT_CODE = {
  regex: '^(\\.\\./)+(dev|bench|e2e)/|^node:',
  message: 'Shipped code imports no development code and no Node.js module.',
};
const SQL_MODULES = { group: ['kysely'], message: 'SQL belongs in src/services/.' };
const IMPURE_MODULES = {
  regex: '^(react|@react|@reduxjs|@tanstack|kysely|axios)',
  message: 'src/domain/ and src/printing/ import no React, SQL or I/O.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_CODE, ...patterns] }] };
}

// Jest and the browser have all of these, so only lint finds them before a phone does.
const HERMES_MESSAGE = 'Hermes does not implement it on every platform.';
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'document', 'window', 'localStorage'].map(name => ({
      name,
      message: HERMES_MESSAGE,
    })),
    { name: '__DEV__', message: 'Development behaviour is handed in by the entry point in dev/.' },
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { property: 'formatToParts' },
      { property: 'formatRange' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'Intl', property: 'DisplayNames' },
      { object: 'Intl', property: 'ListFormat' },
      { object: 'Intl', property: 'Locale' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'Segmenter' },
      { object: 'Intl', property: 'supportedValuesOf' },
    ].map(restriction => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Property[key.name="signDisplay"]', message: HERMES_MESSAGE },
    { selector: 'Property[key.name="notation"][value.value="compact"]', message: HERMES_MESSAGE },
    {
      selector:
        ':matches(JSXFragment, JSXElement:not([openingElement.name.name=/Text$/])) > JSXExpressionContainer > Literal',
      message: 'A phone accepts a string child only inside a Text.',
    },
  ],
};

export default defineConfig(
  globalIgnores(['android', 'ios', 'server', 'build', 'test-results', '**/*.generated.ts']),
  javascript.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: {
        module: 'writable',
        require: 'readonly',
        process: 'readonly',
        __dirname: 'readonly',
      },
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { boundaries },
    languageOptions: { parserOptions: { projectService: true } },
    settings: {
      'import/resolver': { node: { extensions: ['.ts', '.tsx'] } },
      'boundaries/elements': [
        { type: 'native', pattern: 'src/platform/native' },
        ...LAYERS.filter(type => type !== 'native').map(type => ({ type, pattern: `src/${type}` })),
      ],
    },
    rules: {
      ...HERMES_RULES,
      ...restrictImports(NATIVE_MODULES),
      'no-console': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'boundaries/dependencies': [
        'error',
        {
          default: 'disallow',
          policies: [
            // Types are erased, so they add no dependency at run time.
            { allow: { dependency: { kind: 'type' } } },
            ...LAYERS.map(type => ({
              from: { element: { type } },
              allow: { to: { element: { type: [type, 'domain', ...IMPORTS_BY_LAYER[type]] } } },
            })),
          ],
        },
      ],
    },
  },
  {
    files: ['src/platform/native/**', 'src/polyfills*', 'src/polyfills/**'],
    ignores: TEST_FILES,
    rules: restrictImports(),
  },
  {
    files: ['src/{screens,components,navigation,hooks}/**'],
    ignores: TEST_FILES,
    rules: restrictImports(NATIVE_MODULES, SQL_MODULES),
  },
  {
    files: ['src/{domain,printing}/**'],
    ignores: TEST_FILES,
    rules: restrictImports(NATIVE_MODULES, IMPURE_MODULES),
  },
);
