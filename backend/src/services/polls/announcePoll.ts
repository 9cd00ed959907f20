import type { Queries } from '../../database/connect';
import { announce, announceChange } from '../announce';

export async function announcePoll(queries: Queries, groupId: string, pollId: string): Promise<void> {
  await announce(queries, { kind: 'poll', to: { groupId }, id: pollId });
  await announceChange(queries, { groupId }, 'calendar', 'search');
}
