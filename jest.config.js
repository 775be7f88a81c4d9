const PHONE_SUITES = ['screens', 'device'];

// These ship Flow, TypeScript or JSX.
const SOURCE_PACKAGES = [
  'react-native',
  '@react-native',
  '@dr.pogodin',
  '@sayem314',
].join('|');
// These ship plain ES modules, which Jest's CommonJS loader cannot run as they are.
const MODULE_PACKAGES = [
  '@exodus',
  '@react-navigation',
  '@reduxjs',
  'hucre',
  'immer',
  'lucide-react-native',
  'react-redux',
  'uuid',
].join('|');

const QUICK_TRANSFORMER = '<rootDir>/test/moduleTransformer.cjs';

function onPhone(displayName, suites, transform) {
  return {
    displayName,
    preset: '@react-native/jest-preset',
    roots: ['<rootDir>/__tests__'],
    testMatch: suites.map(name => `**/${name}/**/*.test.js?(x)`),
    setupFiles: ['<rootDir>/test/shortStacks.js'],
    // A global is slow to look up in Jest's sandbox, and React uses these for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Object', 'Set'],
    transform: {
      [`node_modules/(${MODULE_PACKAGES}).+\\.m?js$`]: QUICK_TRANSFORMER,
      ...transform,
      '\\.(jsx?|mjs|tsx?)$': 'babel-jest',
    },
    transformIgnorePatterns: [
      `node_modules/(?!${SOURCE_PACKAGES}|${MODULE_PACKAGES})`,
      // Their parts that are compiled already.
      '/(lib/commonjs|Renderer/implementations)/.+\\.js$',
    ],
  };
}

export default {
  // The stages run side by side, and more workers could use up PostgreSQL's 100 connections.
  maxWorkers: 3,
  workerIdleMemoryLimit: '1GB',
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/__tests__'],
      testMatch: ['**/*.test.js'],
      testPathIgnorePatterns: PHONE_SUITES.map(name => `/__tests__/${name}/`),
      testEnvironment: '<rootDir>/test/nodeEnvironment.js',
      transform: {},
    },
    onPhone('phone', PHONE_SUITES, {
      '^(?!.*(node_modules|__tests__)).*/(src|rules)/.+\\.jsx?$':
        QUICK_TRANSFORMER,
    }),
    // The preset resolves iOS files, so the adapters run again with Android's.
    // Here the app also starts as React Native's own Babel preset compiles it.
    {
      ...onPhone('android', ['device']),
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
    },
  ],
};
