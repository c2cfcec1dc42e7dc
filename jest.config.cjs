// Jest runs what needs React Native, once for each platform. Everything else runs in plain Node.
const { readdirSync } = require('node:fs');

const MOCK_DIRECTORY = `${__dirname}/test/native/mocks`;
const MOCK_FILES = readdirSync(MOCK_DIRECTORY).map((file) => `${MOCK_DIRECTORY}/${file}`);
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@noble',
  'lucide-react-native',
  'standard-navigation',
];

module.exports = {
  maxWorkers: 2,
  // On a cold cache, the first test of a file also waits for Babel.
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => {
    const babelOptions = {
      presets: ['babel-preset-expo'],
      caller: { name: 'metro', bundler: 'metro', platform },
    };
    return {
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/test/native/**/*.test.js'],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: MOCK_FILES,
      transform: {
        '\\.[jt]sx?$': ['babel-jest', babelOptions],
        '\\.mjs$': ['babel-jest', babelOptions],
      },
      transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    };
  }),
};
