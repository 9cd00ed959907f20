import type { OpenSocket } from '../Device';

/** React Native's socket takes a third argument, which the DOM's types do not know. */
type PhoneSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export const openPhoneSocket: OpenSocket = (url, token) => {
  const socket = new (WebSocket as PhoneSocket)(url, undefined, {
    headers: { Authorization: `Bearer ${token}` },
  });
  const close = socket.close.bind(socket);
  // Android knows a socket only once it is open, and ignores a close before that.
  socket.close = () => {
    socket.addEventListener('open', () => close());
    close();
  };
  return socket;
};
