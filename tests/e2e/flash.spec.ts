import type { Page } from '@playwright/test';
import { monthlyQuotas } from '@porchlight/backend/models/flash';
import { flashApi } from '@porchlight/common/contracts/flash';
import { groupsApi } from '@porchlight/common/contracts/groups';
import { HOUR } from '@porchlight/common/durations';
import sharp from 'sharp';
import { makePhoto, quarters, uploadPhoto } from '../support/photos';
import { bodyOf, photoNode, publish } from '../support/posts';
import { button, pickPhotos, textsInOrder } from './support/controls';
import { expect, test } from './support/fixtures';

const tiles = (page: Page) => page.getByLabel(/^Photo by/);

const pick = (page: Page, ...files: Buffer[]) => pickPhotos(page, 'Upload', ...files);

const cachedPhotos = (page: Page) =>
  page.evaluate(async () => (await (await caches.open('porchlight-seen-photos')).keys()).length);

const keptCopies = (page: Page) =>
  page.evaluate(async () => {
    const done = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const [{ name } = {}] = await indexedDB.databases();
    if (!name) return 0;
    return done((await done(indexedDB.open(name))).transaction('copies').objectStore('copies').count());
  });

test('a picked batch reaches a friend live, past a bad file, a failure and a cancel', async ({
  server,
  open,
}) => {
  const [mo, jo] = [await server.signUp('Mo'), await server.signUp('Jo')];
  const { id: groupId } = await mo.gather('Lake crew', jo);
  const [page, friend] = [
    await open(jo, `groups/${groupId}/flash`),
    await open(mo, `groups/${groupId}/flash`),
  ];
  await expect(friend.getByText(/They stay here for 24 hours/)).toBeVisible();

  const onItsSide = await quarters(3000, 2000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const transparent = await quarters(3000, 100).ensureAlpha(0.5).png().toBuffer();
  await pick(
    page,
    onItsSide,
    Buffer.from('no photo'),
    transparent,
    onItsSide.subarray(0, onItsSide.length / 2),
  );
  await expect(friend.getByText('Jo · 2 photos')).toBeVisible({ timeout: 30_000 });
  await expect(page.getByText(/isn't a photo/)).toBeVisible();
  await expect(page.getByText(/cut short/)).toBeVisible();
  const { items } = await mo.call(flashApi.list, { query: { groupId } });
  const stored = await Promise.all(
    items.map(async ({ mediaId }) =>
      sharp(await (await mo.fetch(`/media/${mediaId}`)).arrayBuffer()).metadata(),
    ),
  );
  expect(stored.map(({ format, width, height }) => `${format} ${width}x${height}`).sort()).toEqual([
    'jpeg 1810x2715',
    'png 3000x100',
  ]);

  await page.route('**/media?*', (route) => route.fulfill({ status: 500, json: {} }), { times: 1 });
  await pick(page, await makePhoto());
  await button(page, 'Retry').click();
  await expect(page.getByText('3 of 100 photos this month')).toBeVisible();

  await page.route('**/media?*', () => undefined);
  await pick(page, await makePhoto());
  await expect(page.getByText('Uploading 1 photo')).toBeVisible();
  await button(page, 'Cancel this photo').click();
  await expect(page.getByText("2 photos weren't shared")).toBeVisible();
  await expect(tiles(friend)).toHaveCount(3);
  await expect
    .poll(async () => (await mo.call(groupsApi.list, { query: {} })).items[0]!.unread.flash)
    .toBe(0);
});

test('unsent photos go on after a reload, wait for a tap after a day, and leave nothing behind', async ({
  server,
  open,
}) => {
  const mo = await server.signUp('Mo');
  const { id: groupId } = await mo.gather('Lake crew');
  const page = await open(mo, `groups/${groupId}/flash`);
  let toHold = 0;
  await page.route('**/media?*', (route) => (toHold ? void toHold-- : route.continue()));
  async function pickOnDeadLine(count: number) {
    toHold = count;
    await pick(page, ...Array<Buffer>(count).fill(await makePhoto()));
    await expect.poll(async () => [toHold, await keptCopies(page)]).toEqual([0, count]);
  }

  await pickOnDeadLine(3);
  await button(page, 'Cancel this photo').first().click();
  await expect.poll(() => keptCopies(page)).toBe(2);
  await page.reload();
  await expect(page.getByText('Mo · 2 photos')).toBeVisible();
  await expect.poll(() => keptCopies(page)).toBe(0);

  await pickOnDeadLine(1);
  server.clock.advance(25 * HOUR);
  await page.clock.setSystemTime(server.clock.now());
  await page.reload();
  await expect(page.getByText(/picked more than a day ago/)).toBeVisible();
  await button(page, 'Retry').click();
  await expect(page.getByText('Mo · 1 photo')).toBeVisible();
  await expect.poll(() => keptCopies(page)).toBe(0);
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain('unsentFlash');
});

test('check 7: photos leave the grid and the viewer after 24 hours, offline too, and were never stored', async ({
  server,
  open,
}) => {
  const mo = await server.signUp('Mo');
  const { id: groupId } = await mo.gather('Lake crew');
  const first = await uploadPhoto(mo, groupId, 'flash');
  server.clock.advance(18.5 * HOUR);
  await uploadPhoto(mo, groupId, 'flash');
  const page = await open(mo, `groups/${groupId}/flash`);
  await expect.poll(textsInOrder(tiles(page))).toEqual(['23 h left', '5 h left']);

  await page.context().setOffline(true);
  await expect(page.getByText('Uploading needs a connection')).toBeVisible();
  await expect(button(page, 'Upload')).toBeDisabled();
  await page.clock.setSystemTime(Date.now() + 6 * HOUR);
  await expect(tiles(page)).toHaveText(['17 h left']);
  await tiles(page).click();
  await expect(page.getByRole('dialog')).toContainText('17 h left');
  expect(await page.evaluate(() => Object.values(localStorage).join())).not.toContain(first.placeholder);
  expect(await cachedPhotos(page)).toBe(0);

  await page.clock.setSystemTime(Date.now() + 24.1 * HOUR);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText(/They stay here for 24 hours/)).toBeVisible();
});

test('check 8: one more than 100 is blocked with the upgrade prompt, and goes up once the trial starts', async ({
  server,
  open,
}) => {
  const mo = await server.signUp('Mo');
  const { id: groupId } = await mo.gather('Lake crew');
  await server.db
    .insert(monthlyQuotas)
    .values({ userId: mo.id, month: server.clock.now().toISOString().slice(0, 7), count: 100 });
  const page = await open(mo, `groups/${groupId}/flash`);
  const uploads: string[] = [];
  page.on('request', (request) => request.url().includes('/media?') && uploads.push(request.url()));
  await expect(page.getByText('100 of 100 photos this month')).toBeVisible();

  await pick(page, await makePhoto());
  await expect(page.getByText("That's past this month's limit")).toBeVisible();
  expect(uploads).toEqual([]);
  await button(page, 'Upgrade to Premium').click();
  await page.getByRole('button', { name: /trial/i }).click();
  await expect(page.getByText('101 of 1,000 photos this month')).toBeVisible();
});

test('selected photos are downloaded, removed early, and kept in a post', async ({ server, open }) => {
  const [mo, jo] = [await server.signUp('Mo'), await server.signUp('Jo')];
  const { id: groupId } = await mo.gather('Lake crew', jo);
  for (const person of [mo, mo, mo, jo, jo]) await uploadPhoto(person, groupId, 'flash');
  const page = await open(jo, `groups/${groupId}/flash`);
  const downloads: string[] = [];
  page.on('download', (download) => downloads.push(download.suggestedFilename()));

  await button(page, 'Select').click();
  await tiles(page).and(page.getByRole('checkbox')).nth(2).click();
  await expect(page.getByText('1 selected')).toBeVisible();
  await expect(button(page, 'Keep in a post').or(button(page, 'Remove'))).toHaveCount(0);
  await button(page, 'Save').click();
  await expect.poll(() => downloads).toEqual([expect.stringMatching(/^Porchlight-\w+\.jpg$/)]);

  // Tiles are made anew a moment after a selection begins or ends. This one is tapped within that moment.
  const plainTile = tiles(page).and(page.getByRole('button')).first();
  await button(page, 'Select').evaluate(
    async (select: HTMLElement, tile) => {
      await select.click();
      (tile as HTMLElement).click();
    },
    await plainTile.elementHandle(),
  );
  await expect(page.getByText('1 selected')).toBeVisible();
  await button(page, 'Remove').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByText('Jo · 1 photo')).toBeVisible();
  await expect(button(page, 'Select')).toBeVisible();

  await plainTile.click();
  await button(page, 'Keep in a post').click();
  await expect(page.locator('.ProseMirror img[src^="blob:"]')).toHaveCount(1);
});

test('a photo that was seen in a post shows again with no fetch', async ({ server, open }) => {
  const mo = await server.signUp('Mo');
  const { id: groupId } = await mo.gather('Lake crew');
  const { id } = await uploadPhoto(mo, groupId);
  await publish(mo, groupId, { body: bodyOf(photoNode(id)) });
  const page = await open(mo, `groups/${groupId}/blog`);
  await expect.poll(() => cachedPhotos(page)).toBe(1);
  await page.route('**/media/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('main').locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 160);
});

test('photos keep the order in which they were picked, whichever arrives first', async ({ server, open }) => {
  const mo = await server.signUp('Mo');
  const { id: groupId } = await mo.gather('Lake crew');
  const page = await open(mo, `groups/${groupId}/flash`);
  const widths = async () =>
    (await mo.call(flashApi.grid, { query: { groupId } })).items.map(({ width }) => width);
  await page.route('**/media?*', (route) => route.fulfill({ status: 500, json: {} }), { times: 1 });
  await pick(
    page,
    ...(await Promise.all([100, 120, 140, 160].map((width) => quarters(width, 80).jpeg().toBuffer()))),
  );
  await expect.poll(widths).toHaveLength(3);
  await button(page, 'Retry').click();
  await expect.poll(widths).toEqual([100, 120, 140, 160]);
});
