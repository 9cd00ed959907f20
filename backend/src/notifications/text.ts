import type { MeetupChange } from '@porchlight/common/contracts/chat';
import type { NotificationKind } from '@porchlight/common/contracts/notifications';
import type { Language } from '@porchlight/common/locales/languages';
import { sql } from 'drizzle-orm';
import { translatorFor } from '../lib/i18n';
import { groups, profiles } from '../models/groups';
import { notificationBatches as batches } from '../models/notifications';
import { pollOptions, polls } from '../models/polls';
import { posts } from '../models/posts';
import { batchCount, ofFirstItem } from './counts';
import { kindRules, type Target } from './kinds';

interface Facts extends Target {
  kind: NotificationKind;
  count: number;
  groupName: string;
  actorName: string | null;
  title: string | null;
  changes: MeetupChange[] | null;
  /** Of a meetup that was changed. */
  place: string | null;
}

// Where a batch mixes several people's doing, its text names someone only when one item is left.
const actorProfileId = sql`case ${batchCount}
  when 1 then ${ofFirstItem('actorProfileId', sql`${batches.actorProfileId}`)} else ${batches.actorProfileId} end`;

/** Select over batches left-joined to groups and joined to their tally, with the placeholder `now`. */
export const factColumns = {
  id: batches.id,
  kind: batches.kind,
  count: batchCount,
  lastAt: batches.lastAt,
  groupId: sql<string>`coalesce(${batches.groupId}::text, ${batches.deletedGroup} ->> 'id')`,
  pollId: batches.pollId,
  postId: batches.postId,
  photoId: ofFirstItem('photoId', sql`null`),
  groupName: sql<string>`coalesce(${groups.name}, ${batches.deletedGroup} ->> 'name')`,
  actorName: sql<
    string | null
  >`(select actor.nickname from ${profiles} actor where actor.id = (select ${actorProfileId}))`,
  title: sql<string | null>`coalesce(
    (select ${polls.title} from ${polls} where ${polls.id} = ${batches.pollId}),
    (select ${posts.title} from ${posts} where ${posts.id} = ${batches.postId}))`,
  changes: batches.changes,
  place: sql<string | null>`case when ${batches.changes} is not null then (
    select ${pollOptions.place} from ${polls} join ${pollOptions} on ${pollOptions.id} = ${polls.confirmedOptionId}
    where ${polls.id} = ${batches.pollId}) end`,
};

export function textOf(facts: Facts, language: Language): string {
  const { kind, count, groupName, actorName, title, place } = facts;
  const t = translatorFor(language);
  const name = actorName ?? t('general.formerMember');
  const changes = facts.changes
    ?.map((change) => t(`inbox.changes.${change === 'place' && !place ? 'noPlace' : change}`, { place }))
    .join(' · ');
  return t(`inbox.news.${kind}`, { count, title, name, changes, group: groupName });
}

export const pathOf = (facts: Facts): string => kindRules[facts.kind].path(facts);
