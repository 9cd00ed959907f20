import type { GroupSummary } from '@porchlight/common/contracts/groups';
import type { ServerFrame, Topic } from '@porchlight/common/contracts/realtime';
import { SECOND } from '@porchlight/common/durations';
import { useFocusEffect } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { useGroups } from '../../services/groups';
import { onFrame } from '../../services/socket/LiveSocket';

const summarisedTopics: Topic[] = ['polls', 'messages', 'posts', 'flash'];
const summarisedFrames: ServerFrame['type'][] = [
  'chat:new',
  'chat:read',
  'poll:state',
  'vote:update',
  'attendance:update',
];

const changesSummary = (frame: ServerFrame): boolean =>
  frame.type === 'changed'
    ? frame.topics.some((topic) => summarisedTopics.includes(topic))
    : summarisedFrames.includes(frame.type);

/** My groups, with badges that follow each message and vote for as long as this screen is the one showing. */
export function useLiveGroups(): UseQueryResult<GroupSummary[]> {
  const query = useGroups();
  const { refetch } = query;
  const refetchSoon = useThrottledCallback(() => void refetch(), SECOND);
  useFocusEffect(
    useCallback(() => {
      void refetch({ cancelRefetch: false });
      return onFrame((frame) => changesSummary(frame) && refetchSoon());
    }, [refetch, refetchSoon]),
  );
  return query;
}
