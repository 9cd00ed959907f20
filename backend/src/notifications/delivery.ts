import { and, eq, gt, inArray, lte, not, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { groups, memberships } from '../models/groups';
import { notificationBatches as batches, pushTokens } from '../models/notifications';
import { sessions } from '../models/signIn';
import { users } from '../models/users';
import { inTime } from '../services/inTime';
import { wantsKind } from './batches';
import { batchCount, batchIsRead } from './counts';
import { factColumns, pathOf, textOf } from './wording';

const CLAIMED_AT_ONCE = 25;
/** With waits that double from two minutes, the last try comes after about a day and a half. */
const MOST_ATTEMPTS = 11;

/** Claims by putting off to the next try, so no other server takes a batch and a crash only delays it. */
async function claimDue({ db, clock }: Context): Promise<string[]> {
  const now = clock.now();
  const due = db
    .select({ id: batches.id })
    .from(batches)
    .where(and(not(batches.sent), lte(batches.deliverAt, now)))
    .orderBy(batches.deliverAt)
    .limit(CLAIMED_AT_ONCE)
    .for('update', { skipLocked: true });
  const claimed = await db
    .update(batches)
    .set({
      attempts: sql`${batches.attempts} + 1`,
      sent: sql`${batches.attempts} + 1 >= ${MOST_ATTEMPTS}`,
      deliverAt: sql`${now}::timestamptz + interval '2 minutes' * 2 ^ ${batches.attempts}`,
    })
    .where(sql`${batches.id} = any(array(${due}))`)
    .returning({ id: batches.id });
  return claimed.map(({ id }) => id);
}

async function push({ db, clock, gateways, log }: Context, ids: string[]): Promise<void> {
  const now = clock.now();
  const rows = await db
    .select({
      ...factColumns,
      count: batchCount(now),
      read: batchIsRead,
      wanted: wantsKind(batches.kind),
      userId: users.id,
      language: users.language,
      tokens: sql<string[]>`array(select ${pushTokens.token} from ${pushTokens}
        join ${sessions} on ${sessions.id} = ${pushTokens.sessionId}
        where ${sessions.userId} = ${users.id} and ${gt(sessions.expiresAt, now)})`,
    })
    .from(batches)
    .innerJoin(groups, eq(groups.id, batches.groupId))
    .innerJoin(users, eq(users.id, batches.recipientId))
    .innerJoin(memberships, and(eq(memberships.groupId, groups.id), eq(memberships.userId, users.id)))
    .where(inArray(batches.id, ids))
    .orderBy(batches.lastAt);

  await Promise.all(
    rows.map(async (row) => {
      const { id, count, tokens } = row;
      const worthSending = row.wanted && count > 0 && !(row.kind === 'chat' && row.read);
      try {
        if (worthSending && gateways.push) {
          const batch = { id, count, tokens, path: pathOf(row) };
          await inTime(gateways.push.deliver(row.userId, textOf(row, row.language), batch));
        }
        await db.update(batches).set({ sent: true }).where(eq(batches.id, id));
      } catch (error) {
        log.warn({ err: error }, 'A push failed');
      }
    }),
  );
}

export async function deliverDuePushes(context: Context): Promise<void> {
  let ids;
  do {
    ids = await claimDue(context);
    if (ids.length > 0) await push(context, ids);
  } while (ids.length === CLAIMED_AT_ONCE);
}
