import { openPhoneSocket } from '@porchlight/frontend/src/device/phone/openPhoneSocket';
import { waitFor } from '@testing-library/react-native';
import { signUp } from '../support/signUp';

const baseURL = process.env.TEST_SERVER_URL!;

test('a phone signs in to the socket by header, with no token in its address or subprotocol', async () => {
  const { token } = await signUp('Mo');
  const socket = openPhoneSocket(`${baseURL.replace('http', 'ws')}/realtime`, token);
  const greeting = await new Promise<MessageEvent>((resolve, reject) => {
    socket.onmessage = resolve;
    socket.onerror = reject;
  });
  expect(JSON.parse(greeting.data)).toMatchObject({ type: 'hello' });
  expect(socket.url).not.toContain(token);
  expect(socket.protocol).toBe('');
  socket.close();
});

test('a socket that is closed while it connects does not stay open', async () => {
  const { token } = await signUp('Mo');
  const socket = openPhoneSocket(`${baseURL.replace('http', 'ws')}/realtime`, token);
  socket.close();
  await waitFor(() => expect(socket.readyState).toBe(socket.CLOSED));
});
