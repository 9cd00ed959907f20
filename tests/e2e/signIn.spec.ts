import type { Page } from '@playwright/test';
import { meApi } from '@porchlight/common/contracts/me';
import { signInApi } from '@porchlight/common/contracts/signIn';
import { signInMailTo } from '../support/mail';
import { CheckedClient } from '../support/person';
import { tap } from './support/controls';
import { expect, test } from './support/fixtures';
import { storeUnsentDraft } from './support/storage';

async function askForMail(page: Page, email: string) {
  await page.getByLabel('Email address').fill(email);
  await tap(page, 'Email me a link');
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
}

test('check 1: a new user signs in by code, sees the empty Groups tab and creates a group', async ({
  server,
  open,
}) => {
  const page = await open(null);
  await page.getByLabel('Email address').fill('newcomer@example');
  await tap(page, 'Email me a link');
  await expect(page.getByRole('alert')).toHaveText('Type an address such as name@example.com.');
  await askForMail(page, 'Newcomer@Example.com');

  const { code } = signInMailTo(server.inbox, 'newcomer@example.com');
  await page.getByLabel('Code from the email').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText("That's not the code");
  await page.getByLabel('Code from the email').fill(code);
  await page.getByLabel('Your name').fill('Mo');
  await tap(page, 'Continue');

  await expect(page.getByText('Create a group or open an invite link.')).toBeVisible();
  await tap(page, 'Create group');
  await page.getByLabel('Group name').fill('Lake crew');
  await page.getByRole('radio', { name: 'Violet' }).click();
  await tap(page, 'Create group');
  await expect(page.getByText('Just you · you are Mo')).toBeVisible();
  await expect(page.getByRole('main')).toBeFocused();
  await tap(page, 'Back');
  await expect(page.getByRole('button', { name: 'Lake crew' })).toHaveCSS(
    'background-color',
    'rgb(123, 63, 181)',
  );

  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain('Lake crew');
  const token = await page.evaluate(() => localStorage.getItem('sessionToken'));
  await page.request.post('/auth/sign-out', { headers: { authorization: `Bearer ${token}` }, data: {} });
  await expect(page.getByRole('alert')).toHaveText('Your session has ended. Please sign in again.');
  expect(await stored()).not.toContain('Lake crew');
});

test('an invite survives signing in by a link that a scanner opened first, in another browser', async ({
  server,
  open,
}) => {
  const { inviteCode } = await (await server.signUp('Mo')).gather('Lake crew');
  const first = await open(null, `join#code=${inviteCode}`);
  await expect(first.getByText('Lake crew')).toBeVisible();
  await askForMail(first, 'invited@example.com');
  const path = `sign-in#token=${signInMailTo(server.inbox, 'invited@example.com').token}`;

  await first.goto(path);
  await expect(first.getByRole('button', { name: 'Open in the app' })).toBeVisible();

  const page = await open(null, path);
  await tap(page, 'Continue in this browser');
  await page.getByLabel('Your name').fill('Ana');
  await tap(page, 'Continue');
  await expect(page.getByRole('dialog')).toContainText('1 friend · hosted by Mo');
  await tap(page, 'Join group');
  await expect(page.getByText('2 friends · you are Ana')).toBeVisible();
  expect(page.url()).not.toContain('#');

  await tap(first, 'Continue in this browser');
  await expect(first.getByRole('alert')).toHaveText('This link has expired or was already used.');
});

test('waiting for the mail survives a reload, and its link leads on to the screen that was wanted', async ({
  server,
  open,
}) => {
  const mo = await server.signUp('Mo');
  const { id } = await mo.gather('Lake crew');
  const page = await open(null, `groups/${id}/blog`);
  await askForMail(page, mo.email);
  await page.reload();
  await expect(page.getByLabel('Code from the email')).toBeVisible();

  await page.goto(`sign-in#token=${signInMailTo(server.inbox, mo.email).token}`);
  await tap(page, 'Continue in this browser');
  await expect(page.getByText('No posts yet')).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`${id}/blog$`));
  expect(await page.evaluate(() => localStorage.getItem('awaitedMail'))).not.toContain(mo.email);
});

test("another account's link warns of unsent work, then clears the first user from the device", async ({
  server,
  open,
}) => {
  const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
  const group = await mo.gather('Lake crew');
  await ana.gather('Choir friends');
  await server.signedOut.call(signInApi.requestLink, { body: { email: ana.email } });
  const page = await open(mo, `sign-in#token=${signInMailTo(server.inbox, ana.email).token}`);
  await storeUnsentDraft(page, mo.id, group.id);
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain('Lake crew');

  await tap(page, 'Continue in this browser');
  await expect(page.getByText('1 draft on this device will be lost.')).toBeVisible();
  await tap(page, 'Sign out anyway');
  await expect(page.getByRole('button', { name: 'Choir friends' })).toBeVisible();
  await expect.poll(stored).toContain('Choir friends');
  expect(await stored()).not.toContain(mo.id);
  expect(page.url()).not.toContain('#');
  await expect.poll(async () => (await mo.attempt(meApi.get)).status).toBe(401);

  await test.step('signing out offline keeps no token, and ends the session once the server can be reached', async () => {
    const token = (await page.evaluate(() => localStorage.getItem('sessionToken')))!;
    await page.getByRole('tab', { name: 'Settings' }).click();
    await tap(page, 'Sign out');
    await page.context().setOffline(true);
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(page.getByLabel('Email address')).toBeVisible();
    await expect.poll(stored).toContain('endedSession');
    expect(await stored()).not.toContain(token);
    await page.context().setOffline(false);
    await expect
      .poll(async () => (await new CheckedClient(server.url, token).attempt(meApi.get)).status)
      .toBe(401);
    await expect.poll(stored).not.toContain('endedSession');
  });
});
