const reactNative = require('@react-native/jest-preset');

// Jest loads CommonJS, so packages that ship only ES modules are compiled too.
const compiling = packages => [`/node_modules/(?!(${packages.join('|')}))`];

const nodeProject = name => ({
  displayName: name,
  roots: ['<rootDir>/test'],
  testMatch: [`<rootDir>/test/${name}/**/*.test.{ts,tsx}`],
  testEnvironment: 'node',
  transform: {
    '\\.(m?js|tsx?)$': [
      '@swc/jest',
      {jsc: {target: 'es2022', transform: {react: {runtime: 'automatic'}}}},
    ],
  },
  transformIgnorePatterns: compiling(['iconv-lite', 'get-port']),
});

const appProject = platform => ({
  ...reactNative,
  displayName: platform,
  roots: ['<rootDir>/test'],
  testMatch: ['<rootDir>/test/app/**/*.test.{ts,tsx}'],
  haste: {...reactNative.haste, defaultPlatform: platform},
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
  transform: {...reactNative.transform, '\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: compiling([
    '@?firebase',
    '@?react-native',
    '@react-navigation',
    '@shopify/flash-list',
    'react-error-boundary',
    'standard-navigation',
  ]),
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    ...['domain', 'functions', 'rules'].map(nodeProject),
    ...['ios', 'android'].map(appProject),
  ],
};
