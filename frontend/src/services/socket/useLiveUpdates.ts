import { realtimePath, realtimeProtocol, type ServerFrame } from '@porchlight/common/contracts/realtime';
import { SECOND } from '@porchlight/common/durations';
import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDevice } from '../../contexts/device';
import { useSession } from '../../contexts/session';
import { noteServerTime } from '../../utils/serverClock';
import { refresh } from '../queries';
import { spreadFrame } from './frames';

/** Keeps the socket open, and the cache in step with it. */
export function useLiveUpdates(): void {
  const { serverUrl } = useDevice();
  const { token } = useSession();
  const client = useQueryClient();
  useEffect(() => {
    let socket: WebSocket;
    let retry: ReturnType<typeof setTimeout>;
    function connect(): void {
      socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + realtimePath, [realtimeProtocol, token]);
      socket.onclose = () => (retry = setTimeout(connect, SECOND));
      socket.onmessage = ({ data }) => {
        const frame = JSON.parse(String(data)) as ServerFrame;
        spreadFrame(frame);
        if (frame.type === 'changed') void refresh(client, frame.topics, frame.groupId);
        if (frame.type !== 'hello') return;
        noteServerTime(frame.serverTime);
        onlineManager.setOnline(true);
        void client.invalidateQueries();
      };
    }
    connect();
    return () => {
      clearTimeout(retry);
      socket.onclose = null;
      socket.close();
    };
  }, [serverUrl, token, client]);
}
