import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, render } from '@testing-library/react-native';
import { AppRegistry, Linking } from 'react-native';
import { mockKeychain } from './native/secureStore';

export { signUp } from './signUp';

configure({ asyncUtilTimeout: 20_000 });

const registration = jest.spyOn(AppRegistry, 'registerComponent');
require('@porchlight/frontend/index');
const PhoneApp = registration.mock.calls.findLast(([name]) => name === 'main')![1]();

/** Boots the app from its phone entry, as if opened by a link to this path. */
export async function openPhone(person: { id: string; token: string } | null, path?: string) {
  if (person) {
    mockKeychain.set('sessionToken', person.token);
    await AsyncStorage.setItem('signedInUser', person.id);
  }
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(path === undefined ? null : `porchlight://app/${path}`);
  return render(<PhoneApp />);
}
