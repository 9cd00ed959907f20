// Stands in for the native halves that the whole app needs. Each adapter's own is a file in ./native.
import { readdirSync } from 'node:fs';

// React reads this clock millions of times, and the preset's mock of it records each call.
performance.now = Date.now;

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = require('@porchlight/frontend/appConfig')(process.env.TEST_SERVER_URL);
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, executionEnvironment: 'bare', expoConfig },
  };
});

for (const file of readdirSync(`${__dirname}/native`)) require(`./native/${file}`);
