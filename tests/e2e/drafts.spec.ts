import type { Page } from '@playwright/test';
import { eventsApi } from '@porchlight/common/contracts/events';
import { meApi } from '@porchlight/common/contracts/me';
import { membersApi } from '@porchlight/common/contracts/members';
import { postsApi } from '@porchlight/common/contracts/posts';
import { themesApi } from '@porchlight/common/contracts/themes';
import type { Person } from '../support/person';
import { makePhoto, uploadPhoto } from '../support/photos';
import { bodyOf, photoNode, publish } from '../support/posts';
import { tap } from './support/controls';
import { editorOn } from './support/editor';
import { expect, test } from './support/fixtures';

const uploads = /\/media\?/;
const postsOf = async (reader: Person, groupId: string) =>
  (await reader.call(postsApi.list, { query: { groupId } })).items;

/** Holds back the copying of picked files, as a slow device does. It gives the way to let them go. */
async function holdCopies(page: Page) {
  const gate = await page.evaluateHandle(() => {
    const gate = Promise.withResolvers<void>();
    File.prototype.arrayBuffer = function () {
      return gate.promise.then(() => Blob.prototype.arrayBuffer.call(this));
    };
    return gate;
  });
  return () => gate.evaluate(({ resolve }) => resolve());
}

test('picked photos take their places at once, and Close and Publish wait for them', async ({
  server,
  open,
}) => {
  const ana = await server.signUp('Ana');
  const { id: groupId } = await ana.gather('Lake crew');
  const page = await open(ana, `groups/${groupId}/blog`);
  const editor = editorOn(page);
  const photo = await makePhoto(60, 80);
  await tap(page, 'New post');
  await editor.title.fill('The cabin');

  let release = await holdCopies(page);
  await editor.addPhotos(...Array<Buffer>(20).fill(photo));
  await expect(editor.photos).toHaveCount(20);
  await editor.button('Close').click();
  await expect(page.getByText('Saving…')).toBeVisible();
  await release();
  await editor.button(/^The cabin.*20 photos/).click();

  release = await holdCopies(page);
  await editor.addPhotos(photo, photo);
  await editor.button('Publish').click();
  await release();
  expect((await editor.published(ana)).photos).toHaveLength(22);
});

test('a post goes out after its editor closes and after a restart, unless it was cancelled or discarded', async ({
  server,
  open,
}) => {
  const ana = await server.signUp('Ana');
  const { id: groupId } = await ana.gather('Lake crew');
  const page = await open(ana, `groups/${groupId}/blog`);
  const editor = editorOn(page);
  const held: (() => Promise<void>)[] = [];
  await page.route(uploads, (route) => void held.push(() => route.continue()));
  async function publishSlowly(title: string) {
    await tap(page, 'New post');
    await editor.title.fill(title);
    await editor.addPhotos(await makePhoto());
    await editor.button('Publish').click();
    await expect(page.getByText('Waiting for 1 photo to upload.')).toBeVisible();
  }
  await publishSlowly('Closed');
  await editor.button('Close').click();
  await editor.button(/^Closed.*Waiting to publish/).click();
  await expect(page.getByText('Waiting for 1 photo to upload.')).toBeVisible();
  await editor.button('Close').click();
  await held[0]!();
  await expect(page.getByText('“Closed” is published.')).toBeVisible();

  await publishSlowly('Cancelled');
  await editor.button('Cancel').click();
  await editor.button('Close').click();
  await publishSlowly('Discarded');
  await editor.button('Close').click();
  await editor.button('Discard the draft Discarded').click();
  await editor.button('Discard draft').click();
  await publishSlowly('Restarted');
  await editor.button('Close').click();
  await expect(page).toHaveURL(/\/blog$/);
  const restarted = await page.context().newPage();
  await page.close();
  await restarted.goto(`./groups/${groupId}/blog`);
  await expect(restarted.getByText('“Restarted” is published.')).toBeVisible();
  await expect(editorOn(restarted).button(/^Discard the draft/)).toHaveCount(1);
  expect(await postsOf(ana, groupId)).toMatchObject([
    { title: 'Restarted', photoCount: 1 },
    { title: 'Closed', photoCount: 1 },
  ]);
});

test('stalled uploads time out, the writer hears of it, and one Retry sends them all', async ({
  server,
  open,
}) => {
  const ana = await server.signUp('Ana');
  const { id: groupId } = await ana.gather('Lake crew');
  const page = await open(ana, `groups/${groupId}/blog`);
  const editor = editorOn(page);
  await page.clock.install();
  let tries = 0;
  await page.route(uploads, (route) => (++tries > 4 ? route.continue() : undefined));
  await tap(page, 'New post');
  await editor.title.fill('No signal');
  await editor.addPhotos(await makePhoto(400, 100), await makePhoto(400, 100));
  await editor.button('Publish').click();
  await editor.button('Close').click();
  await expect(editor.button(/^No signal.*Waiting to publish/)).toBeVisible();
  for (const stalled of [2, 4]) {
    await expect.poll(() => tries).toBe(stalled);
    await page.clock.fastForward('02:01');
  }
  await expect(editor.button(/^No signal.*Not published/)).toBeVisible();
  await editor.button('Open').click();
  await expect(page.getByText('The upload stopped moving.')).toHaveCount(2);
  await editor.button('Retry').first().click();
  await editor.button('Publish').click();
  expect((await editor.published(ana)).photos).toHaveLength(2);
});

test('closing an edit offers Keep or Discard, a kept one says so, and it goes with its post', async ({
  server,
  open,
}) => {
  const [ana, jo] = await Promise.all([server.signUp('Ana'), server.signUp('Jo')]);
  const { id: groupId } = await ana.gather('Lake crew', jo);
  await publish(jo, groupId, { title: 'Farewell' });
  await jo.call(meApi.delete, { query: { posts: 'keep' } });
  await publish(ana, groupId, { title: 'Picnic' });
  const page = await open(ana, `groups/${groupId}/blog`);
  const editor = editorOn(page);
  const resumed = page.getByText("You're back in your unpublished changes");
  async function edit(from: string, to: string) {
    await tap(page, 'More');
    await editor.button(/^Edit/).click();
    await expect(editor.title).toHaveValue(from);
    await editor.title.fill(to);
  }
  async function close(answer: string) {
    await editor.button('Close').click();
    await tap(page, answer);
  }
  await editor.button(/Picnic/).click();
  await edit('Picnic', 'Oops');
  await close('Discard changes');
  await edit('Picnic', 'Second thoughts');
  await expect(resumed).toBeHidden();
  await page.goBack();
  await editor.button('Keep editing').click();
  await close('Keep as a draft');
  await edit('Second thoughts', 'Third thoughts');
  await expect(resumed).toBeVisible();
  await editor.button('Discard changes').click();
  await editor.button('Discard draft').click();
  await expect(editor.title).toHaveValue('Picnic');
  await editor.title.fill('Picnics');
  await editor.title.fill('Picnic');
  await editor.button('Close').click();
  await edit('Picnic', 'Kept');
  await close('Keep as a draft');

  await editor.button('Back').click();
  const draft = editor.button(/^Kept.*Unpublished changes/);
  await editor.button('Everyone').click();
  await page.getByRole('dialog').getByText('Former member').click();
  await expect(editor.button(/Picnic/)).toBeHidden();
  await expect(editor.button(/Farewell/)).toBeVisible();
  await expect(draft).toBeVisible();
  await editor.button('Show all photos').click();
  await expect(editor.button(/Farewell/)).toBeHidden();
  await expect(draft).toBeVisible();

  await page.reload();
  await editor.button(/Picnic/).click();
  await tap(page, 'More');
  await editor.button('Delete post').click();
  await editor.button('Delete').click();
  await expect(editor.button(/Farewell/)).toBeVisible();
  await expect(draft).toBeHidden();
});

test('an edit of a post that was deleted elsewhere goes out with its photos, and one that fails to load can be retried', async ({
  server,
  open,
}) => {
  const ana = await server.signUp('Ana');
  const { id: groupId } = await ana.gather('Lake crew');
  const { id: mediaId } = await uploadPhoto(ana, groupId, 'post');
  const post = await publish(ana, groupId, { body: bodyOf(photoNode(mediaId)) });
  const page = await open(ana);
  const editor = editorOn(page);
  let isBroken = true;
  await page.route(/\/media\//, (route) =>
    isBroken ? route.fulfill({ status: 500, json: {} }) : route.continue(),
  );
  await page.goto(`./groups/${groupId}/posts/${post.id}`);
  const retry = editor.button("This photo couldn't be loaded. Retry");
  await expect(retry).toBeVisible();
  await Promise.all([page.waitForRequest(/\/media\//), retry.click()]);
  await editor.button('More').click();
  await editor.button(/^Edit/).click();
  await expect(editor.button('Retry')).toBeVisible();
  isBroken = false;
  await editor.button('Retry').click();
  await expect(editor.photos.locator('img')).toBeVisible();

  await editor.title.fill('Mine');
  await ana.call(postsApi.remove, { params: { id: post.id } });
  await server.catchUp();
  await editor.button('Save').click();
  await editor.button('Publish mine as a new post').click();
  expect(await editor.published(ana)).toMatchObject({ title: 'Mine', photos: [{ mediaId }] });
});

test('a draft follows its custom theme', async ({ server, open }) => {
  const ana = await server.signUp('Ana');
  const { id: groupId } = await ana.gather('Lake crew');
  const colours = { bg: '#101820', text: '#FFFFFF', accent: '#FFCC00' };
  const { id } = await ana.call(themesApi.create, { body: { name: 'Coals', scope: 'blog', colours } });
  const page = await open(ana, `groups/${groupId}/write`);
  const editor = editorOn(page);
  await editor.title.fill('Embers');
  await editor.button('Theme').click();
  await page.getByRole('radio', { name: /Coals/ }).click();
  await expect(page.locator('.post-page')).toHaveCSS('background-color', 'rgb(16, 24, 32)');
  await expect(editor.saved).toBeVisible();
  await page.reload();
  await ana.call(themesApi.update, { params: { id }, body: { colours: { ...colours, bg: '#301010' } } });
  await expect(page.locator('.post-page')).toHaveCSS('background-color', 'rgb(48, 16, 16)');
  await editor.button('Publish').click();
  expect((await editor.published(ana)).look.colours.bg).toBe('#301010');
});

test('an entry with a long title starts a post that fits and shows the draft, and its link ends with it', async ({
  server,
  open,
}) => {
  const ana = await server.signUp('Ana');
  await ana.gather('Lake crew');
  const start = '2025-01-01T08:00:00.000Z';
  const title = 'Up and '.repeat(28).trim();
  const { id } = await ana.call(eventsApi.create, {
    body: { title, start, end: '2025-01-01T12:00:00.000Z', zone: 'Europe/Berlin' },
  });
  const page = await open(ana, `calendar/personal/${id}?occurrenceStart=${start}`);
  const editor = editorOn(page);
  await editor.button('Write blog post').click();
  await page.getByRole('dialog').getByText('Lake crew').click();
  // The sheet holds the focus until it has gone, which a click waits for.
  await editor.text.click();
  await editor.text.pressSequentially('Steep.');
  await editor.button('Close').click();
  await editor.button(/^Up and.*Draft/).click();
  await editor.button('Publish').click();
  expect((await editor.published(ana)).title).toBe(`${title.slice(0, 118)}…`);

  const link = editor.button(/^Up and.* · Wed/);
  await expect(link).toBeVisible();
  await ana.call(eventsApi.remove, { params: { id }, query: {} });
  await expect(link).toBeHidden();
  await expect(page.getByText(/^Up and.* · Wed/)).toBeVisible();
});

test('a post that went out unheard and was deleted since is not published again unasked', async ({
  server,
  open,
}) => {
  const mo = await server.signUp('Mo');
  const { id: groupId } = await mo.gather('Lake crew');
  const page = await open(mo, `groups/${groupId}/write`);
  const editor = editorOn(page);
  const posts = async () => (await mo.call(postsApi.list, { query: { groupId } })).items;
  await editor.title.fill('Too soon');
  await page.route(
    '**/posts',
    async (route) => {
      await mo.call(postsApi.remove, { params: await (await route.fetch()).json() });
      await route.abort();
    },
    { times: 1 },
  );
  await editor.button('Publish').click();
  await expect(page.getByRole('alert')).toContainText("can't be reached");
  await editor.button('Publish').click();
  await expect(page.getByRole('dialog', { name: 'This post has been deleted' })).toBeVisible();
  expect(await posts()).toEqual([]);
});

test('the draft of a group that I was removed from can be copied and discarded on Groups', async ({
  server,
  open,
}) => {
  const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
  const { id } = await ana.gather('Lake crew', mo);
  const page = await open(mo, `groups/${id}/write`, { permissions: ['clipboard-read', 'clipboard-write'] });
  const editor = editorOn(page);
  await editor.title.fill('Ridge');
  await editor.text.fill('Up we went.');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Up we went.');
  await ana.call(membersApi.remove, { params: { id, userId: mo.id } });
  await page.goto('./');
  await editor.button(/^Ridge/).click();
  await editor.button('Copy text').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Ridge\n\nUp we went.');
  await editor.button('Discard the draft Ridge').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('Drafts from former groups')).toBeHidden();
});
