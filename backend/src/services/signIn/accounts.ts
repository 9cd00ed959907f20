import type { SignedIn } from '@porchlight/common/contracts/signIn';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { found, HttpError } from '../../lib/errors';
import type { Serializable } from '../../lib/serializable';
import { users } from '../../models/users';
import { openSession } from '../sessions';
import { getUser } from '../users';

/** A proven address, Apple id or both, and what a new account starts with. */
type Identity = Pick<typeof users.$inferInsert, 'email' | 'appleSubject' | 'displayName' | 'language'>;

const account = { id: users.id, suspendedAt: users.suspendedAt };

async function findOrCreateUser(
  { db, clock }: Context,
  identity: Identity,
): Promise<Pick<typeof users.$inferSelect, keyof typeof account>> {
  if (identity.appleSubject) {
    const [known] = await db.select(account).from(users).where(eq(users.appleSubject, identity.appleSubject));
    if (known) return known;
  }
  const [user] = await db
    .insert(users)
    .values({ ...identity, createdAt: clock.now() })
    .onConflictDoUpdate({
      target: identity.email ? users.email : users.appleSubject,
      set: { appleSubject: sql`coalesce(excluded.apple_subject, ${users.appleSubject})` },
    })
    .returning(account);
  return found(user);
}

export async function signInAs(
  context: Context,
  identity: Identity,
): Promise<Serializable<SignedIn> & { sessionToken: string }> {
  const { id: userId, suspendedAt } = await findOrCreateUser(context, identity);
  if (suspendedAt) throw new HttpError(403, 'accountSuspended');
  return { sessionToken: await openSession(context, userId), user: await getUser(context, userId) };
}
