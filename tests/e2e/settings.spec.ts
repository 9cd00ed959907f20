import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Page } from '@playwright/test';
import { meApi } from '@porchlight/common/contracts/me';
import { membersApi } from '@porchlight/common/contracts/members';
import { postsApi } from '@porchlight/common/contracts/posts';
import { unreadableInks } from '@porchlight/common/rules/palette';
import { unzipSync } from 'fflate';
import { uploadPhoto } from '../support/photos';
import { bodyOf, paragraph, photoNode, publish } from '../support/posts';
import { makeTheme, ownThemesOf } from '../support/themes';
import { button } from './support/controls';
import { editorOn } from './support/editor';
import { expect, test } from './support/fixtures';

const paywallOf = (page: Page) => page.getByRole('dialog', { name: 'Porchlight Premium' });

test('check 9: a second theme opens the paywall, saves on trial, and is kept after the lapse', async ({
  open,
  server,
}) => {
  const mo = await server.signUp('Mo');
  await makeTheme(mo);
  const page = await open(mo, 'settings');
  const paywall = paywallOf(page);
  const newTheme = page.getByRole('group', { name: 'For posts' }).getByRole('button', { name: 'New theme' });
  await button(page, /^My themes/).click();
  await newTheme.click();
  await expect(button(page, 'Subscribe for €2.99 a month')).toBeEnabled();
  await expect(paywall).toContainText('Free until');
  await button(page, 'Start 7-day free trial').click();

  await page.getByRole('textbox', { name: 'Theme name' }).fill('Night swim');
  await page.getByRole('textbox', { name: 'Hex colour' }).fill('123');
  await expect(page.getByText('The text and accent are hard to read on this background.')).toBeVisible();
  await button(page, 'Fix it').click();
  await expect(page.getByText('Easy to read')).toBeVisible();
  await page.getByRole('radio', { name: 'Caveat' }).click();
  await page.getByRole('radio', { name: 'Round' }).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Night swim')).toBeVisible();
  const [, saved] = await ownThemesOf(mo);
  expect(saved).toMatchObject({ colours: { bg: '#112233' }, font: 'caveat', cornerStyle: 'round' });
  expect(unreadableInks(saved.colours)).toEqual([]);

  await button(page, 'Night swim').click();
  await button(page, 'More').click();
  await button(page, 'Duplicate').click();
  await expect(page.getByRole('textbox', { name: 'Theme name' })).toHaveValue('Night swim copy');
  await button(page, 'Save').click();
  await button(page, 'Lemonade').click();
  await button(page, 'More').click();
  await button(page, 'Delete theme').click();
  await page
    .getByRole('dialog', { name: 'Delete “Lemonade”?' })
    .getByRole('button', { name: 'Delete theme' })
    .click();
  await button(page, 'Back').click();
  await expect(button(page, /^Premium trial 7 days left/)).toBeVisible();

  await page.request.post('/dev/clock', { form: { minutes: 7 * 24 * 60 }, maxRedirects: 0 });
  await expect(button(page, /^Free plan/)).toBeVisible();
  await button(page, /^My themes/).click();
  await expect(button(page, /^Night swim/)).toHaveCount(2);
  await page.getByText('The free plan has one custom theme.').waitFor();
  await newTheme.click();
  await expect(button(page, /^Subscribe for/)).toBeEnabled();
  await expect(paywall).not.toContainText('free trial');
});

test('a theme made while writing is saved and chosen after a purchase, which waits for a connection', async ({
  open,
  server,
}) => {
  const mo = await server.signUp('Mo');
  const group = await mo.gather('Lake crew');
  const page = await open(mo, `groups/${group.id}/write`);
  const editor = editorOn(page);
  await editor.title.fill('Jam day');
  await button(page, 'Theme').click();
  await button(page, 'New theme').click();
  await page.getByRole('textbox', { name: 'Theme name' }).fill('Plum');
  await page.getByRole('radio', { name: 'Colour #FFE9EE' }).click();
  await makeTheme(mo);
  await button(page, 'Save').click();
  await expect(button(page, /^Subscribe for/)).toBeEnabled();

  await page.context().setOffline(true);
  await expect(paywallOf(page)).toContainText("You're offline");
  for (const name of [/^Start 7-day/, /^Subscribe for/]) await expect(button(page, name)).toBeDisabled();
  await page.context().setOffline(false);
  await button(page, /^Subscribe for/).click();
  await expect.poll(() => ownThemesOf(mo)).toMatchObject([{}, { name: 'Plum', colours: { bg: '#FFE9EE' } }]);
  await expect(editor.title).toHaveValue('Jam day');
  await button(page, 'Theme').click();
  await expect(page.getByRole('radio', { name: 'Plum' })).toBeChecked();
});

test('my name, language and app theme change at once, and the app starts in that theme', async ({
  open,
  server,
}) => {
  const mo = await server.signUp('Mo');
  const page = await open(mo, 'settings');
  await button(page, /^Change your name/).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Maureen');
  await button(page, 'Save').click();
  await expect(page.getByText('Maureen')).toBeVisible();

  await button(page, /^App theme/).click();
  await page.getByRole('radio', { name: 'Dusk' }).click();
  await expect(page.getByRole('heading', { name: 'App theme' })).toHaveCSS('color', 'rgb(241, 240, 251)');
  await button(page, 'New theme').click();
  await page.getByRole('textbox', { name: 'Theme name' }).fill('Wine');
  await page.getByRole('radio', { name: 'Colour #3B0F1A' }).click();
  await page.getByRole('radio', { name: 'Lora' }).click();
  await button(page, 'Save').click();
  await expect(button(page, 'App theme Wine')).toBeVisible();
  await expect(page.locator('meta[name=theme-color]').first()).toHaveAttribute('content', '#3B0F1A');

  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Polski' }).click();
  await expect(page.getByRole('heading', { name: 'Ustawienia' })).toBeVisible();

  await page.addInitScript(`
    window.grounds = new Set();
    new MutationObserver(() => {
      for (const main of document.querySelectorAll('main')) grounds.add(getComputedStyle(main.parentElement).backgroundColor);
    }).observe(document, { subtree: true, childList: true, attributes: true });
  `);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Ustawienia' })).toHaveCSS('font-family', /Lora/);
  expect(await page.evaluate('[...grounds]')).toEqual(['rgb(59, 15, 26)']);
});

test('I export the blog, read it offline, and delete my account once I own no group', async ({
  open,
  server,
}) => {
  const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
  const group = await mo.gather('Lake crew', ana);
  const photo = await uploadPhoto(mo, group.id, 'post');
  const body = bodyOf(
    paragraph('Tom & "Jo" <3'),
    photoNode(photo.id, { cornerRadius: 24, caption: 'The ridge' }),
  );
  const post = await publish(mo, group.id, { body });
  const page = await open(mo, 'settings');

  await button(page, /^Export a blog/).click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Lake crew').click()]);
  expect(download.suggestedFilename()).toBe('Lake crew blog.zip');
  for (const [name, bytes] of Object.entries(unzipSync(readFileSync(await download.path())))) {
    mkdirSync(dirname(test.info().outputPath(name)), { recursive: true });
    writeFileSync(test.info().outputPath(name), bytes);
  }
  const reader = await open(null);
  await reader.context().setOffline(true);
  await reader.goto(pathToFileURL(test.info().outputPath('index.html')).href);
  await reader.getByRole('link', { name: post.title }).click();
  await expect(reader.getByText('Tom & "Jo" <3')).toBeVisible();
  await expect(reader.locator('body')).toHaveCSS('background-color', 'rgb(251, 243, 228)');
  await expect(reader.getByRole('link', { name: 'The ridge' })).toHaveCSS('border-radius', '24px');
  await expect(reader.getByAltText('The ridge')).toHaveJSProperty('naturalWidth', photo.width);

  await button(page, 'Back').click();
  await button(page, 'Delete account').click();
  await expect(button(page, 'Lake crew Hand it over or delete it')).toBeVisible();
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await mo.call(membersApi.makeOwner, { params: group, body: { userId: ana.id } });
  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect((await mo.attempt(meApi.get)).status).toBe(401);
  expect((await ana.call(postsApi.get, { params: post })).author).toBeNull();
  expect(await page.evaluate('JSON.stringify(localStorage)')).not.toContain(mo.id);
});
