import { rm } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { commentsApi } from '@porchlight/common/contracts/comments';
import { flashApi } from '@porchlight/common/contracts/flash';
import { notificationsApi } from '@porchlight/common/contracts/notifications';
import { makePhoto, storedFiles, uploadPhoto } from '../support/photos';
import { bodyOf, photoNode, publish } from '../support/posts';
import type { TestServer } from '../support/server';
import { loseNextReply } from './support/controls';
import { expect, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const viewerOf = (page: Page) => page.getByRole('dialog', { name: 'Photo viewer' });

async function postOfThreePhotos(server: TestServer) {
  const [ana, kai] = [await server.signUp('Ana'), await server.signUp('Kai')];
  const { id: groupId } = await (await server.signUp('Mo')).gather('Lake crew', ana, kai);
  const nodes = [];
  for (const caption of ['Ridge', 'Lake', 'Cabin']) {
    nodes.push(photoNode((await uploadPhoto(ana, groupId, 'post')).id, { caption }));
  }
  const post = await publish(ana, groupId, { body: bodyOf(...nodes) });
  return { ana, kai, post, path: `groups/${groupId}/posts/${post.id}` };
}

test('comments are live for everyone, survive a lost reply, and are deleted by their writer', async ({
  server,
  open,
}) => {
  const { ana, kai, post, path } = await postOfThreePhotos(server);
  const postPhotoId = post.photos[0]!.id;
  for (let count = 1; count <= 21; count += 1) {
    await ana.call(commentsApi.create, { body: { postPhotoId, text: `Note ${count}.` } });
  }
  const page = await open(kai, path);
  const box = page.getByRole('textbox', { name: 'Add a comment' });
  const comment = (text: string) => page.getByRole('listitem').filter({ hasText: text });

  await button(page, 'Ridge, 21 comments').click();
  await expect(comment('Note 21.')).toBeInViewport();
  await ana.call(commentsApi.create, { body: { postPhotoId, text: 'Tom & "Jo" <3' } });
  await expect(comment('Tom & "Jo" <3')).toBeInViewport();
  await button(page, 'Show earlier comments').click();
  await expect(comment('Note 1.')).toBeVisible();

  await box.fill('x'.repeat(501));
  await expect(page.getByRole('alert')).toContainText('500');
  await box.fill('Worth the climb');
  await button(page, 'Next photo').click();
  await expect(box).toHaveValue('');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Previous photo').click();

  // While the thread is held back, the writer cannot know that the first wording arrived.
  let releaseThread = () => {};
  const held = new Promise<void>((resolve) => (releaseThread = resolve));
  await page.route(/photo-comments\?/, (route) => held.then(() => route.continue()));
  for (const text of ['Worth the climb', 'Worth the climb', 'Worth the long climb']) {
    if (text.includes('long')) await box.fill(text);
    await loseNextReply(page, '**/photo-comments');
    await button(page, 'Send').click();
    await expect(page.getByRole('alert')).toContainText("can't be reached");
    await expect(box).toHaveValue(text);
  }
  releaseThread();
  await expect(comment('Worth the')).toHaveText([/Worth the long climb/]);
  await expect(box).toHaveValue('');
  await expect(button(page, /^23 comments/)).toBeVisible();

  await button(page, 'Delete comment').click();
  await button(page, /^Delete$/).click();
  await expect(comment('Worth the')).toBeHidden();
  await button(page, 'Close').click();
  await expect(button(page, 'Ridge, 22 comments')).toBeVisible();
});

test('the viewer opens at a linked photo, and takes swipes, keys, pinches and double taps', async ({
  server,
  open,
}) => {
  const { kai, post, path } = await postOfThreePhotos(server);
  const page = await open(kai, `${path}?photoId=${post.photos[1]!.id}`, { hasTouch: true });
  const screen = await page.context().newCDPSession(page);
  const boxOf = (name: string) => viewerOf(page).getByRole('img', { name }).boundingBox();
  const expectOnStage = (name: string) => expect.poll(() => boxOf(name)).toMatchObject({ x: 0, width: 390 });

  /** Each finger is [from x, from y, to x, to y], and rests for a moment before it gathers speed. */
  async function drag(...fingers: [number, number, number, number][]) {
    // The touches carry their own times, or a busy machine would make the finger seem to stand still.
    const began = Date.now();
    const timeOf = (step: number) => (began + step * 10) / 1000;
    for (let step = 0; step <= 10; step += 1) {
      const touchPoints = fingers.map(([x, y, toX, toY]) => ({
        x: x + (toX - x) * (step / 10) ** 3,
        y: y + (toY - y) * (step / 10) ** 3,
      }));
      await screen.send('Input.dispatchTouchEvent', {
        type: step ? 'touchMove' : 'touchStart',
        touchPoints,
        timestamp: timeOf(step),
      });
      if (!step) await page.waitForTimeout(600);
    }
    await screen.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp: timeOf(11),
    });
  }

  await expectOnStage('Lake');
  await drag([370, 200, 20, 200]);
  await expectOnStage('Cabin');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('ArrowLeft');
  await expectOnStage('Ridge');
  await expect(page.getByText('Photo 1 of 3')).toBeVisible();

  await drag([160, 200, 70, 200], [230, 200, 320, 200]);
  await expect.poll(async () => (await boxOf('Ridge'))?.width).toBeGreaterThan(600);
  await expect(async () => {
    await page.mouse.dblclick(195, 200);
    await expect.poll(() => boxOf('Ridge'), { timeout: 2000 }).toMatchObject({ width: 390 });
  }).toPass();

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download').click()]);
  expect(download.suggestedFilename()).toMatch(/\.jpe?g$/);
  await drag([195, 150, 195, 420]);
  await expect(viewerOf(page)).toBeHidden();
});

test('the longest caption is shown whole on the smallest phone', async ({ server, open }) => {
  const ana = await server.signUp('Ana');
  const { id: groupId } = await ana.gather('Lake crew');
  const caption = 'We waited an hour for the cloud to lift off the lake. '.repeat(6).slice(0, 300);
  const body = bodyOf(photoNode((await uploadPhoto(ana, groupId)).id, { caption }));
  const post = await publish(ana, groupId, { body });
  const page = await open(ana, `groups/${groupId}/posts/${post.id}?photoId=${post.photos[0]!.id}`, {
    viewport: { width: 320, height: 568 },
  });
  const shown = viewerOf(page).getByText(caption);
  await expect(page.getByRole('textbox', { name: 'Add a comment' })).toBeVisible();
  await page.waitForTimeout(500);
  await expect(shown).toBeInViewport({ ratio: 1 });
  expect(await shown.evaluate((text) => text.scrollHeight - text.clientHeight)).toBe(0);
});

test("a friend's uploads leave my selection, photo and comment alone, and a photo that goes says so", async ({
  server,
  open,
}) => {
  const [mo, jo, ana] = [await server.signUp('Mo'), await server.signUp('Jo'), await server.signUp('Ana')];
  const { id: groupId } = await mo.gather('Lake crew', jo, ana);
  const bytes = await makePhoto();
  const share = async (person: typeof mo) => (await uploadPhoto(person, groupId, 'flash', bytes)).id;
  const [offPage, lastOnPage] = [await share(mo), await share(mo)];
  await Promise.all(Array.from({ length: 29 }, () => share(jo)));
  const page = await open(mo, `groups/${groupId}/flash`);
  // No further page comes of scrolling, as on a slow link.
  await page.route(
    (url) => url.searchParams.has('cursor') && !url.searchParams.has('limit'),
    () => undefined,
  );
  const tile = page.getByLabel(/^Photo by Mo/);
  await page
    .getByLabel(/^Photo by Jo/)
    .first()
    .hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(tile).toBeInViewport({ timeout: 500 });
  }).toPass();
  const pushOffPage = () => Promise.all([page.waitForResponse(/by-uploader.*limit=/), share(ana)]);

  await button(page, 'Select').click();
  await tile.and(page.getByRole('checkbox')).click();
  await pushOffPage();
  await expect(page.getByText('1 selected')).toBeVisible();
  await button(page, 'Cancel').click();

  await tile.and(page.getByRole('button')).click();
  const box = page.getByRole('textbox', { name: 'Add a comment' });
  await box.fill('Was this before the rain?');
  await pushOffPage();
  await expect(viewerOf(page)).toContainText('Photo 32 of 32+');
  await expect(box).toHaveValue('Was this before the rain?');

  await mo.call(flashApi.remove, { params: { id: lastOnPage } });
  await expect(page.getByRole('alert')).toContainText('This photo is no longer here');
  await expect(viewerOf(page)).toContainText('Was this before the rain?');
  await button(page, 'Next photo').click();
  await expect(box).toHaveValue('');

  await test.step("a comment's notice opens its photo on any page, and reading it there reads the notice", async () => {
    await page.goto('./');
    await page.unrouteAll();
    await jo.call(commentsApi.create, { body: { flashPhotoId: offPage, text: 'Send me this one' } });
    await server.catchUp();
    const notice = async () =>
      (await mo.call(notificationsApi.list)).items.find(({ exactKind }) => exactKind === 'flashComments')!;
    expect(await notice()).toMatchObject({ read: false });
    await page.goto(`./${(await notice()).path}`);
    await expect(viewerOf(page)).toContainText('Send me this one');
    await expect.poll(notice).toMatchObject({ read: true });
  });
});

test('a photo whose files the server has lost says so, also on Download', async ({ server, open }) => {
  const others = await storedFiles(server);
  const { kai, path } = await postOfThreePhotos(server);
  for (const file of await storedFiles(server)) if (!others.includes(file)) await rm(file);
  const page = await open(kai, path);
  await expect(button(page, /^Ridge/)).toContainText('Missing from the server');
  await expect(button(page, /Retry|Try again/)).toHaveCount(0);

  await button(page, /^Ridge/).click();
  await button(page, 'Download').click();
  await expect(page.getByText("This photo's file is missing from the server.").last()).toBeVisible();
});

test('a long screenshot zooms to the width of the screen', async ({ server, open }) => {
  const mo = await server.signUp('Mo');
  const { id: groupId } = await mo.gather('Lake crew');
  const { id } = await uploadPhoto(mo, groupId, 'post', await makePhoto(400, 5200));
  const post = await publish(mo, groupId, { body: bodyOf(photoNode(id, { caption: 'Tickets' })) });
  const page = await open(mo, `groups/${groupId}/posts/${post.id}`);
  await button(page, /^Tickets/).click();
  const photo = viewerOf(page).getByRole('img', { name: 'Tickets' });
  await expect(async () => {
    await photo.dblclick({ force: true });
    await expect.poll(async () => (await photo.boundingBox())?.width, { timeout: 2000 }).toBeCloseTo(390, -1);
  }).toPass();
});
