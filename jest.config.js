const reactNative = require('@react-native/jest-preset');

// Jest loads CommonJS, so packages that ship only ES modules are compiled too.
const compiling = packages => [`/node_modules/(?!(${packages.join('|')}))`];

// Looking up a global is slow in Jest's sandbox, and these are in hot loops.
const sandboxInjectedGlobals = ['Array', 'Math', 'Number', 'Object', 'String'];

const shortStacks = '<rootDir>/test/support/shortStacks.ts';

const swc = [
  '@swc/jest',
  {jsc: {target: 'es2022', transform: {react: {runtime: 'automatic'}}}},
];

// These hold neither Flow nor worklets, so they can do without the slow Babel.
const PLAIN_MODULES = [
  '@?firebase',
  '@react-navigation',
  '@shopify/flash-list',
  'react-error-boundary',
  'standard-navigation',
];

const nodeProject = name => ({
  displayName: name,
  roots: ['<rootDir>/test'],
  testMatch: [`<rootDir>/test/${name}/**/*.test.{ts,tsx}`],
  testEnvironment: 'node',
  setupFilesAfterEnv: [shortStacks],
  sandboxInjectedGlobals,
  transform: {'\\.(m?js|tsx?)$': swc},
  transformIgnorePatterns: compiling(['iconv-lite', 'get-port']),
});

const appProject = platform => ({
  ...reactNative,
  displayName: platform,
  roots: ['<rootDir>/test'],
  testMatch: ['<rootDir>/test/app/**/*.test.{ts,tsx}'],
  sandboxInjectedGlobals,
  haste: {...reactNative.haste, defaultPlatform: platform},
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: [shortStacks, '<rootDir>/test/app/setup.ts'],
  transform: {
    [`/node_modules/(${PLAIN_MODULES.join('|')})/.*\\.m?js$`]: swc,
    '\\.(m?js|tsx?)$': '<rootDir>/test/support/sharedBabel.js',
    ...reactNative.transform,
  },
  transformIgnorePatterns: compiling(['@?react-native', ...PLAIN_MODULES]),
});

module.exports = {
  testTimeout: 180_000,
  testSequencer: '<rootDir>/test/support/sequencer.js',
  projects: [
    ...['domain', 'functions', 'rules'].map(nodeProject),
    ...['ios', 'android'].map(appProject),
  ],
};
