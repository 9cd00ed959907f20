import AsyncStorage from '@react-native-async-storage/async-storage';
import { mockKeychain } from './native/secureStore';

// Replies from the real server land between a test's steps, which React takes for a missing act().
const reportError = console.error;
console.error = (...parts) => /not wrapped in act/.test(String(parts[0])) || reportError(...parts);

beforeEach(async () => {
  mockKeychain.clear();
  await AsyncStorage.clear();
});

// gluestack and the stack navigator touch these on import.
const warn = console.warn;
console.warn = (...parts) =>
  /^(SafeAreaView|InteractionManager) has been deprecated/.test(String(parts[0])) || warn(...parts);
