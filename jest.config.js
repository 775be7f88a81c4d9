import { availableParallelism } from 'node:os';

const PHONE_SUITES = ['screens', 'device'];

// These ship modules or JSX that Jest's CommonJS loader cannot run as they are.
const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@dr.pogodin',
  '@exodus',
  '@reduxjs',
  '@sayem314',
  'hucre',
  'immer',
  'lucide-react-native',
  'react-redux',
  'uuid',
];

function onPhone(displayName, suites) {
  return {
    displayName,
    preset: '@react-native/jest-preset',
    roots: ['<rootDir>/__tests__'],
    testMatch: suites.map(name => `**/${name}/**/*.test.js?(x)`),
    transform: { '\\.(jsx?|mjs|tsx?)$': 'babel-jest' },
    transformIgnorePatterns: [
      `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
    ],
  };
}

export default {
  // Jest's default leaves one of two cores idle, and many workers would use up PostgreSQL's connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/__tests__'],
      testMatch: ['**/*.test.js'],
      testPathIgnorePatterns: PHONE_SUITES.map(name => `/__tests__/${name}/`),
      transform: {},
    },
    onPhone('phone', PHONE_SUITES),
    // The preset resolves iOS files, so the adapters run again with Android's.
    {
      ...onPhone('android', ['device']),
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
    },
  ],
};
