import type { Author } from '@porchlight/common/contracts/author';
import type { HitKind } from '@porchlight/common/contracts/search';
import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../../database/connect';
import { chatMessages } from '../../models/chat';
import { profiles } from '../../models/groups';
import { pollOptions, polls } from '../../models/polls';
import { posts } from '../../models/posts';

interface Source {
  table: PgTable & Record<'id' | 'groupId' | 'searchWords', PgColumn>;
  at: PgColumn;
  writer: PgColumn;
  pollId: SQL | PgColumn;
  title: SQL | PgColumn;
  text: SQL | PgColumn;
  /** About as many rows as can be read through in the time that one look in the index takes. */
  recentRows: number;
}

const sources: Record<HitKind, Source> = {
  post: {
    table: posts,
    at: posts.createdAt,
    writer: posts.authorProfileId,
    pollId: sql`null::uuid`,
    title: posts.title,
    text: posts.plainText,
    recentRows: 100,
  },
  message: {
    table: chatMessages,
    at: chatMessages.sentAt,
    writer: chatMessages.profileId,
    pollId: chatMessages.pollId,
    title: sql`(select ${polls.title} from ${polls} where ${polls.id} = ${chatMessages.pollId})`,
    text: chatMessages.text,
    recentRows: 3000,
  },
  meetup: {
    table: polls,
    at: polls.createdAt,
    writer: polls.creatorProfileId,
    pollId: polls.id,
    title: polls.title,
    text: sql`(select coalesce(string_agg(distinct nullif(${pollOptions.place}, ''), ' · '), '') from ${pollOptions} where ${pollOptions.pollId} = ${polls.id})`,
    recentRows: 500,
  },
};

export type Candidate = {
  kind: HitKind;
  id: string;
  groupId: string;
  pollId: string | null;
  title: string;
  text: string;
  author: Author | null;
  /** In milliseconds. */
  at: number;
};

export interface Hunt {
  tsquery: string;
  groupIds: string[];
  before: [at: string, id: string];
  count: number;
}

/**
 * The newest rows that hold the query's pieces. A common word fills the page from recent rows, where the
 * index would list most of the table. A rare one does not, and only then is the index read.
 */
function newestMatches({ table, at, recentRows }: Source, { tsquery, groupIds, before, count }: Hunt): SQL {
  const mine = sql`${sql.param(groupIds)}::uuid[]`;
  const matches = sql`${table.searchWords} @@ ${tsquery}::tsquery`;
  const unseen = sql`(${at}, ${table.id}) < (${before[0]}::timestamptz, ${before[1]}::uuid)`;
  const ofGroup = sql`from ${table} where ${table.groupId} = mine.id and ${unseen}`;
  const newestFirst = sql`order by ${at} desc, ${table.id} desc`;
  // "is true" keeps the planner off the word index in `recent`.
  return sql`
    with horizon as (
      select max(edge.at) as at from unnest(${mine}) mine (id), lateral (
        select ${at} as at ${ofGroup} ${newestFirst} offset ${Math.ceil(recentRows / groupIds.length)} limit 1) edge),
    recent as (
      select found.* from unnest(${mine}) mine (id), lateral (
        select ${table.id}, ${at} as at ${ofGroup}
          and ${at} > coalesce((select at from horizon), '-infinity') and (${matches}) is true
        ${newestFirst} limit ${count}) found),
    indexed as materialized (select ${table.id}, ${at} as at, ${table.groupId} from ${table} where ${matches} and (${unseen}) is true)
    select id, at from recent
    union all
    select id, at from indexed
    where (select count(*) from recent) < ${count} and (select at from horizon) is not null
      and at <= (select at from horizon) and group_id = any(${mine})
    order by at desc, id desc limit ${count}`;
}

export async function findCandidates(db: Database, kinds: HitKind[], hunt: Hunt): Promise<Candidate[]> {
  const each = (select: (source: Source, kind: HitKind) => SQL): SQL =>
    sql.join(
      kinds.map((kind) => select(sources[kind], kind)),
      sql` union all `,
    );
  const { rows } = await db.execute<Candidate>(sql`
    with page as materialized (
      ${each((source, kind) => sql`select ${kind}::text as kind, id, at from (${newestMatches(source, hunt)}) newest`)}
      order by at desc, id desc limit ${hunt.count})
    ${each(
      ({ table, writer, pollId, title, text }, kind) => sql`
        select page.kind, page.id, (extract(epoch from page.at) * 1000)::float8 as at, ${table.groupId} as "groupId",
          ${pollId} as "pollId", ${title} as title, ${text} as text,
          (select json_build_object('id', ${profiles.id}, 'userId', ${profiles.userId}, 'nickname', ${profiles.nickname},
            'avatarMediaId', ${profiles.avatarMediaId}) from ${profiles} where ${profiles.id} = ${writer}) as author
        from page join ${table} on ${table.id} = page.id where page.kind = ${kind}`,
    )}
    order by at desc, id desc`);
  return rows;
}
