import { randomUUID } from 'node:crypto';
import { meApi } from '@porchlight/common/contracts/me';
import { themeLimits, themesApi } from '@porchlight/common/contracts/themes';
import { expect, test } from 'vitest';
import { makeTheme, ownThemesOf, themeBody } from '../support/themes';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();

test('the built-in themes are named in my language', async () => {
  const ola = await server.signUp('Ola', { language: 'pl' });
  const { items } = await ola.call(themesApi.list, { query: { scope: 'blog' } });
  expect(items[0]).toMatchObject({ id: 'sunrise', name: 'Świt', ownerUserId: null, font: 'lora' });
  expect(items.filter(({ scope }) => scope !== 'blog')).toEqual([]);
});

test('a free user keeps one custom theme in all, blog or app, and may replace it', async () => {
  const mo = await server.signUp('Mo');
  const first = await makeTheme(mo);
  expect(await mo.attempt(themesApi.create, { body: themeBody({ scope: 'app' }) })).toMatchObject({
    status: 402,
    body: { error: { code: 'needsPremium' } },
  });
  await mo.call(themesApi.remove, { params: first });
  const second = await makeTheme(mo, { scope: 'app' });
  expect(await ownThemesOf(mo)).toEqual([second]);
});

test('of many requests at once, a free user gets one theme', async () => {
  const mo = await server.signUp('Mo');
  const answers = await Promise.all(
    Array.from({ length: 16 }, () => mo.attempt(themesApi.create, { body: themeBody() })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([201, ...Array(15).fill(402)]);
});

test('a repeated save gives the same theme, not the paywall', async () => {
  const mo = await server.signUp('Mo');
  const id = randomUUID();
  const [first, again] = await Promise.all([makeTheme(mo, { id }), makeTheme(mo, { id })]);
  expect(again).toEqual(first);
});

test("nobody can see, wear, change or take another person's theme", async () => {
  const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
  const theme = await makeTheme(mo, { scope: 'app' });
  const params = { id: theme.id };
  expect(await ownThemesOf(ana)).toEqual([]);
  expect((await ana.attempt(meApi.update, { body: { appThemeId: theme.id } })).status).toBe(404);
  expect((await ana.attempt(themesApi.update, { params, body: { name: 'Mine' } })).status).toBe(404);
  expect((await ana.attempt(themesApi.remove, { params })).status).toBe(404);
  expect((await ana.attempt(themesApi.create, { body: themeBody(params) })).status).toBe(409);
  expect(await mo.call(themesApi.update, { params, body: {} })).toEqual(theme);
});

test('the app wears only app themes, and follows the device again once its theme is deleted', async () => {
  const mo = await server.signUp('Mo');
  for (const appThemeId of ['sunrise', 'constructor', randomUUID()]) {
    expect((await mo.attempt(meApi.update, { body: { appThemeId } })).status).toBe(404);
  }
  const { id } = await makeTheme(mo, { scope: 'app' });
  expect((await mo.call(meApi.update, { body: { appThemeId: id } })).appThemeId).toBe(id);
  await mo.call(themesApi.remove, { params: { id } });
  expect((await mo.call(meApi.get)).appThemeId).toBeNull();
});

test('premium has no limit, and a long list comes in pages', async () => {
  const mo = await server.signUp('Mo', { isPremium: true });
  const made = await Promise.all(Array.from({ length: themeLimits.pageSize + 3 }, () => makeTheme(mo)));
  const first = await mo.call(themesApi.list, { query: {} });
  const rest = await mo.call(themesApi.list, { query: { cursor: first.nextCursor } });
  const listed = [...first.items.filter(({ ownerUserId }) => ownerUserId), ...rest.items];
  expect(listed.map(({ id }) => id).sort()).toEqual(made.map(({ id }) => id).sort());
  expect(rest.nextCursor).toBeNull();
});
