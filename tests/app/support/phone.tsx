import { pathOf, type Endpoint, type Input, type Reply } from '@porchlight/common/contracts/endpoint';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, render } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry, Linking } from 'react-native';
import { mockKeychain } from './native/secureStore';

configure({ asyncUtilTimeout: 20_000 });

const registration = jest.spyOn(AppRegistry, 'registerComponent');
require('@porchlight/frontend/index');
const PhoneApp = registration.mock.calls.findLast(([name]) => name === 'main')![1]();

const baseURL = process.env.TEST_SERVER_URL;

/** A new account on the real test server. `http` reaches routes that take files. */
export async function signUp(name: string, fields: object = {}) {
  const { id, token, email } = (await axios.post('/test/people', { name, ...fields }, { baseURL })).data;
  const http = axios.create({ baseURL, headers: { authorization: `Bearer ${token}` } });
  async function call<E extends Endpoint>(endpoint: E, input?: Input<E>): Promise<Reply<E>> {
    const { params, query, body = endpoint.method === 'GET' ? undefined : {} } = (input ?? {}) as any;
    return (await http({ method: endpoint.method, url: pathOf(endpoint, params), params: query, data: body }))
      .data;
  }
  return { id: id as string, token: token as string, email: email as string, name, http, call };
}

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
