import type { ServerFrame } from '@porchlight/common/contracts/realtime';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useDevice } from '../../contexts/device';
import { useSession } from '../../contexts/session';
import { codeOf, reportIfBug } from '../../utils/errors';
import { useGroupIds } from '../calendarPrefetch';
import { useMe } from '../me';
import { onFrame } from '../socket/LiveSocket';
import { readDeviceAgain, useCalendarAccess } from './access';
import { forgetEventIds, reconcile } from './reconcile';

/** `retry` is there while the last attempt stands failed. */
export const useSyncFailure = create<{ retry?(): void }>(() => ({}));

const changesMyMeetups = (frame: ServerFrame, myId: string): boolean =>
  frame.type === 'hello' ||
  (frame.type === 'poll:state' && frame.poll.state !== 'open') ||
  (frame.type === 'attendance:update' && frame.userId === myId) ||
  (frame.type === 'changed' && frame.topics.includes('polls'));

/** Reconciles on opening, on returning, on reconnecting, and when a meetup or my groups change. */
export function useCalendarSync(): void {
  const { calendar, serverUrl } = useDevice();
  const { userId } = useSession();
  const client = useQueryClient();
  const switchedOn = useMe().data?.calendarSync;
  const access = useCalendarAccess();
  const groupIds = useGroupIds();

  useEffect(() => calendar?.onReturn(() => void readDeviceAgain(client)), [calendar, client]);

  useEffect(() => {
    // So that switching it on again brings back any meetup that was deleted by hand.
    if (switchedOn === false) void forgetEventIds(userId);
  }, [switchedOn, userId]);

  useEffect(() => {
    if (!calendar || !switchedOn || !access || access === 'denied') return;
    const stop = new AbortController();
    const run = (): void =>
      void reconcile(calendar, { serverUrl, userId }, stop.signal)
        .then(
          () => useSyncFailure.setState({ retry: undefined }),
          (error: unknown) => {
            reportIfBug(error);
            const awaitsConnection = codeOf(error) === 'unreachable';
            if (!awaitsConnection && !stop.signal.aborted) useSyncFailure.setState({ retry: run });
          },
        )
        .finally(() => access === 'unasked' && void readDeviceAgain(client));

    run();
    const listeners = [
      calendar.onReturn(run),
      onFrame((frame) => {
        if (changesMyMeetups(frame, userId)) run();
      }),
    ];
    return () => {
      stop.abort();
      listeners.forEach((stopListening) => stopListening());
      useSyncFailure.setState({ retry: undefined });
    };
  }, [calendar, switchedOn, access, groupIds, serverUrl, userId, client]);
}
