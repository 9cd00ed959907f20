import type { Author } from '@porchlight/common/contracts/author';
import { hitKind, type HitKind } from '@porchlight/common/contracts/search';
import { limits } from '@porchlight/common/limits';
import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../../database/connect';
import { prepared } from '../../database/sql';
import { chatMessages } from '../../models/chat';
import { partitionedWords, searchPartition, yearOf } from '../../models/columns';
import { photoComments } from '../../models/comments';
import { profiles } from '../../models/groups';
import { pollOptions, polls } from '../../models/polls';
import { posts } from '../../models/posts';
import { memberColumns } from '../authors';
import { mainPostId } from '../posts/columns';
import { isOnShownPost, isPostShown, isShown } from '../visibility';

export interface Source {
  table: PgTable & Record<'id' | 'groupId' | 'searchWords', PgColumn>;
  at: PgColumn;
  writer: PgColumn;
  isShown: SQL;
  pollId?: PgColumn;
  postId?: SQL;
  title: SQL | PgColumn;
  text: SQL | PgColumn;
  /** About as many rows as can be read through in the time that one look in the index takes. */
  recentRows: number;
}

export const sources: Record<HitKind, Source> = {
  post: {
    table: posts,
    at: posts.createdAt,
    writer: posts.authorProfileId,
    isShown: isPostShown(),
    postId: mainPostId,
    title: posts.title,
    text: posts.plainText,
    recentRows: 100,
  },
  comment: {
    table: photoComments,
    at: photoComments.createdAt,
    writer: photoComments.profileId,
    isShown: sql`${isShown(photoComments.profileId)} and ${isOnShownPost(photoComments.postId)}`,
    postId: sql`(select ${mainPostId} from ${posts} where ${posts.id} = ${photoComments.postId})`,
    title: sql`(select ${posts.title} from ${posts} where ${posts.id} = ${photoComments.postId})`,
    text: photoComments.text,
    recentRows: 1000,
  },
  message: {
    table: chatMessages,
    at: chatMessages.sentAt,
    writer: chatMessages.profileId,
    isShown: isShown(chatMessages.profileId),
    pollId: chatMessages.pollId,
    title: sql`(select ${polls.title} from ${polls} where ${polls.id} = ${chatMessages.pollId})`,
    text: chatMessages.text,
    recentRows: 3000,
  },
  meetup: {
    table: polls,
    at: polls.createdAt,
    writer: polls.creatorProfileId,
    // A meetup is the whole group's.
    isShown: sql`true`,
    pollId: polls.id,
    title: polls.title,
    text: sql`concat_ws(' · ', (
      select string_agg(distinct nullif(${pollOptions.place}, ''), ' · ') from ${pollOptions}
      where ${pollOptions.pollId} = ${polls.id}), nullif(${polls.note}, ''))`,
    recentRows: 500,
  },
};

export type Candidate = {
  kind: HitKind;
  id: string;
  groupId: string;
  pollId: string | null;
  postId: string | null;
  title: string;
  text: string;
  author: Author | null;
  /** In milliseconds. */
  at: number;
};

type SearchParams = {
  blockedProfileIds: string[];
  tsquery: string;
  groupIds: string[];
  beforeAt: string;
  beforeId: string;
};

const literal = (value: number | HitKind): SQL =>
  sql.raw(typeof value === 'number' ? String(value) : `'${value}'`);
const noId = sql`null::uuid`;
const count = literal(limits.pageSize + 1);

// Inside a subquery a value cannot sway the planner, so PostgreSQL plans this long query only once.
const given = (name: keyof SearchParams, type: string): SQL =>
  sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`;

const mine = sql`${given('groupIds', 'uuid[]')}::uuid[]`;
const myGroups = sql`unnest(${mine}) mine (id)`;
const wanted = given('tsquery', 'tsquery');

const unseen = ({ table, at }: Source): SQL =>
  sql`(${at}, ${table.id}) < (${given('beforeAt', 'timestamptz')}, ${given('beforeId', 'uuid')})`;
const ofGroup = (source: Source): SQL =>
  sql`from ${source.table} where ${source.table.groupId} = mine.id and ${unseen(source)}`;
const newestFirst = ({ table, at }: Source): SQL => sql`order by ${at} desc, ${table.id} desc`;
const horizonOf = (kind: SQL): SQL => sql`(select at from horizons where kind = ${kind})`;

/** Where a source's recent rows end. Null when it has no others. */
const findHorizon = (source: Source, kind: SQL): SQL => sql`
  select ${kind} as kind, max(edge.at) as at from ${myGroups}, lateral (
    select ${source.at} as at ${ofGroup(source)} ${newestFirst(source)}
    offset 1 + ${literal(source.recentRows)} / cardinality(${mine}) limit 1) edge`;

/** A common word fills the page from recent rows, where the index would list most of the table. */
const recentMatches = (source: Source, kind: SQL): SQL => sql`
  select ${kind} as kind, found.* from ${myGroups}, lateral (
    select ${source.table.id}, ${source.at} as at ${ofGroup(source)}
      and ${source.at} > coalesce(${horizonOf(kind)}, '-infinity') and ${source.table.searchWords} @@ ${wanted}
      and ${source.isShown}
    ${newestFirst(source)} limit ${count}) found`;

/** A rare word does not, and only then is the index read, a year at a time. */
function olderMatches(source: Source, kind: SQL): SQL {
  const { table, at } = source;
  const horizon = horizonOf(kind);
  const earliest = sql`(select min((select min(${at}) ${ofGroup(source)})) from ${myGroups})`;
  const partitions = sql`(select string_agg(quote_literal(${searchPartition(sql`mine.id`, sql`year`)}), '|')::tsquery from ${myGroups})`;
  // "is true" leaves the planner no index but that of words.
  return sql`(
    select ${kind} as kind, found.* from generate_series(${yearOf(horizon)}, ${yearOf(earliest)}, -1) as year, lateral (
      select ${table.id}, ${at} as at from ${table}
      where ${partitionedWords(table, at)} @@ (${wanted} && ${partitions}) and (${unseen(source)} and ${at} <= ${horizon}) is true
        and ${source.isShown}
      ${newestFirst(source)} limit ${count}) found
    where (select count(*) from recent where recent.at > ${horizon}) < ${count}
    limit ${count})`;
}

function pageOf(kinds: readonly HitKind[]): SQL {
  const each = (select: (source: Source, kind: SQL) => SQL): SQL =>
    sql.join(
      kinds.map((kind) => select(sources[kind], literal(kind))),
      sql` union all `,
    );
  return sql`(
    with horizons as materialized (${each(findHorizon)}),
    recent as materialized (${each(recentMatches)}),
    page as materialized (
      select * from recent union all ${each(olderMatches)} order by at desc, id desc limit ${count})
    ${each(
      ({ table, writer, pollId = noId, postId = noId, title, text }, kind) => sql`
        select page.*, ${table.groupId}, ${pollId} as poll_id, ${postId} as post_id,
          ${title} as title, ${text} as text, ${writer} as writer
        from page join ${table} on ${table.id} = page.id where page.kind = ${kind}`,
    )}) as hit`;
}

const candidatesOf = (...kinds: HitKind[]) =>
  prepared(`search_${kinds.join('_')}`, (db) =>
    db
      .select({
        kind: sql<HitKind>`hit.kind`,
        id: sql<string>`hit.id`,
        at: sql<number>`(extract(epoch from hit.at) * 1000)::float8`,
        groupId: sql<string>`hit.group_id`,
        pollId: sql<string | null>`hit.poll_id`,
        postId: sql<string | null>`hit.post_id`,
        title: sql<string>`hit.title`,
        text: sql<string>`hit.text`,
        author: memberColumns,
      })
      .from(pageOf(kinds))
      .leftJoin(profiles, sql`${profiles.id} = hit.writer`)
      .orderBy(sql`hit.at desc, hit.id desc`),
  );

const queries = {
  all: candidatesOf(...hitKind.options),
  allButComments: candidatesOf('post', 'message', 'meetup'),
  post: candidatesOf('post'),
  comment: candidatesOf('comment'),
  message: candidatesOf('message'),
  meetup: candidatesOf('meetup'),
};

export const findCandidates = (
  db: Database,
  kind: keyof typeof queries,
  params: SearchParams,
): Promise<Candidate[]> => queries[kind](db).execute(params);
