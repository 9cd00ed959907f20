import { realtimeProtocol } from '@porchlight/common/contracts/realtime';
import type { OpenSocket } from '../socket';

export const openBrowserSocket: OpenSocket = (url, token) => new WebSocket(url, [realtimeProtocol, token]);
