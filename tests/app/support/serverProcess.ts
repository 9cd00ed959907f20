import { addDevRoutes } from '../../../dev/server/addDevRoutes';
import { seedDemo } from '../../../dev/server/demo/seedDemo';
import { signInMailTo } from '../../support/mail';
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
