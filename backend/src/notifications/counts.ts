import { sql, type SQL } from 'drizzle-orm';
import { notificationBatches as batches } from '../models/notifications';
import { ifBlocking, isOnShownPost, isShown } from '../services/visibility';
import {
  blockedByRecipient,
  kindRules,
  recipientBlocks,
  type Items,
  type KindRules,
  type Now,
} from './kinds';

/** Queries that use what is built here give the time under this name. */
const now = sql.placeholder('now');

/** One SQL value for the selected batch, from the rules of its kind. Kinds that share a rule share its subqueries. */
function byKind<Value, Rule>(
  ruleOf: (rules: KindRules) => Rule | undefined,
  valueOf: (rule: Rule) => SQL,
  otherwise: SQL,
): SQL<Value> {
  const kindsOf = new Map<Rule, string[]>();
  for (const [kind, rules] of Object.entries(kindRules)) {
    const rule = ruleOf(rules);
    if (rule) kindsOf.set(rule, [...(kindsOf.get(rule) ?? []), `'${kind}'`]);
  }
  const cases = [...kindsOf].map(
    ([rule, kinds]) => sql`when ${batches.kind} in (${sql.raw(kinds.join())}) then ${valueOf(rule)}`,
  );
  return sql`(case ${sql.join(cases, sql` `)} else ${otherwise} end)`;
}

/** Whose doing the whole of the selected batch is. Where a batch mixes people, its items leave out the blocked. */
const soleActor = byKind(
  ({ items, passesBlocks }) => !!items?.actorProfileId || passesBlocks,
  () => sql`null`,
  sql`${batches.actorProfileId}`,
);

const isBatchShown = ifBlocking(
  sql`${isShown(soleActor, blockedByRecipient)} and ${isOnShownPost(batches.postId, blockedByRecipient)}`,
  sql`true`,
  blockedByRecipient,
);

/**
 * All that is asked of a batch's items, from one reading, since PostgreSQL sets up every kind's subqueries whichever
 * kinds it meets. While some of the items are unseen, only those count.
 */
function summaryOf({ from, at, isSeen = sql`false`, actorProfileId, photoId }: Items): SQL {
  const none = sql`null`;
  const unseen = sql`count(*) filter (where not item.seen)`;
  const ofFirst = (field: SQL): SQL => sql`(array_agg(${field} order by item.seen, item.at))[1]::text`;
  return sql`(
    select array[
      coalesce(nullif(${unseen}, 0), count(*))::text,
      (${unseen} = 0)::text,
      ${actorProfileId ? ofFirst(sql`item.actor`) : none},
      ${photoId ? ofFirst(sql`item.photo`) : none}]
    from (select ${isSeen}, ${at}, ${actorProfileId ?? none}, ${photoId ?? none} from ${from(now)} offset 0)
      as item(seen, at, actor, photo))`;
}

/** Join it laterally for the values below. "offset 0" has each worked out once, however often it is used. */
export const tally: SQL = sql`(
  select case when ${isBatchShown} then coalesce(summary[1]::int, 1) else 0 end as count,
    summary[2]::boolean as seen, summary[3]::uuid as "actorProfileId", summary[4]::uuid as "photoId"
  from ${recipientBlocks},
    lateral (select ${byKind(({ items }) => items, summaryOf, sql`null`)} as summary offset 0) as items
  offset 0) as tally`;

/** How many things the selected batch stands for now. At 0 it is neither shown nor sent. */
export const batchCount = sql<number>`tally.count`;

/** Whether the recipient has seen the news where it happened, or as much of it as there was at `upTo`. */
export function seenCondition({ items, isSeen = sql`false` }: KindRules, at: Now, upTo?: SQL): SQL {
  if (!items?.isSeen) return isSeen;
  return sql`not exists (select from ${recipientBlocks}, ${items.from(at)} and not ${items.isSeen} ${upTo && sql`and ${items.at} <= ${upTo}`})`;
}

const itemsAreSeen = sql`tally.seen`;

export const batchIsSeen: SQL<boolean> = byKind(
  (rules) => (rules.items?.isSeen ? itemsAreSeen : rules.isSeen),
  (isSeen) => isSeen,
  sql`false`,
);

/** Read in the inbox, or seen where it happened. */
export const batchIsRead: SQL<boolean> = sql`(${batches.read} or ${batchIsSeen})`;

/** A field of the batch's first unseen item, or else of its first. */
export const ofFirstItem = (field: 'actorProfileId' | 'photoId', otherwise: SQL): SQL<string | null> =>
  byKind(
    ({ items }) => !!items?.[field],
    () => sql`tally.${sql.identifier(field)}`,
    otherwise,
  );
