import { pathOf } from '@porchlight/common/contracts/endpoint';
import { mailApi } from '@porchlight/common/contracts/mail';
import { later, MINUTE } from '@porchlight/common/durations';
import { appPath } from '@porchlight/common/rules/screenPaths';
import { and, desc, eq, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { newSecret } from '../../lib/secrets';
import { mailRecipients, notificationBatches as batches } from '../../models/notifications';
import { users } from '../../models/users';
import type { Reader } from '../../services/dates';

/** Longer than one mail can take. It is renewed after each, and lapses if its server dies. */
export const LEASE = 2 * MINUTE;
const ROWS_AT_ONCE = 100;

type RecipientRow = typeof mailRecipients.$inferSelect;
export type Recipient = RecipientRow & Reader & { email: string | null };

export const appUrl = ({ settings }: Context, path: string): string => settings.PUBLIC_URL + appPath(path);

export const unsubscribeUrl = ({ settings }: Context, token: string): string =>
  settings.PUBLIC_URL + pathOf(mailApi.unsubscribe, { token });

const isFree = (now: Date): SQL | undefined =>
  or(isNull(mailRecipients.heldUntil), lte(mailRecipients.heldUntil, now));

/** The latest first, so that a morning's digests hold up no news. */
export async function findDueRecipients({ db, clock }: Context): Promise<string[]> {
  const now = clock.now();
  const due = await db
    .select({ userId: users.id })
    .from(batches)
    .innerJoin(users, eq(users.id, batches.recipientId))
    .leftJoin(mailRecipients, eq(mailRecipients.userId, users.id))
    .where(and(lte(batches.mailAt, now), isFree(now)))
    .orderBy(desc(batches.mailAt))
    .limit(ROWS_AT_ONCE);
  return [...new Set(due.map(({ userId }) => userId))];
}

/** Gives nothing if another server is mailing them. */
export async function claimRecipient({ db, clock }: Context, userId: string): Promise<Recipient | undefined> {
  const now = clock.now();
  const heldUntil = later(now, LEASE);
  const [claimed] = await db
    .insert(mailRecipients)
    .values({ userId, heldUntil, unsubscribeToken: newSecret() })
    .onConflictDoUpdate({ target: mailRecipients.userId, set: { heldUntil }, setWhere: isFree(now) })
    .returning();
  if (!claimed) return undefined;
  const { language, zone, dateLocale } = users;
  // A suspended account hears nothing more of its groups.
  const email = sql<string | null>`case when ${users.suspendedAt} is null then ${users.email} end`;
  const [user] = await db
    .select({ email, language, zone, dateLocale })
    .from(users)
    .where(eq(users.id, userId));
  return user && { ...claimed, ...user };
}

export async function updateRecipient(
  { db }: Context,
  { userId }: Recipient,
  changes: Partial<RecipientRow>,
): Promise<void> {
  await db.update(mailRecipients).set(changes).where(eq(mailRecipients.userId, userId));
}
