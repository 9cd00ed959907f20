import { meApi } from '@porchlight/common/contracts/me';
import { realtimePath } from '@porchlight/common/contracts/realtime';
import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDevice } from '../../contexts/device';
import { useSession } from '../../contexts/session';
import { stopAll } from '../../utils/listeners';
import { call } from '../api';
import { deliver } from '../outbox/deliver';
import { useOutbox } from '../outbox/useOutbox';
import { applyFrame } from './applyFrame';
import { spreadFrame } from './frames';
import { LiveSocket } from './LiveSocket';
import { onChanceToConnect } from './onChanceToConnect';

/** While online, keeps the socket open, the cache in step with it, and the outbox moving. */
export function useLiveUpdates(): void {
  const { serverUrl, openSocket } = useDevice();
  const { token, userId } = useSession();
  const client = useQueryClient();
  const outbox = useOutbox();
  useEffect(() => {
    const socket = new LiveSocket({
      open: () => openSocket(serverUrl.replace(/^http/, 'ws') + realtimePath, token),
      onFrame(frame) {
        applyFrame(client, userId, frame);
        if (frame.type === 'hello') outbox.nudge();
        spreadFrame(frame);
      },
      onSilent: () => onlineManager.setOnline(false),
      // The answer shows the Offline bar or returns to Sign in, like every call's.
      onTurnedAway: () => void call(meApi.get).catch(() => undefined),
    });
    function follow(): void {
      if (onlineManager.isOnline()) socket.wake();
      else socket.stop();
      outbox.nudge();
    }
    const stops = [
      outbox.start((unsent) => deliver(client, socket, unsent)),
      onlineManager.subscribe(follow),
      onChanceToConnect(follow),
      () => socket.stop(),
    ];
    follow();
    return stopAll(stops);
  }, [serverUrl, openSocket, token, userId, client, outbox]);
}
