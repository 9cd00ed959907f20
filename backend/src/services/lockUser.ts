import { eq } from 'drizzle-orm';
import type { Queries } from '../database/connect';
import { found } from '../lib/errors';
import { users } from '../models/users';

/** Makes one user's writes take turns, so that none slips past a limit. Take it before a group's lock. */
export async function lockUser(tx: Queries, userId: string): Promise<typeof users.$inferSelect> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  return found(user);
}
