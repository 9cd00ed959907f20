import { posts } from '@porchlight/backend/models/posts';
import { inFirstFormat, withUnseenAttrs } from '@porchlight/backend/services/posts/bodyFormat';
import { postsApi } from '@porchlight/common/contracts/posts';
import { themesApi } from '@porchlight/common/contracts/themes';
import { withFlag } from '@porchlight/common/rules/blockFlags';
import { blogLooks } from '@porchlight/common/themes/builtIn';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { bodyOf, paragraph, publish } from '../support/posts';
import { serverPerFile } from './serverPerFile';

const server = await serverPerFile();
const mo = await server.signUp('Mo');
const { id: groupId } = await mo.gather('Lake crew');
const { decor, ...undecorated } = blogLooks.scrapbook;

test("a theme's decor reaches its posts, and outlasts an edit that does not know of it", async () => {
  const theme = await mo.call(themesApi.create, {
    body: { ...undecorated, decor, name: 'Mine', scope: 'blog' },
  });
  await mo.call(themesApi.update, { params: theme, body: { ...undecorated, font: 'lora' } });
  expect((await publish(mo, groupId, { themeId: theme.id })).look).toEqual({
    ...undecorated,
    font: 'lora',
    decor,
  });
  expect(
    await mo.attempt(themesApi.update, { params: theme, body: { decor: { ...decor, paper: 'url(x)' } } }),
  ).toMatchObject({
    status: 400,
    body: { error: { fields: { 'decor.paper': expect.any(String) } } },
  });
});

test('a post from before its theme had decor keeps its look until its writer takes the theme again', async () => {
  const params = await publish(mo, groupId, { themeId: 'scrapbook' });
  await server.context.db.update(posts).set({ look: undecorated }).where(eq(posts.id, params.id));
  const edit = async (body) =>
    (await mo.call(postsApi.update, { params, body: { themeId: 'scrapbook', ...body } })).look;
  expect(await edit({ version: 1, title: 'Renamed' })).toEqual(undecorated);
  expect(await edit({ version: 2, refreshTheme: true })).toEqual(blogLooks.scrapbook);
});

test('centred text and pull quotes are hidden from an installed app, and come through its edit', async () => {
  const quote = (text: string) => ({ type: 'blockquote', content: [paragraph(text)] });
  const body = bodyOf(paragraph('One'), withFlag(quote('Two'), true), withFlag(paragraph('Three'), true));
  expect((await publish(mo, groupId, { body })).body).toEqual(body);
  expect(inFirstFormat(body)).toEqual(bodyOf(paragraph('One'), quote('Two'), paragraph('Three')));

  const [added, reworded] = [paragraph('New'), quote('Two, again')];
  expect(withUnseenAttrs(bodyOf(added, paragraph('One'), reworded, added, paragraph('Three')), body)).toEqual(
    bodyOf(added, paragraph('One'), withFlag(reworded, true), added, withFlag(paragraph('Three'), true)),
  );
});
