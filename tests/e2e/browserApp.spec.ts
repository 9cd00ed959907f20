import { execFileSync } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { devices, type Page } from '@playwright/test';
import { serveBrowserApp } from '@porchlight/backend/plugins/browserApp';
import { chatApi } from '@porchlight/common/contracts/chat';
import { addDevRoutes } from '../../dev/server/addDevRoutes';
import { signInMailTo } from '../support/mail';
import { startPoll } from '../support/polls';
import { startTestServer } from '../support/server';
import { button, tap } from './support/controls';
import { editorOn } from './support/editor';
import { expect, test } from './support/fixtures';

/** Serves a copy of the export with its service worker, as a release has it. */
async function startReleasedServer() {
  const folder = await mkdtemp(join(tmpdir(), 'porchlight-release-'));
  await cp(process.env.BROWSER_APP_DIR!, folder, {
    recursive: true,
    filter: (file) => !/\.(br|gz)$/.test(file),
  });
  const addWorker = () => execFileSync(process.execPath, ['frontend/buildServiceWorker.js', folder]);
  const html = await readFile(join(folder, 'index.html'), 'utf8');
  const script = html.match(/_expo[^"]+\.js/g)!.at(-1)!;
  const nextScript = script.replace('.js', '-next.js');
  await cp(join(folder, script), join(folder, nextScript));
  addWorker();
  const server = await startTestServer({
    async extend(app, context, standIns) {
      addDevRoutes(app, context, standIns);
      app.addHook('onClose', () => rm(folder, { recursive: true }));
      await serveBrowserApp(app, context.settings, folder);
    },
  });
  async function release() {
    await writeFile(join(folder, 'index.html'), html.replace(script, nextScript));
    await rm(join(folder, script));
    addWorker();
  }
  return { server, release };
}

const comeBackTo = (page: Page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

const keptPaths = (page: Page) =>
  page.evaluate(async () => {
    const kept = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return kept.flat().map(({ url }) => new URL(url).pathname);
  });

test.describe('a release', () => {
  let released: Awaited<ReturnType<typeof startReleasedServer>>;
  test.beforeAll(async () => void (released = await startReleasedServer()));
  test.afterAll(() => released.server.stop());

  test('starts offline, and gives way to the next one without losing typing', async ({ open }) => {
    const { server, release } = released;
    const mo = await server.signUp('Mo');
    const poll = await startPoll(mo, (await mo.gather('Lake crew')).id);
    const localStorage = [
      { name: 'sessionToken', value: mo.token },
      { name: 'signedInUser', value: mo.id },
    ];
    const page = await open(null, '', {
      baseURL: `${server.url}/app/`,
      storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
    });
    await page.waitForFunction(
      () => navigator.serviceWorker.controller && JSON.stringify(window.localStorage).includes('Lake crew'),
    );

    await test.step('offline, it shows what it knew, and screens that were never opened', async () => {
      await page.context().setOffline(true);
      expect((await page.goto(server.url))!.fromServiceWorker()).toBe(true);
      await expect(page.getByText('Offline', { exact: true })).toBeVisible();
      await page.getByRole('button', { name: /^Lake crew/ }).click();
      await page.waitForFunction(() => location.pathname.includes('groups'));
      await page.goto(`./groups/${poll.groupId}/write?at=12.30`);
      await editorOn(page).text.click();
      expect((await keptPaths(page)).filter((path) => !/^\/app\/.*\.\w+$/.test(path))).toEqual([]);
      await page.context().setOffline(false);
    });

    await test.step('the next release waits for what is being typed', async () => {
      await page.goto(`./groups/${poll.groupId}/polls/${poll.id}`);
      const box = page.getByRole('textbox', { name: 'Message' });
      await box.fill('Half a thought');
      await release();
      const noticed = page.waitForResponse((reply) => reply.request().method() === 'HEAD');
      await comeBackTo(page);
      await noticed;
      await expect.poll(() => keptPaths(page)).toContainEqual(expect.stringContaining('-next.js'));
      await expect(box).toHaveValue('Half a thought');
      expect(await button(page, 'Reload').count()).toBe(0);

      await box.press('Enter');
      await expect(box).toHaveValue('');
      await comeBackTo(page);
      await tap(page, 'Reload');
      await expect(page.locator('script[src$="-next.js"]')).toBeAttached();
      await expect(page.getByRole('article').filter({ hasText: 'Half a thought' })).toBeVisible();
    });
  });
});

test('a tab that was left at Sign in gets in although its chunks are gone, or cannot be fetched', async ({
  server,
  open,
}) => {
  const page = await open(null);
  await page.getByRole('textbox', { name: 'Email address' }).fill('late@example.com');
  await tap(page, 'Email me a link');
  const code = page.getByRole('textbox', { name: /code/i });
  await code.waitFor();

  await page.route('**/_expo/**', (route) => route.abort());
  await code.fill(signInMailTo(server.inbox, 'late@example.com').code);
  await button(page, 'Retry').waitFor();
  await page.unrouteAll();
  await page.route('**/_expo/**', (route) => route.fulfill({ status: 404, contentType: 'text/javascript' }), {
    times: 2,
  });
  await Promise.all([page.waitForEvent('load'), tap(page, 'Retry')]);
  await expect(page.getByRole('textbox', { name: 'Your name' })).toBeVisible();
});

test("the tab's title and the icon's badge count what is unread", async ({ server, open }) => {
  const [mo, ana] = await Promise.all([server.signUp('Mo'), server.signUp('Ana')]);
  const group = await ana.gather('Lake crew', mo);
  const page = await open(mo);
  await expect(page).toHaveTitle('Groups · Porchlight');
  const badges: number[] = [];
  await page.exposeFunction('noteBadge', (count: number) => badges.push(count));
  await page.evaluate(() => void (navigator.setAppBadge = (window as any).noteBadge));
  async function expectUnread(count: number) {
    await server.catchUp();
    await expect(page).toHaveTitle(count ? new RegExp(`^\\(${count}\\) `) : /^[^(]/);
    await expect.poll(() => badges.at(-1)).toBe(count);
  }

  const poll = await startPoll(ana, group.id);
  await ana.call(chatApi.send, { params: { id: poll.id }, body: { text: 'Friday suits me' } });
  await expectUnread(2);
  await page.getByRole('button', { name: poll.title }).first().click();
  await page.getByRole('radio', { name: /^Yes/ }).first().click();
  await expectUnread(0);

  await startPoll(ana, group.id);
  await expectUnread(1);
  await mo.fetch('/auth/sign-out', { method: 'POST' });
  await expectUnread(0);
});

test('the way onto the home screen is told once, on coming back to Groups', async ({ server, open }) => {
  const mo = await server.signUp('Mo');
  await mo.gather('Lake crew');
  const hint = (page: Page) => page.getByRole('status').filter({ hasText: 'home screen' });
  async function visitGroup(page: Page) {
    await page.getByRole('button', { name: /^Lake crew/ }).click();
    await tap(page, 'Back');
    await page.getByRole('heading', { name: 'Groups' }).waitFor();
  }

  const iPhone = await open(mo, '', { userAgent: devices['iPhone 15'].userAgent, hasTouch: true });
  await iPhone.getByRole('button', { name: /^Lake crew/ }).waitFor();
  await expect(hint(iPhone)).toBeHidden();
  await visitGroup(iPhone);
  await expect(hint(iPhone)).toContainText('Share menu');
  await iPhone.reload();
  await visitGroup(iPhone);
  await expect(hint(iPhone)).toBeHidden();
  await iPhone.getByRole('tab', { name: 'Settings' }).click();
  await tap(iPhone, 'Add to home screen');
  await expect(iPhone.getByRole('dialog')).toContainText('Share menu');

  const chrome = await open(mo);
  await chrome.evaluate(() =>
    dispatchEvent(
      Object.assign(new Event('beforeinstallprompt'), { prompt: () => (window.name = 'prompted') }),
    ),
  );
  await visitGroup(chrome);
  await tap(chrome, 'Add to home screen');
  expect(await chrome.evaluate(() => window.name)).toBe('prompted');

  const { url, errors, data } = await (
    await chrome.context().newCDPSession(chrome)
  ).send('Page.getAppManifest');
  expect(errors).toEqual([]);
  for (const { src } of JSON.parse(data!).icons)
    expect((await fetch(new URL(src, url))).headers.get('content-type')).toBe('image/png');
});
