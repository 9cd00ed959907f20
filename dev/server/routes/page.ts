import type { Context } from '@porchlight/backend/context';
import { groups } from '@porchlight/backend/models/groups';
import { rateWindows } from '@porchlight/backend/models/signIn';
import { premiumAt, users } from '@porchlight/backend/models/users';
import type { FastifyInstance } from 'fastify';
import { seedDemo } from '../demo/seedDemo';
import { devPage } from '../devPage';
import type { StandIns } from '../standIns';

export function pageRoutes(app: FastifyInstance, context: Context, standIns: StandIns): void {
  const { db, clock } = context;

  app.get('/dev', { config: { open: true } }, async (_, reply) => {
    const accounts = await db
      .select({
        id: users.id,
        name: users.displayName,
        email: users.email,
        isPremium: premiumAt(clock.now()),
      })
      .from(users)
      .orderBy(users.createdAt);
    return reply
      .header(
        'content-security-policy',
        "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
      )
      .type('text/html; charset=utf-8')
      .send(devPage(standIns, accounts));
  });

  app.post('/dev/reset', { config: { open: true } }, async ({ headers }, reply) => {
    // Any site could post a form here.
    if (headers['sec-fetch-site'] === 'cross-site') return reply.code(403).send();
    for (const table of [groups, users, rateWindows]) await db.delete(table);
    standIns.clock.reset();
    standIns.push.pushes.length = 0;
    await seedDemo(context);
    for (const socket of app.websocketServer.clients) socket.close();
    return reply.redirect('/dev', 303);
  });
}
