import type { MeetupChange } from '@porchlight/common/contracts/chat';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Queries } from '../database/connect';
import { prepared } from '../database/sql';
import { profiles } from '../models/groups';

export const ACTIVITY_JOB = 'happening';
/** Priorities are smallints. */
const LAST_PRIORITY = 32_767;

/** Something that a member did, which others may want to hear of. */
export type Activity = { groupId: string; actorProfileId: string } & (
  | { kind: 'pollCreated' | 'pollConfirmed' | 'pollCancelled'; pollId: string }
  /** These can happen many times to one poll, so its version tells them apart. */
  | { kind: 'optionsAdded' | 'reminderSent'; pollId: string; version: number }
  | { kind: 'meetupChanged'; pollId: string; version: number; changes: MeetupChange[] }
  | { kind: 'chatSent'; pollId: string; messageId: string }
  | { kind: 'postPublished' | 'heartGiven'; postId: string }
  /** On a whole post too. Queued jobs keep the name. */
  | { kind: 'photoCommented'; commentId: string }
  | { kind: 'flashUploaded'; flashPhotoId: string }
  | { kind: 'memberJoined' }
);

/**
 * Queues from within a statement, for a write that must take one round trip.
 *
 * Users take turns: a job's priority is one after that of its user's last waiting job, and the lowest runs first.
 * Its key is the user and the time, so that the index of keys finds that job however many are waiting. The user's
 * id is hashed, since a job may outlive the account. It ends with the kind and the poll, since the queue's view of
 * its jobs shows no payloads.
 */
export const queueing = (activityJson: Placeholder): SQL => sql`(
  select (graphile_worker.add_job(${ACTIVITY_JOB}, ${activityJson}::json,
    job_key := user_key || to_char(clock_timestamp(), 'YYYYMMDDHH24MISSUS') || gen_random_uuid()
      || concat(${activityJson}::json ->> 'kind', ${activityJson}::json ->> 'pollId'),
    priority := coalesce((
      select least(waiting.priority + 1, ${sql.raw(String(LAST_PRIORITY))}) from graphile_worker.jobs waiting
      where waiting.key between user_key || '0' and user_key || '9'
      order by waiting.key desc limit 1), 0))).id
  from ${profiles} actor, encode(sha256(uuid_send(actor.user_id)), 'hex') user_key
  where actor.id = (${activityJson}::json ->> 'actorProfileId')::uuid)`;

const queueActivity = prepared('queue_activity', (db: Queries) =>
  db.select({ job: queueing(sql.placeholder('activity')) }).from(sql`(select) as one_row`),
);

/** Call it in the write's own transaction, so that the job exists exactly when the write does. */
export async function recordActivity(queries: Queries, activity: Activity): Promise<void> {
  await queueActivity(queries).execute({ activity: JSON.stringify(activity) });
}

export async function isCancellationQueued(queries: Queries, pollId: string): Promise<boolean> {
  const { rows } = await queries.execute(sql`
    select from graphile_worker.jobs where key like '%pollCancelled' || ${pollId}::uuid and attempts < max_attempts limit 1`);
  return rows.length > 0;
}

/** Has some due work run after the commit, instead of at the next minute. */
export async function queueDueWork(tx: Queries, name: 'mailNewReports' | 'revokeAppleTokens'): Promise<void> {
  await tx.execute(sql`select from graphile_worker.add_job(${name}, job_key := ${name}, max_attempts := 1)`);
}
