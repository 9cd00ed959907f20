import type { NotificationKind, NotificationSettings } from '@porchlight/common/contracts/notifications';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../database/sql';
import { found, HttpError } from '../lib/errors';
import { withTimeout } from '../lib/timing';
import { memberships } from '../models/groups';
import { kindsOff, pushTokens } from '../models/notifications';
import { requireAccess } from '../services/access';
import { announceChange } from '../services/announce';
import type { Viewer } from '../services/sessions';

const settingsOf = prepared('notification_settings', (db) =>
  db
    .select({
      kindsOff: sql<NotificationKind[]>`coalesce(json_agg(${kindsOff.kind}), '[]')`,
      mutedGroupIds: sql<string[]>`to_json(array(${db
        .select({ id: memberships.groupId })
        .from(memberships)
        .where(and(eq(memberships.userId, sql.placeholder('userId')), memberships.muted))}))`,
    })
    .from(kindsOff)
    .where(eq(kindsOff.userId, sql.placeholder('userId'))),
);

export async function getNotificationSettings(
  { db }: Context,
  viewer: Viewer,
): Promise<NotificationSettings> {
  const [settings] = await settingsOf(db).execute({ userId: viewer.id });
  return found(settings);
}

export async function switchKind(
  { db }: Context,
  { id: userId }: Viewer,
  kind: NotificationKind,
  on: boolean,
): Promise<void> {
  if (on) await db.delete(kindsOff).where(and(eq(kindsOff.userId, userId), eq(kindsOff.kind, kind)));
  else await db.insert(kindsOff).values({ userId, kind }).onConflictDoNothing();
  await announceChange(db, { userId }, 'notifications');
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
  await announceChange(context.db, { userId: viewer.id }, 'notifications', 'groups');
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
