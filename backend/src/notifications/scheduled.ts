import { DAY, HOUR, later } from '@porchlight/common/durations';
import { and, between, eq, gt, lte, not, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { flashPhotos } from '../models/flash';
import { memberships } from '../models/groups';
import { notificationBatches as batches } from '../models/notifications';
import { polls } from '../models/polls';
import { hasVoted, memberMaySettle } from '../services/polls/conditions';
import { notify } from './batches';
import { FLASH_WARNING_HOURS, personBehind } from './kinds';

/** How long a server can be down and still report a deadline that passed meanwhile. */
const LOOK_BACK = 7 * DAY;

export async function notifyOfDeadlines(context: Context): Promise<void> {
  const at = context.clock.now();
  const closing = await context.db
    .select({
      pollId: polls.id,
      groupId: polls.groupId,
      deadline: polls.deadline,
      createdAt: polls.createdAt,
    })
    .from(polls)
    .where(and(eq(polls.state, 'open'), between(polls.deadline, later(at, -LOOK_BACK), later(at, DAY))));

  for (const { deadline, createdAt, ...poll } of closing) {
    // A moved deadline is news again.
    const news = { ...poll, at, about: `${poll.pollId} ${Number(deadline)}` };
    const timeLeft = Number(deadline) - Number(at);
    const halfGone = timeLeft <= Number(at) - Number(createdAt);
    if (timeLeft <= 0) {
      const audience = sql`(select ${memberMaySettle} from ${polls} where ${polls.id} = ${poll.pollId})`;
      await notify(context, { ...news, kind: 'deadlinePassed', audience });
    } else if (halfGone) {
      const audience = not(hasVoted(poll.pollId, memberships.userId, at));
      await notify(context, { ...news, kind: 'deadlineNear', audience });
    }
  }
}

export async function notifyOfExpiringFlash(context: Context): Promise<void> {
  const at = context.clock.now();
  const warning = FLASH_WARNING_HOURS * HOUR;
  const expiresSoon = and(gt(flashPhotos.expiresAt, at), lte(flashPhotos.expiresAt, later(at, warning)));
  const expiring = await context.db
    .selectDistinct({ groupId: flashPhotos.groupId })
    .from(flashPhotos)
    .where(expiresSoon);

  for (const { groupId } of expiring) {
    const hasFriendsPhotos = sql`exists (select from ${flashPhotos}
      where ${flashPhotos.groupId} = ${groupId} and ${expiresSoon}
        and ${personBehind(flashPhotos.uploaderProfileId)} <> ${memberships.userId})`;
    const notWarnedLately = sql`not exists (select from ${batches} warned
      where warned.recipient_id = ${memberships.userId} and warned.group_id = ${groupId}
        and warned.kind = 'flashExpiring' and warned.last_at > ${later(at, -1.5 * warning)})`;
    await notify(context, {
      kind: 'flashExpiring',
      groupId,
      at,
      about: `${groupId} ${Number(at)}`,
      audience: and(hasFriendsPhotos, notWarnedLately),
    });
  }
}
