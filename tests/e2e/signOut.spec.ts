import type { Page } from '@playwright/test';
import { meApi } from '@porchlight/common/contracts/me';
import { signInApi } from '@porchlight/common/contracts/signIn';
import { signInMailTo } from '../support/mail';
import { CheckedClient } from '../support/person';
import { button, tap } from './support/controls';
import { expect, test } from './support/fixtures';

/** Everything that the browser holds for the site, less empty stores and what tells nothing of anyone. */
async function leftovers(page: Page) {
  const { cookies, origins } = await page.context().storageState({ indexedDB: true });
  const entries = origins.flatMap(({ localStorage, indexedDB = [] }: any) => [
    ...localStorage.flatMap(({ name, value }: any) => (value.startsWith('{"state":{}') ? [] : name)),
    ...indexedDB.flatMap(({ stores }: any) =>
      stores.flatMap(({ records }: any) => records.map(({ key }: any) => key)),
    ),
  ]);
  const others = await page.evaluate(async () => [...Object.keys(sessionStorage), ...(await caches.keys())]);
  return [...cookies.map(({ name }) => name), ...entries, ...others].filter(
    (name) => !/^(serverClock|historyEpoch|lastSignOut)$/.test(name),
  );
}

const clientOf = async (page: Page, url: string) =>
  new CheckedClient(url, (await page.evaluate(() => localStorage.getItem('sessionToken')))!);
const groundOf = (page: Page) => page.evaluate(() => document.documentElement.style.backgroundColor);
const WHITE = 'rgb(255, 255, 255)';

test('signing out offline leaves the next person nothing, in any tab', async ({ server, open }) => {
  const { id, inviteCode } = await (await server.signUp('Mo')).gather('Lake crew');
  const first = await open(null, `join#code=${inviteCode}`);
  await first.getByLabel('Email address').fill('leaver@example.com');
  await tap(first, 'Email me a link');
  await first.getByLabel('Code from the email').waitFor();
  const second = await first.context().newPage();
  await second.goto(signInMailTo(server.inbox, 'leaver@example.com').link);
  await tap(second, 'Continue in this browser');
  await second.getByLabel('Your name').fill('Ana');
  await tap(second, 'Continue');
  await tap(second, 'Join group');
  await expect(second).toHaveURL(new RegExp(id));
  await first.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(first.getByText('Lake crew').first()).toBeVisible();

  await second.getByRole('tab', { name: 'Settings' }).click();
  await tap(second, 'Sign out');
  await second.getByRole('dialog').waitFor();
  await (
    await clientOf(second, server.url)
  ).call(meApi.update, { body: { language: 'pl', appThemeId: 'dark' } });
  for (const tab of [first, second]) {
    await expect(tab.locator('html')).toHaveAttribute('lang', 'pl');
    await expect.poll(() => groundOf(tab)).not.toBe(WHITE);
  }
  await first.context().setOffline(true);
  await tap(second, 'Sign out');
  for (const tab of [first, second]) {
    await expect(tab.getByLabel('Email address')).toHaveValue('');
    await expect(tab.getByText("You've been invited")).toBeHidden();
    await expect(tab).toHaveURL(/\/app\/$/);
    await expect.poll(() => groundOf(tab)).toBe(WHITE);
  }
  // Half a token, and the token's hash for the server.
  await expect
    .poll(() => leftovers(first))
    .toEqual(['porchlight-session', expect.stringMatching(/^endedSession/)]);

  await first.context().setOffline(false);
  await second.getByLabel('Email address').fill('next@example.com');
  await tap(second, 'Email me a link');
  await second.getByLabel('Code from the email').waitFor();
  await second.getByLabel('Code from the email').fill(signInMailTo(server.inbox, 'next@example.com').code);
  await second.getByLabel('Your name').fill('Kai');
  await tap(second, 'Continue');
  await expect(button(second, 'Create group')).toBeVisible();
  await expect(second.getByRole('dialog')).toBeHidden();
  expect((await (await clientOf(second, server.url)).call(meApi.get)).language).toBe('en');
  await second.evaluate(() => history.back());
  await expect(second).toHaveURL('about:blank');
});

test('drafts outlive an ended session but not a deleted account, even when the reply is lost', async ({
  server,
  open,
}) => {
  const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
  const page = await open(mo, 'settings/delete-account');
  const [mine, hers] = [mo, ana].map(({ id }) => `user/${id}/draft/group/one`);
  await button(page, 'Delete my account').waitFor();
  await page.evaluate((keys) => keys.forEach((key) => localStorage.setItem(key!, '{}')), [mine, hers]);
  await page.route('**/me?posts=keep', (route) => route.fetch().then(() => route.abort()));
  await tap(page, 'Delete my account');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  await expect(page.getByLabel('Email address')).toBeVisible();
  await expect.poll(() => leftovers(page)).toEqual([hers]);

  await ana.call(meApi.delete, { query: { posts: 'keep' } });
  await page.reload();
  await expect.poll(() => leftovers(page)).toEqual([]);
});

test('signing out everywhere survives a lost reply, in a browser whose language is no language', async ({
  server,
  open,
}) => {
  const mo = await server.signUp('Mo');
  const otherDevice = await server.signInAgain(mo);
  const page = await open(mo, 'calendar');
  await page.addInitScript(() => Object.defineProperty(navigator, 'languages', { value: ['C'] }));
  // With no socket to say that the session ended, only the second request can.
  await page.routeWebSocket(/./, () => undefined);
  await page.reload();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.route(`**${signInApi.signOut.path}`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await page.evaluate((key) => localStorage.setItem(key, '{}'), `user/${mo.id}/note`);
  await tap(page, 'Sign out everywhere');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('Email address')).toBeVisible();
  await expect.poll(() => leftovers(page)).toEqual([]);
  expect((await otherDevice.attempt(meApi.get)).status).toBe(401);
});

test('a browser that clears its storage stays signed in, and Sign in has a language switch', async ({
  server,
  open,
}) => {
  const mo = await server.signUp('Mo');
  await mo.gather('Lake crew');
  const earlier = await open(mo);
  await expect.poll(() => earlier.context().cookies()).toHaveLength(2);
  const storageState = { cookies: await earlier.context().cookies(), origins: [] };
  await earlier.close();
  const page = await open(null, '', { storageState });
  await expect(button(page, /^Lake crew/)).toBeVisible();

  await mo.call(signInApi.signOut, { body: {} });
  await tap(page, 'English');
  await page.getByText('Polski').click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'pl');
  await page.reload();
  await expect(button(page, 'Polski')).toBeVisible();
});
