const { statSync } = require('node:fs');
const { resolve } = require('node:path');

const shippedAsModules = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry/react-native',
  '@gluestack',
  '@legendapp',
  '@gorhom',
  '@shopify',
  '@10play',
  '@notifee',
  'lucide',
  'p-limit',
  'yocto-queue',
];

const transformer = require.resolve('./support/transform.cjs');
// Jest's cache follows the options, so the date renews it when the transformer changes.
const transformFor = (platform) => [transformer, { platform, changedAt: statSync(transformer).mtimeMs }];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: resolve(__dirname, '../..'),
  roots: ['<rootDir>/tests/app'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/app/support/nativeModules.ts'],
  setupFilesAfterEnv: ['<rootDir>/tests/app/support/eachTest.ts'],
  transform: {
    '\\.[jt]sx?$': transformFor(platform),
    '\\.mjs$': transformFor(platform),
  },
  transformIgnorePatterns: [`/node_modules/(?!${shippedAsModules.join('|')})`],
  moduleNameMapper: {
    // Node has no XMLHttpRequest, so requests go through axios's own Node build.
    '^axios$': require.resolve('axios'),
    // Its CommonJS build crashes under Jest.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '\\.svg$': '<rootDir>/tests/app/support/svgFile.ts',
  },
});

process.env.TZ = 'Europe/Berlin';

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: './support/startServer.cjs',
  globalTeardown: './support/stopServer.cjs',
  // In one process, the platforms share their transformed files.
  maxWorkers: 1,
  testTimeout: 180_000,
};
