import { and, eq, inArray } from 'drizzle-orm';
import type { Queries } from '../../database/connect';
import type { PostLink } from '../../models/eventShapes';
import { profiles } from '../../models/groups';
import { posts } from '../../models/posts';
import { announceChange } from '../announce';
import { occurrenceAt } from '../repeats/occurrences';
import { momentOf } from '../repeats/wallClock';
import type { Located } from './locate';

export function postLinksOf(tx: Queries, userId: string, eventIds: string[]): Promise<PostLink[]> {
  return tx
    .select({
      postId: posts.id,
      groupId: posts.groupId,
      eventId: posts.linkedEntryId,
      occurrenceStart: posts.linkedOccurrenceStart,
    })
    .from(posts)
    .innerJoin(profiles, eq(profiles.id, posts.authorProfileId))
    .where(
      and(
        inArray(posts.linkedEntryId, eventIds),
        eq(posts.linkedEntryType, 'personal'),
        eq(profiles.userId, userId),
      ),
    );
}

/** Points a post at its occurrence's new name. What its readers see of the link stays as it was published. */
export async function relink(tx: Queries, link: PostLink, { event, slot }: Located): Promise<void> {
  const linkedOccurrenceStart = momentOf(occurrenceAt(event, slot).name, event.allDay);
  if (link.eventId === event.id && link.occurrenceStart === linkedOccurrenceStart) return;
  await tx
    .update(posts)
    .set({ linkedEntryId: event.id, linkedOccurrenceStart })
    .where(eq(posts.id, link.postId));
  await announceChange(tx, { groupId: link.groupId }, 'posts');
}
