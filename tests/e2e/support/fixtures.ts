import {
  expect,
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { serveBrowserApp } from '@porchlight/backend/plugins/browserApp';
import { addDevRoutes } from '../../../dev/server/addDevRoutes';
import type { DemoWorld } from '../../../dev/server/demo/DemoWorld';
import { seedDemo } from '../../../dev/server/demo/seedDemo';
import type { Person } from '../../support/person';
import { startTestServer, type TestServer } from '../../support/server';

/** Opens a path below /app/ in a browser of its own, signed in as this person or, with null, signed out. */
export type OpenApp = (
  person: Pick<Person, 'id' | 'token'> | null,
  path?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

/** What Chromium itself logs for a refusal or a lost connection, which tests cause on purpose. */
const networkNoise = /^Failed to load resource|^WebSocket connection to/;

export const test = base.extend<{ open: OpenApp }, { server: TestServer; stage: DemoWorld }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await startTestServer({
        async extend(app, context, standIns) {
          addDevRoutes(app, context, standIns);
          await serveBrowserApp(app, context.settings, process.env.BROWSER_APP_DIR!);
        },
      });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  // The demo, which a worker's server gets when a test first asks for it.
  stage: [
    async ({ server }, provide, { project }) =>
      provide(await seedDemo(server.context, project.use.timezoneId)),
    { scope: 'worker' },
  ],

  async open({ browser, server }, provide) {
    const contexts: BrowserContext[] = [];
    const complaints: string[] = [];
    await provide(async (person, path = '', options = {}) => {
      const localStorage = person
        ? [
            { name: 'sessionToken', value: person.token },
            { name: 'signedInUser', value: person.id },
          ]
        : [];
      const context = await browser.newContext({
        baseURL: `${server.url}/app/`,
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (error) => complaints.push(String(error.error().stack)));
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()) && !networkNoise.test(message.text()))
          complaints.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(`./${path}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    server.clock.offset = 0;
    expect(complaints, 'console errors and warnings').toEqual([]);
  },
});

export { expect };
