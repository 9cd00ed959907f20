import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Queries } from '../database/connect';

export const HAPPENING_JOB = 'happening';

/** Something that a member did, which others may want to hear of. */
export type Happening = { groupId: string; actorProfileId: string } & (
  | { kind: 'pollCreated' | 'pollConfirmed' | 'pollCancelled'; pollId: string }
  | { kind: 'chatSent'; pollId: string; messageId: string }
  | { kind: 'postPublished'; postId: string }
  | { kind: 'photoCommented'; commentId: string }
  | { kind: 'flashUploaded'; flashPhotoId: string }
  | { kind: 'memberJoined' }
);

/** Queues from within a statement, for a write that must take one round trip. */
export const queueing = (happeningJson: string | Placeholder): SQL =>
  sql`(graphile_worker.add_job(${HAPPENING_JOB}, ${happeningJson}::json)).id`;

/** Call it in the write's own transaction, so that the job exists exactly when the write does. */
export async function recordHappening(queries: Queries, happening: Happening): Promise<void> {
  await queries.execute(sql`select ${queueing(JSON.stringify(happening))}`);
}
