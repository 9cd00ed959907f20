import { meApi } from '@porchlight/common/contracts/me';
import { realtimePath, type ServerFrame } from '@porchlight/common/contracts/realtime';
import { SECOND } from '@porchlight/common/durations';
import { onlineManager, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../contexts/device';
import { useSession } from '../../contexts/session';
import { stopAll, type StopListening } from '../../utils/listeners';
import { noteServerTime } from '../../utils/serverClock';
import { acceptDeletion, acceptMessage, acceptReadMarker } from '../chat';
import { call } from '../client/api';
import { markStale, refresh } from '../client/queries';
import { deliver } from '../outbox/deliver';
import { useOutbox } from '../outbox/useOutbox';
import { acceptAttendance, acceptPoll, acceptVote, pollKeys } from '../pollCache';
import { emitFrame, LiveSocket } from './LiveSocket';
import { onConnectivityHint } from './useReachability';

/** Keeps the cache in step with one frame. */
function applyFrame(client: QueryClient, myId: string, frame: ServerFrame): void {
  switch (frame.type) {
    case 'hello':
      noteServerTime(frame.serverTime);
      return void markStale(client);
    case 'pong':
      return noteServerTime(frame.serverTime);
    case 'changed':
      // Only present members' votes count.
      if (frame.topics.includes('members'))
        return void refresh(client, [...frame.topics, 'polls'], frame.groupId);
      return void refresh(client, frame.topics, frame.groupId);
    case 'chat:new':
    case 'chat:ack':
      return acceptMessage(client, myId, frame.message);
    case 'chat:deleted':
      return acceptDeletion(client, frame);
    case 'chat:read':
      return acceptReadMarker(client, frame);
    case 'vote:update':
      if (frame.userId === myId) void refresh(client, ['calendar']);
      return acceptVote(client, frame);
    case 'attendance:update':
      return acceptAttendance(client, frame);
    case 'poll:state':
      void client.invalidateQueries({ queryKey: pollKeys.openOptions });
      return acceptPoll(client, frame.poll);
  }
}

const POLLING_INTERVAL = 2.5 * SECOND;
const ROUNDS_PER_FULL_REFRESH = 8;

/** Some networks pass HTTP and block WebSockets. There, votes and chat are fetched often, and the rest now and then. */
function pollWithoutSocket(client: QueryClient, socket: LiveSocket): StopListening {
  let rounds = 0;
  const timer = setInterval(() => {
    if (socket.isReady || !onlineManager.isOnline() || AppState.currentState === 'background') return;
    // On a slow network, each round would call off the one before.
    if (client.isFetching() > 0) return;
    rounds += 1;
    if (rounds % ROUNDS_PER_FULL_REFRESH) return void refresh(client, ['polls', 'messages']);
    void markStale(client);
    emitFrame({ type: 'changed', topics: ['polls'] });
  }, POLLING_INTERVAL);
  return () => clearInterval(timer);
}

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
        if (frame.type === 'hello') outbox.flush();
        emitFrame(frame);
      },
      onSilent: () => onlineManager.setOnline(false),
      // The answer shows the Offline bar or returns to Sign in, like every call's.
      onRejected: () => void call(meApi.get).catch(() => undefined),
    });
    function follow(): void {
      if (onlineManager.isOnline()) socket.wake();
      else socket.stop();
      outbox.flush();
    }
    const stops = [
      outbox.start((unsent) => deliver(client, socket, userId, unsent)),
      pollWithoutSocket(client, socket),
      onlineManager.subscribe(follow),
      onConnectivityHint(follow),
      () => socket.stop(),
    ];
    follow();
    return stopAll(stops);
  }, [serverUrl, openSocket, token, userId, client, outbox]);
}
