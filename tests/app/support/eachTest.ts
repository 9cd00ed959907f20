import { globalAgent } from 'node:http';
import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { freeShadows, startYoga } from './layout/boxes';
import { setDisplay } from './layout/window';
import { usualDisplay } from './native/display';
import { mockKeychain } from './native/secureStore';

configure({ asyncUtilTimeout: 20_000 });

// Loading the app blocks for so long that the server would close a kept connection unnoticed.
Object.assign(globalAgent, { keepAlive: false });

const harmless = [
  // Replies from the real server land between a test's steps, which React takes for a missing act().
  /not wrapped in act/,
  // gluestack and the stack navigator touch these on import.
  /^(SafeAreaView|InteractionManager) has been deprecated/,
  // native/display.ts turns it on.
  /Reduced motion setting is enabled/,
  // On Android, TenTap writes to its page 200 ms after each render, also when the editor has closed.
  /^Editor isn't ready yet/,
];

const complaints: string[] = [];
console.error = console.warn = (...parts) => {
  if (!harmless.some((words) => words.test(String(parts[0])))) complaints.push(format(...parts));
};

beforeAll(startYoga);
afterEach(freeShadows);

beforeEach(async () => {
  // React takes a stack for each element, and Jest makes stacks 100 deep.
  Error.stackTraceLimit = 6;
  setDisplay(usualDisplay);
  mockKeychain.clear();
  await AsyncStorage.clear();
});

afterEach(() => expect(complaints.splice(0)).toEqual([]));
