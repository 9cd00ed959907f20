import { sql, type SQL } from 'drizzle-orm';
import { notificationBatches as batches } from '../models/notifications';
import { ifBlocking, isOnShownPost, isShown } from '../services/visibility';
import { blockedByRecipient, kindRules, type KindRules, type Now } from './kinds';

/** Queries that use what is built here give the time under this name. */
const now = sql.placeholder('now');

/** One SQL value for the selected batch, from the rules of its kind. */
function byKind<Value>(valueOf: (rules: KindRules) => SQL | undefined, otherwise: SQL): SQL<Value> {
  const cases = Object.entries(kindRules).flatMap(([kind, rules]) => {
    const value = valueOf(rules);
    return value ? sql`when ${sql.raw(`'${kind}'`)} then ${value}` : [];
  });
  return sql`(case ${batches.kind} ${sql.join(cases, sql` `)} else ${otherwise} end)`;
}

/** Whose doing the whole of the selected batch is. Where a batch mixes people, its items leave out the blocked. */
const soleActor = byKind(
  ({ items, passesBlocks }) => (items?.actorProfileId || passesBlocks ? sql`null` : undefined),
  sql`${batches.actorProfileId}`,
);

const isBatchShown = ifBlocking(
  sql`${isShown(soleActor, blockedByRecipient)} and ${isOnShownPost(batches.postId, blockedByRecipient)}`,
  sql`true`,
  blockedByRecipient,
);

/**
 * Join it laterally for `batchCount`. "offset 0" has each batch counted once, however often the count is used.
 * While some of a batch's items are unseen, only those count.
 */
export const tally: SQL = sql`(select case when ${isBatchShown} then ${byKind(
  ({ items }) => {
    const unseen = items?.isSeen ? sql`nullif(count(*) filter (where not ${items.isSeen}), 0)` : sql`null`;
    return items && sql`(select coalesce(${unseen}, count(*)) from ${items.from(now)})`;
  },
  sql`1`,
)}::int else 0 end as count offset 0) as tally`;

/** How many things the selected batch stands for now. At 0 it is neither shown nor sent. */
export const batchCount = sql<number>`tally.count`;

/** Whether the recipient has seen the news where it happened, or as much of it as there was at `upTo`. */
export function seenCondition({ items, isSeen = sql`false` }: KindRules, at: Now, upTo?: SQL): SQL {
  if (!items?.isSeen) return isSeen;
  return sql`not exists (select from ${items.from(at)} and not ${items.isSeen} ${upTo && sql`and ${items.at} <= ${upTo}`})`;
}

export const batchIsSeen: SQL<boolean> = byKind((rules) => seenCondition(rules, now), sql`false`);

/** Read in the inbox, or seen where it happened. */
export const batchIsRead: SQL<boolean> = sql`(${batches.read} or ${batchIsSeen})`;

/** A field of the batch's first unseen item, or else of its first. */
export const ofFirstItem = (field: 'actorProfileId' | 'photoId', otherwise: SQL): SQL<string | null> =>
  byKind(
    ({ items }) =>
      items?.[field] &&
      sql`(select ${items[field]} from ${items.from(now)}
        order by ${items.isSeen && sql`${items.isSeen},`} ${items.at} limit 1)`,
    otherwise,
  );
