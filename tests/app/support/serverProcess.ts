import { monthlyQuotas } from '@porchlight/backend/models/flash';
import { closeCodes } from '@porchlight/common/contracts/realtime';
import { addDevRoutes } from '../../../dev/server/addDevRoutes';
import { seedDemo } from '../../../dev/server/demo/seedDemo';
import { signInMailTo } from '../../support/mail';
import { makePhoto } from '../../support/photos';
import { startTestServer } from '../../support/server';
import makeTemplateDatabase from '../../support/templateDatabase';

const dropTemplate = await makeTemplateDatabase();
const server = await startTestServer({
  extend(app, context, standIns) {
    addDevRoutes(app, context, standIns);
    app.post('/test/people', { config: { open: true } }, ({ body }) => {
      const { name, ...fields } = body as { name: string };
      return server.signUp(name, fields);
    });
    app.post('/test/demo', { config: { open: true } }, async () => {
      const { accounts, groups, pollIds, postIds } = await demo;
      return { accounts, groups, pollIds, postIds };
    });
    app.post('/test/sign-in-mail', { config: { open: true } }, ({ body }) =>
      signInMailTo(standIns.inbox, (body as { email: string }).email),
    );
    app.post('/test/photo', { config: { open: true } }, async () => ({
      base64: (await makePhoto(800, 600)).toString('base64'),
    }));
    app.post('/test/quota', { config: { open: true } }, async ({ body }) => {
      const month = standIns.clock.now().toISOString().slice(0, 7);
      await context.db
        .insert(monthlyQuotas)
        .values({ ...(body as { userId: string; count: number }), month });
      return {};
    });
    // Unlike /dev/clock it runs no cleanup, which would take the demo's flash photos, and it can go back.
    app.post('/test/clock', { config: { open: true } }, async ({ body }) => {
      standIns.clock.set(new Date(Date.now() + (body as { ahead: number }).ahead));
      for (const socket of app.websocketServer.clients) socket.close(closeCodes.tryAgain);
      return {};
    });
    app.post('/test/catch-up', { config: { open: true } }, () => server.catchUp().then(() => ({})));
  },
});

// It is acted out while Jest is still loading React Native.
const demo = seedDemo(server.context, 'Europe/Berlin');

process.send!(server.url);
process.once('disconnect', async () => {
  await demo;
  await server.stop();
  await dropTemplate();
  process.exit(0);
});
