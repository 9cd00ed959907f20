import type { Quota } from '@porchlight/common/contracts/flash';
import { plans } from '@porchlight/common/limits';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Queries } from '../../database/connect';
import { prepared } from '../../database/sql';
import { HttpError } from '../../lib/errors';
import type { Serializable } from '../../lib/serializable';
import { monthlyQuotas } from '../../models/flash';
import type { Viewer } from '../sessions';

const monthOf = (moment: Date): string => moment.toISOString().slice(0, 7);

const limitOf = ({ isPremium }: Viewer): number => plans[isPremium ? 'premium' : 'free'].flashPhotosPerMonth;

const countOfMonth = prepared('flash_count_of_month', (db) =>
  db
    .select({ count: monthlyQuotas.count })
    .from(monthlyQuotas)
    .where(
      and(
        eq(monthlyQuotas.userId, sql.placeholder('userId')),
        eq(monthlyQuotas.month, sql.placeholder('month')),
      ),
    ),
);

export async function getQuota({ db, clock }: Context, viewer: Viewer): Promise<Serializable<Quota>> {
  const now = clock.now();
  const [month] = await countOfMonth(db).execute({ userId: viewer.id, month: monthOf(now) });
  const resetsAt = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1));
  return { used: month?.count ?? 0, limit: limitOf(viewer), resetsAt };
}

export async function hasQuotaLeft(context: Context, viewer: Viewer): Promise<boolean> {
  const { used, limit } = await getQuota(context, viewer);
  return used < limit;
}

export const quotaError = (viewer: Viewer): HttpError =>
  new HttpError(viewer.isPremium ? 429 : 402, 'flashQuotaSpent', { limit: limitOf(viewer) });

/** Checks and counts in one statement, which holds the limit under parallel uploads. */
export async function spendQuota(tx: Queries, viewer: Viewer, now: Date): Promise<void> {
  const { rowCount } = await tx
    .insert(monthlyQuotas)
    .values({ userId: viewer.id, month: monthOf(now), count: 1 })
    .onConflictDoUpdate({
      target: [monthlyQuotas.userId, monthlyQuotas.month],
      set: { count: sql`${monthlyQuotas.count} + 1` },
      setWhere: lt(monthlyQuotas.count, limitOf(viewer)),
    });
  if (!rowCount) throw quotaError(viewer);
}
