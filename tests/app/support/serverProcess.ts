import { addDevRoutes } from '../../../dev/server/addDevRoutes';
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
  },
});

process.send!(server.url);
process.once('disconnect', async () => {
  await server.stop();
  await dropTemplate();
  process.exit(0);
});
