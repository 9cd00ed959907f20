import type { MeetupChange } from '@porchlight/common/contracts/chat';
import type { NotificationKind } from '@porchlight/common/contracts/notifications';
import type { OptionTime, Poll } from '@porchlight/common/contracts/polls';
import { memoize } from '@porchlight/common/memoize';
import { sql } from 'drizzle-orm';
import type { TFunction } from 'i18next';
import { iso, jsonOf } from '../database/sql';
import { translatorFor } from '../lib/i18n';
import { LOWEST_ID } from '../lib/paging';
import { groups, profiles } from '../models/groups';
import { notificationBatches as batches } from '../models/notifications';
import { pollOptions, polls } from '../models/polls';
import { postPhotos, posts } from '../models/posts';
import { describeDays, describeTiming, timingOfOption, type Reader } from '../services/dates';
import { batchCount, ofFirstItem } from './counts';
import { kindRules, type Target } from './kinds';

const MAX_DAYS_NAMED = 3;

/** A meetup has only its confirmed option here. */
type PollFacts = Pick<Poll, 'state' | 'zone'> & { options: (OptionTime & { place: string })[] };

interface Facts extends Target {
  kind: NotificationKind;
  count: number;
  groupName: string;
  actorName: string | null;
  title: string | null;
  changes: MeetupChange[] | null;
  poll: PollFacts | null;
}

// Where a batch mixes several people's doing, its text names someone only when one item is left.
const actorProfileId = sql`case ${batchCount}
  when 1 then ${ofFirstItem('actorProfileId', sql`${batches.actorProfileId}`)} else ${batches.actorProfileId} end`;

const photoId = ofFirstItem('photoId', sql`null`);

// An app of release 1.1.0 finds a part's photo only at the part's address. Later ones open the whole post from it.
const postId = sql<string | null>`coalesce(
  case when (select ${posts.partPhotoCount} > 0 from ${posts} where ${posts.id} = ${batches.postId})
    then (select ${postPhotos.postId} from ${postPhotos} where ${postPhotos.id} = (select ${photoId})) end,
  ${batches.postId})`;

const { start, durationMin, day, days, place } = pollOptions;

const pollFacts = jsonOf({
  state: polls.state,
  zone: polls.zone,
  options: sql`(select json_agg(${jsonOf({ start: iso(start), durationMin, day, days, place })} order by ${start})
    from ${pollOptions} where ${pollOptions.pollId} = ${polls.id}
      and ${pollOptions.id} = coalesce(${polls.confirmedOptionId}, ${pollOptions.id}))`,
});

/** Select over batches left-joined to groups and joined to their tally, with the placeholder `now`. */
export const factColumns = {
  id: batches.id,
  kind: batches.kind,
  count: batchCount,
  lastAt: batches.lastAt,
  groupId: sql<string>`coalesce(${batches.groupId}::text, ${batches.deletedGroup} ->> 'id', ${LOWEST_ID})`,
  pollId: batches.pollId,
  postId,
  photoId,
  groupName: sql<string>`coalesce(${groups.name}, ${batches.deletedGroup} ->> 'name', '')`,
  actorName: sql<
    string | null
  >`(select actor.nickname from ${profiles} actor where actor.id = (select ${actorProfileId}))`,
  title: sql<string | null>`coalesce(
    (select ${polls.title} from ${polls} where ${polls.id} = ${batches.pollId}),
    (select ${posts.title} from ${posts} where ${posts.id} = ${batches.postId}),
    ${batches.occurrence} ->> 'title')`,
  changes: batches.changes,
  poll: sql<PollFacts | null>`case when ${batches.revision} is not null then (
    select ${pollFacts} from ${polls} where ${polls.id} = ${batches.pollId}) end`,
  eventId: batches.eventId,
  occurrence: batches.occurrence,
};

export const actorNameOf = ({ actorName }: Facts, t: TFunction): string =>
  actorName ?? t('general.formerMember');

/** What happened, in one sentence. */
export function newsOf(facts: Facts, { language }: Reader): string {
  const { kind, count, groupName, title } = facts;
  const t = translatorFor(language);
  const [name, place] = [actorNameOf(facts, t), facts.poll?.options[0]?.place];
  const changes = facts.changes
    ?.map((change) => t(`inbox.changes.${change === 'place' && !place ? 'noPlace' : change}`, { place }))
    .join(' · ');
  return t(`inbox.news.${kind}`, { count, title, name, changes, group: groupName });
}

const choicesIn = memoize(10, (language: string) => new Intl.ListFormat(language, { type: 'disjunction' }));

/** The time, and then the place if there is one. A poll gives its days, and a place that all its options share. */
export function whenAndWhere({ poll, occurrence }: Facts, reader: Reader): string[] {
  if (occurrence) {
    const timing = { ...occurrence, start: Date.parse(occurrence.start), end: Date.parse(occurrence.end) };
    return [describeTiming(timing, reader, occurrence.zone), occurrence.place].filter(Boolean);
  }
  const [first, second] = poll?.options ?? [];
  if (!poll || !first) return [];
  if (!second) return [describeTiming(timingOfOption(first), reader, poll.zone), first.place].filter(Boolean);
  const named = [
    ...new Set(poll.options.map((option) => describeDays(timingOfOption(option), reader, poll.zone))),
  ];
  const when =
    named.length > MAX_DAYS_NAMED
      ? `${named.slice(0, MAX_DAYS_NAMED - 1).join(' / ')} / +${named.length - MAX_DAYS_NAMED + 1}`
      : choicesIn(reader.language).format(named);
  return first.place && poll.options.every((option) => option.place === first.place)
    ? [when, first.place]
    : [when];
}

export const textOf = (facts: Facts, reader: Reader): string =>
  [newsOf(facts, reader), whenAndWhere(facts, reader).join(' · ')].filter(Boolean).join('\n');

export const pathOf = (facts: Facts): string => kindRules[facts.kind].path(facts);
