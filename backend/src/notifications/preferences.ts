import type { NotificationKind, NotificationSettings } from '@porchlight/common/contracts/notifications';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../database/sql';
import { found, HttpError } from '../lib/errors';
import { withTimeout } from '../lib/timing';
import { memberships } from '../models/groups';
import { kindsOff, mailRecipients, pushTokens } from '../models/notifications';
import { users } from '../models/users';
import { requireAccess } from '../services/access';
import { announceChange } from '../services/announce';
import type { Viewer } from '../services/sessions';

const settingsOf = prepared('notification_settings', (db) =>
  db
    .select({
      kindsOff: sql<
        NotificationKind[]
      >`array${db.select({ kind: kindsOff.kind }).from(kindsOff).where(eq(kindsOff.userId, users.id))}`,
      mutedGroupIds: sql<string[]>`to_json(array${db
        .select({ id: memberships.groupId })
        .from(memberships)
        .where(and(eq(memberships.userId, users.id), memberships.muted))})`,
      email: users.email,
      topicsOff: mailRecipients.topicsOff,
      refused: mailRecipients.refused,
    })
    .from(users)
    .leftJoin(mailRecipients, eq(mailRecipients.userId, users.id))
    .where(eq(users.id, sql.placeholder('userId'))),
);

export async function getNotificationSettings(
  { db, settings }: Context,
  viewer: Viewer,
): Promise<NotificationSettings> {
  const { email, topicsOff, refused, ...rest } = found(
    (await settingsOf(db).execute({ userId: viewer.id }))[0],
  );
  const ownBlocker = email ? (refused ? 'refused' : null) : 'noAddress';
  const blocker = settings.NOTIFICATION_MAIL === 'off' ? 'serverOff' : ownBlocker;
  return { ...rest, mail: { topicsOff: topicsOff ?? [], blocker } };
}

export async function switchKind(
  { db }: Context,
  { id: userId }: Viewer,
  kind: NotificationKind,
  on: boolean,
): Promise<void> {
  if (on) await db.delete(kindsOff).where(and(eq(kindsOff.userId, userId), eq(kindsOff.kind, kind)));
  else await db.insert(kindsOff).values({ userId, kind }).onConflictDoNothing();
  await announceChange(db, { userId }, 'notifications', 'calendar');
}

export async function muteGroup(
  context: Context,
  viewer: Viewer,
  groupId: string,
  muted: boolean,
): Promise<void> {
  await requireAccess(context, viewer, { groupId });
  await context.db
    .update(memberships)
    .set({ muted })
    .where(and(eq(memberships.groupId, groupId), eq(memberships.userId, viewer.id)));
  await announceChange(context.db, { userId: viewer.id }, 'notifications', 'groups', 'calendar');
}

/** A token moves to whoever signed in on its device last. */
export async function registerDevice(
  { db, gateways, log }: Context,
  { sessionId }: Viewer,
  token: string,
): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.delete(pushTokens).where(or(eq(pushTokens.token, token), eq(pushTokens.sessionId, sessionId)));
    await tx.insert(pushTokens).values({ sessionId, token }).onConflictDoNothing();
  });
  if (!gateways.push) return;
  await withTimeout(gateways.push.register(token)).catch((error: unknown) => {
    log.error({ pushErr: error }, 'A device was not registered for pushes');
    throw new HttpError(503, 'serverFault');
  });
}
