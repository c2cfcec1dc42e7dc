import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

/** The layers of mobile/src, top first. A layer imports only from itself and those below it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'services',
  'utils',
  'constants',
];
const toLayerPath = (layer) => `./mobile/src/${layer}`;

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: toLayerPath(layer),
    from: [...LAYERS.slice(0, index), 'device'].map(toLayerPath),
    message: 'Imports run downward, and only entry points import device/.',
  })),
  {
    target: ['./mobile', './backend'],
    from: ['./dev', './test', './bench', './node_modules/lugtone-dev'],
    message: 'Shipped code imports no development code.',
  },
];

export default defineConfig([
  globalIgnores(['**/.expo/', '**/dist/', 'mobile/android/', 'mobile/ios/', 'test-results/']),
  expoConfig,
  {
    // Parsing the sources of dependencies would take minutes.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-private-class-members': 'error',
      'no-unused-vars': ['error', { args: 'after-used', ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  {
    files: ['mobile/src/{services,utils,constants}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'This layer loads in plain Node.' }] },
      ],
    },
  },
  {
    files: ['*.{js,cjs}', 'backend/**', 'bench/**', 'dev/server/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/native/**'], languageOptions: { globals: globals.jest } },
]);
