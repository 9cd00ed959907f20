import type { Context } from '@porchlight/backend/context';
import { found } from '@porchlight/backend/lib/errors';
import { users } from '@porchlight/backend/models/users';
import { serve } from '@porchlight/backend/routes/serve';
import { signInAs } from '@porchlight/backend/services/signIn/accounts';
import { and, eq, like } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { DEMO_DOMAIN, demoLoginsApi } from '../../demoLogins';

const isDemoAccount = like(users.email, `%@${DEMO_DOMAIN}`);

export function demoLoginRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;
  serve(app, demoLoginsApi.list, () =>
    db
      .select({ id: users.id, name: users.displayName })
      .from(users)
      .where(isDemoAccount)
      .orderBy(users.createdAt)
      .execute(),
  );
  serve(app, demoLoginsApi.enter, async ({ params }) => {
    const [account] = await db
      .select({ email: users.email })
      .from(users)
      .where(and(eq(users.id, params.id), isDemoAccount));
    return signInAs(context, found(account));
  });
}
