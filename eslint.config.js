import { readdirSync } from 'node:fs';
import reactNative from '@react-native/eslint-config/flat';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import globals from 'globals';

const SHIPPED = ['./index.js', './App.jsx', './rules', './src', './server'];
const SCREENS = ['./src/SignedIn', './src/SignedOut'];
const SHARED_PARTS = ['./src/components', './src/context', './src/hooks'];
const SERVICES = [
  'api',
  'photo',
  'present',
  'report',
  'spreadsheet',
  'sync',
].map(name => `./src/${name}`);
const FEATURES = readdirSync(new URL('./src/SignedIn', import.meta.url));

const IMPORT_DIRECTIONS = [
  { target: SHIPPED, from: ['./dev', './test', './__tests__', './bench'] },
  { target: './rules', from: ['./src', './server', './node_modules'] },
  { target: './server', from: './src' },
  { target: ['./src', './App.jsx'], from: './server' },
  {
    target: ['./App.jsx', './src/*.jsx', './src/!(device)/**'],
    from: './src/device',
  },
  { target: [...SCREENS, ...SHARED_PARTS], from: ['./src/api', './src/sync'] },
  { target: [...SHARED_PARTS, './src/Store'], from: SCREENS },
  { target: './src/Store', from: SHARED_PARTS },
  { target: './src/components/ui', from: './src/Store' },
  { target: './src/components/ui', from: './src/components', except: ['./ui'] },
  { target: SERVICES, from: [...SCREENS, ...SHARED_PARTS, './src/Store'] },
  ...FEATURES.map(feature => ({
    target: `./src/SignedIn/${feature}`,
    from: './src/SignedIn',
    except: [`./${feature}`],
  })),
];

const NOT_IN_HERMES = 'Hermes lacks this, though Node and Chromium have it.';

export default [
  { ignores: ['android/', 'ios/', 'build/', 'test-results/'] },
  ...reactNative,
  {
    files: ['**/*.{js,jsx,cjs}'],
    languageOptions: { globals: globals.es2024 },
    plugins: { import: importX },
    settings: {
      'import-x/extensions': ['.js', '.jsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.js', '.ios.js', '.ios.jsx'] }),
      ],
    },
    rules: {
      // With no type checker, these catch a misspelled import.
      'import/default': 'error',
      'import/named': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_DIRECTIONS }],
      // Checksums and image decoding are bitwise by nature.
      'no-bitwise': 'off',
    },
  },
  {
    files: ['index.js', 'App.jsx', '{rules,src}/**/*.{js,jsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'TextDecoder', 'crypto', 'structuredClone'].map(name => ({
          name,
          message: NOT_IN_HERMES,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced', 'groupBy'].map(property => ({
          property,
          message: NOT_IN_HERMES,
        })),
        ...['ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
          property => ({ object: 'Intl', property, message: NOT_IN_HERMES }),
        ),
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message: 'Import icons one by one: the root adds 1.5 MB.',
        },
        { name: 'zod', message: 'zod stays on the server: it adds 0.6 MB.' },
      ],
    },
  },
  {
    files: ['src/components/ui/**/*.{js,jsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportDeclaration[source.value="react-redux"]',
          message: 'components/ui takes its data as props.',
        },
      ],
    },
  },
  {
    files: [
      '*.config.{js,cjs}',
      '{__tests__,bench,dev,scripts,server,test}/**/*.{js,jsx,cjs}',
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{dev,__tests__/browser,__tests__/report}/**/*.{js,jsx}'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['{__tests__,test}/**/*.{js,jsx}'],
    languageOptions: { globals: globals.jest },
  },
];
