import { safetyLimits, type NewReport } from '@porchlight/common/contracts/safety';
import { DAY, later } from '@porchlight/common/durations';
import { and, eq, gt, isNull, lte, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { found, HttpError } from '../../lib/errors';
import { reports } from '../../models/safety';
import { lockUser, requireAccess } from '../access';
import { queueDueWork } from '../activities';
import type { Viewer } from '../sessions';
import { findSubject } from './subjects';

/** Counted from when the operator closed it. The privacy page states it. */
const KEPT_FOR = 90 * DAY;

/** Nothing is announced and nobody in the group is notified, so its author has no way to tell. */
export async function createReport(
  context: Context,
  viewer: Viewer,
  { kind, id: subjectId, reason = '' }: NewReport,
): Promise<{ id: string }> {
  const { record } = await requireAccess(context, viewer, await findSubject(context, kind, subjectId));
  const { groupId, authorId, words } = record;
  const now = context.clock.now();
  return context.db.transaction(async (tx) => {
    const { id: reporterId } = await lockUser(tx, viewer.id);
    // Words that were edited since are a report of their own, so that both copies are kept.
    const isRepeat = and(
      eq(reports.subjectId, subjectId),
      eq(reports.kind, kind),
      eq(reports.reporterId, reporterId),
      eq(reports.words, words),
      isNull(reports.closedAt),
    );
    const [earlier] = await tx
      .update(reports)
      .set({ reason: reason || sql`${reports.reason}` })
      .where(isRepeat)
      .returning({ id: reports.id });
    if (earlier) return earlier;
    const [report] = await tx
      .insert(reports)
      .values({ kind, subjectId, groupId, reporterId, authorId, words, reason, createdAt: now, mailAt: now })
      .returning({ id: reports.id });
    const limit = safetyLimits.reportsPerDay;
    const isFromToday = and(eq(reports.reporterId, reporterId), gt(reports.createdAt, later(now, -DAY)));
    if ((await tx.$count(reports, isFromToday)) > limit)
      throw new HttpError(429, 'tooManyReports', { limit });
    await queueDueWork(tx, 'mailNewReports');
    return found(report);
  });
}

export async function forgetClosedReports({ db, clock }: Context): Promise<void> {
  await db.delete(reports).where(lte(reports.closedAt, later(clock.now(), -KEPT_FOR)));
}
