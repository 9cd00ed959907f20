import type { SignedIn } from '@porchlight/common/contracts/signIn';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { found } from '../../lib/errors';
import type { Serializable } from '../../lib/serializable';
import { users } from '../../models/users';
import { openSession } from '../sessions';
import { getUser } from '../users';

/** A proven address, Apple id or both, and what a new account starts with. */
type Identity = Pick<typeof users.$inferInsert, 'email' | 'appleSubject' | 'displayName' | 'language'>;

async function findOrCreateUser({ db, clock }: Context, identity: Identity): Promise<string> {
  if (identity.appleSubject) {
    const [known] = await db
      .select({ id: users.id })
      .from(users)
      .where(eq(users.appleSubject, identity.appleSubject));
    if (known) return known.id;
  }
  const [user] = await db
    .insert(users)
    .values({ ...identity, createdAt: clock.now() })
    .onConflictDoUpdate({
      target: identity.email ? users.email : users.appleSubject,
      set: { appleSubject: sql`coalesce(excluded.apple_subject, ${users.appleSubject})` },
    })
    .returning({ id: users.id });
  return found(user).id;
}

export async function signInAs(
  context: Context,
  identity: Identity,
): Promise<Serializable<SignedIn> & { sessionToken: string }> {
  const userId = await findOrCreateUser(context, identity);
  return { sessionToken: await openSession(context, userId), user: await getUser(context, userId) };
}
