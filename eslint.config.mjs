import js from '@eslint/js';
import {defineConfig, globalIgnores} from 'eslint/config';
import {createNodeResolver, importX} from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** Each layer of the app imports only those after it. */
const layers = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
].map(layer => `./src/${layer}`);

const sharedWithServer = [
  './domain',
  './i18n/locales',
  './i18n/errorText.ts',
  './config/tokens.ts',
  './config/mark.ts',
  './assets/scenery.ts',
];

const directions = [
  ...layers.map((layer, index) => ({
    target: [...layers.slice(index + 1), './src/{config,i18n,utils}/**'],
    from: layer,
    except: ['./routes.ts'],
    message:
      'Imports run navigation → screens → components → hooks → store → services → domain.',
  })),
  {
    target: './src/domain',
    from: './src',
    except: ['./domain', './i18n/locales/hu/errors'],
    message: 'The domain stands alone, but for the list of refusal codes.',
  },
  {
    target: ['./functions', './web/booking'],
    from: './src',
    except: sharedWithServer,
    message: 'Only the domain, the texts and the look are shared.',
  },
  {target: ['./functions', './web/booking'], from: './web/desk'},
  {target: ['./src', './App.tsx'], from: './web'},
  {target: ['./src', './App.tsx', './web'], from: './functions'},
  {
    target: ['./index.js', './App.tsx', './src', './functions', './web'],
    from: ['./dev', './test', './bench', './scripts'],
    message: 'The release must work without the development tools.',
  },
];

const firebasePackages = ['firebase', '@firebase/'];
const devicePackages = [
  '@react-native-(async-storage|clipboard|community|documents)/',
  'react-native-(bootsplash|image-picker|permissions|share)',
];
const reactPackages = ['react', '@react-', 'zustand'];

const forbid = (packages, message) => ({
  'no-restricted-imports': [
    'error',
    {patterns: [{regex: `^(${packages.join('|')})`, message}]},
  ],
});

export default defineConfig(
  globalIgnores([
    '.cache',
    '.data',
    'android',
    'dist',
    'functions/lib',
    'ios',
    'test-results',
  ]),
  js.configs.recommended,
  {
    plugins: {'import-x': importX},
    settings: {
      'import-x/resolver-next': [
        createNodeResolver({extensions: ['.ts', '.tsx', '.js', '.json']}),
      ],
    },
    rules: {
      eqeqeq: ['error', 'always', {null: 'ignore'}],
      'import-x/no-duplicates': ['error', {'prefer-inline': true}],
      'import-x/no-restricted-paths': ['error', {zones: directions}],
      'import-x/order': [
        'error',
        {alphabetize: {order: 'asc', caseInsensitive: true}},
      ],
    },
  },
  {files: ['**/*.{js,mjs}'], languageOptions: {globals: globals.node}},
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    extends: [tseslint.configs.strictTypeChecked],
    plugins: {'react-hooks': reactHooks},
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      'max-lines': ['error', 300],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        {ignoreArrowShorthand: true},
      ],
      '@typescript-eslint/no-misused-promises': [
        'error',
        {checksVoidReturn: {attributes: false}},
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        {allowAny: false, allowBoolean: false, allowNullish: false},
      ],
    },
  },
  {files: ['test/**/*.{ts,tsx}'], extends: [tseslint.configs.recommended]},
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    // Playwright reads a fixture's needs from its first parameter's pattern.
    files: ['test/**'],
    rules: {
      'no-empty-pattern': ['error', {allowObjectPatternsAsParameters: true}],
    },
  },
  {
    files: ['App.tsx', 'src/**', 'web/booking/**'],
    rules: {'import-x/no-nodejs-modules': 'error'},
  },
  {
    files: ['App.tsx', 'src/**'],
    ignores: ['src/services/**'],
    rules: forbid(
      [...firebasePackages, ...devicePackages],
      'Only src/services touches Firebase, storage or the device.',
    ),
  },
  {
    files: ['src/domain/**'],
    rules: forbid(
      [...firebasePackages, ...reactPackages, 'preact'],
      'The domain is pure: no React and no Firebase.',
    ),
  },
  {
    files: ['web/booking/**'],
    rules: forbid(
      [...firebasePackages, ...reactPackages],
      'The booking page stays small: Preact and fetch.',
    ),
  },
);
