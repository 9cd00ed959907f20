import { and, eq, gt, lte, not, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../database/sql';
import type { PushGateway } from '../gateways/push';
import { withTimeout } from '../lib/timing';
import { groups, memberships } from '../models/groups';
import { notificationBatches as batches, pushTokens } from '../models/notifications';
import { sessions } from '../models/signIn';
import { users } from '../models/users';
import { wantsKind } from './batches';
import { batchIsSeen, tally } from './counts';
import { kindRules } from './kinds';
import { factColumns, pathOf, textOf } from './text';

const CLAIMED_AT_ONCE = 25;
/** With waits that double from two minutes, the last try comes after about a day and a half. */
const MAX_ATTEMPTS = 11;

/** Claims by putting off to the next try, so no other server takes a batch and a crash only delays it. */
async function claimDue(
  { db, clock }: Context,
  afterGroupId?: string,
): Promise<{ id: string; groupId: string | null }[]> {
  const now = clock.now();
  const due = db
    .select({ id: batches.id })
    .from(batches)
    .where(
      and(
        not(batches.sent),
        afterGroupId ? gt(batches.groupId, afterGroupId) : undefined,
        lte(batches.deliverAt, now),
      ),
    )
    .orderBy(batches.groupId, batches.deliverAt)
    .limit(CLAIMED_AT_ONCE)
    .for('update', { skipLocked: true });
  return db
    .update(batches)
    .set({
      attempts: sql`${batches.attempts} + 1`,
      sent: sql`${batches.attempts} + 1 >= ${MAX_ATTEMPTS}`,
      deliverAt: sql`${now}::timestamptz + interval '2 minutes' * 2 ^ ${batches.attempts}`,
    })
    .where(sql`${batches.id} = any(array(${due}))`)
    .returning({ id: batches.id, groupId: batches.groupId });
}

const pushFacts = prepared('push_facts', (db) =>
  db
    .select({
      ...factColumns,
      read: batches.read,
      seen: batchIsSeen,
      wanted: sql<boolean>`${wantsKind(batches.kind)} and ${users.suspendedAt} is null`,
      userId: users.id,
      reader: { language: users.language, zone: users.zone, dateLocale: users.dateLocale },
      tokens: sql<string[]>`array(select ${pushTokens.token} from ${pushTokens}
        join ${sessions} on ${sessions.id} = ${pushTokens.sessionId}
        where ${sessions.userId} = ${users.id} and ${gt(sessions.expiresAt, sql.placeholder('now'))})`,
    })
    .from(batches)
    .leftJoin(groups, eq(groups.id, batches.groupId))
    .innerJoin(users, eq(users.id, batches.recipientId))
    .leftJoin(memberships, and(eq(memberships.groupId, groups.id), eq(memberships.userId, users.id)))
    .crossJoinLateral(tally)
    .where(sql`${batches.id} = any(${sql.placeholder('ids')})`)
    .orderBy(batches.lastAt),
);

async function push({ db, clock, log }: Context, gateway: PushGateway, ids: string[]): Promise<void> {
  const rows = await pushFacts(db).execute({ ids, now: clock.now() });
  await Promise.all(
    rows.map(async (row) => {
      const { id, kind, count, tokens, lastAt: pushedUpTo } = row;
      const isAlreadySeen = (!!kindRules[kind].gathersFor && row.seen) || (kind === 'chat' && row.read);
      const worthSending = row.wanted && count > 0 && !isAlreadySeen;
      try {
        if (worthSending) {
          const batch = { id, count, tokens, path: pathOf(row) };
          await withTimeout(gateway.deliver(row.userId, textOf(row, row.reader), batch));
        }
        const replacesMail = tokens.length > 0 && kindRules[kind].mailTopic;
        // A batch that was passed over, and has grown since, is looked at again on its next try.
        await db
          .update(batches)
          .set({ sent: true, pushedUpTo, ...(replacesMail && { mailAt: null }) })
          .where(and(eq(batches.id, id), worthSending ? undefined : eq(batches.lastAt, pushedUpTo)));
      } catch (error) {
        log.warn({ pushErr: error }, 'A push failed');
      }
    }),
  );
}

/** With no push service, there is no text to work out. */
const passOverDue = prepared('pass_over_due_pushes', (db) =>
  db
    .update(batches)
    .set({ sent: true, pushedUpTo: batches.lastAt })
    .where(
      sql`${batches.id} = any(array(${db
        .select({ id: batches.id })
        .from(batches)
        .where(and(not(batches.sent), lte(batches.deliverAt, sql.placeholder('now'))))
        .for('update', { skipLocked: true })}))`,
    ),
);

/** Goes round the groups, so that a busy one holds the others up for one claim at most. */
export async function deliverDuePushes(context: Context): Promise<void> {
  const gateway = context.gateways.push;
  if (!gateway) return void (await passOverDue(context.db).execute({ now: context.clock.now() }));
  let afterGroupId: string | undefined;
  for (;;) {
    const claimed = await claimDue(context, afterGroupId);
    if (claimed.length > 0)
      await push(
        context,
        gateway,
        claimed.map(({ id }) => id),
      );
    else if (!afterGroupId) return;
    afterGroupId = claimed
      .flatMap(({ groupId }) => groupId ?? [])
      .sort()
      .at(-1);
  }
}
