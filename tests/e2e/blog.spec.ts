import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { media } from '@porchlight/backend/models/media';
import { postsApi } from '@porchlight/common/contracts/posts';
import dayjs from 'dayjs';
import { eq } from 'drizzle-orm';
import { uploadPhoto } from '../support/photos';
import { confirmFirstOption, startPoll } from '../support/polls';
import { bodyOf, paragraph, photoNode, publish } from '../support/posts';
import { expect, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

test('a member finds a post, reads it, gives a heart, and reads it again offline', async ({
  server,
  open,
}) => {
  const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
  const { id: groupId } = await mo.gather('Lake crew', ana);
  const page = await open(mo, `groups/${groupId}/blog`);
  await expect(page.getByText('No posts yet — write the first.')).toBeVisible();

  const poll = await startPoll(mo, groupId, { title: 'New Year hike' });
  await confirmFirstOption(mo, poll);
  const { id: mediaId } = await uploadPhoto(ana, groupId, 'post');
  await publish(mo, groupId, { title: 'The cabin', date: '2001-05-20' });
  await publish(mo, groupId, { title: 'Dumplings', date: dayjs().subtract(1, 'year').format('YYYY-MM-DD') });
  const post = await publish(ana, groupId, {
    title: 'First sunrise',
    themeId: 'midnight',
    linkedEntryType: 'meetup',
    linkedEntryId: poll.id,
    body: bodyOf(
      {
        type: 'paragraph',
        content: [
          { type: 'text', text: '<b>The flask</b> was ' },
          { type: 'text', text: 'still warm', marks: [{ type: 'bold' }, { type: 'strike' }] },
          {
            type: 'text',
            text: ' (map)',
            marks: [{ type: 'link', attrs: { href: `${server.url}/health` } }],
          },
        ],
      },
      {
        type: 'orderedList',
        attrs: { start: 4 },
        content: [{ type: 'listItem', content: [paragraph('Boots')] }],
      },
      photoNode(mediaId, { size: 'small', cornerRadius: 24, caption: 'The ridge' }),
    ),
  });

  await test.step('the list is live, and narrows by author and month', async () => {
    await expect(button(page, /First sunrise/).getByText('New', { exact: true })).toBeVisible();
    await expect(button(page, /A year ago.*Dumplings/)).toBeVisible();
    await button(page, /^Everyone$/).click();
    await page.getByRole('radio', { name: 'Mo' }).click();
    await expect(button(page, /First sunrise/)).toBeHidden();
    await button(page, 'Latest').click();
    await page.getByRole('radio', { name: 'May 2001' }).click();
    await expect(page.getByRole('heading', { name: 'May 2001' })).toBeVisible();
    await expect(button(page, /Dumplings/)).toBeHidden();
    await button(page, 'Show all photos').click();
    await button(page, 'Show everything').click();
    await button(page, /The ridge/).click();
    await button(page, 'Open the post').click();
  });

  await test.step('the post wears its theme and its formatting', async () => {
    await expect(page.getByRole('heading', { name: 'First sunrise' })).toHaveCSS(
      'color',
      'rgb(242, 244, 250)',
    );
    const marked = page.getByText('still warm', { exact: true });
    await expect(marked).toHaveCSS('font-family', 'Roboto_700Bold');
    await expect(marked).toHaveCSS('text-decoration-line', 'line-through');
    await expect(page.getByText('<b>The flask</b> was')).toBeVisible();
    await expect(page.getByText('4.', { exact: true })).toBeVisible();
    // A small photo is 171 wide with its frame.
    expect((await button(page, /The ridge/).boundingBox())?.width).toBeCloseTo(168.6, 0);
    await expect(button(page, /New Year hike/)).toBeVisible();

    const [opened] = await Promise.all([page.context().waitForEvent('page'), page.getByRole('link').click()]);
    await expect(opened).toHaveURL(`${server.url}/health`);
    await opened.close();
  });

  await test.step('hearts show who gave them', async () => {
    await button(page, 'Give a heart').click();
    await expect.poll(async () => (await ana.call(postsApi.get, { params: post })).hearts).toHaveLength(1);
    await ana.call(postsApi.giveHeart, { params: post });
    await expect(button(page, /2 hearts/)).toContainText('Mo, Ana');
    await button(page, /^Back$/).click();
    await button(page, 'Show posts').click();
    await expect(button(page, /First sunrise/).getByLabel('2 hearts')).toBeVisible();
    await expect(page.getByText('New', { exact: true })).toBeHidden();
  });

  await test.step('it opens again without the server', async () => {
    await expect
      .poll(() => page.evaluate(() => Object.values(localStorage).join()))
      .toContain('"heartCount":2');
    await page.routeWebSocket('**/realtime', (socket) => socket.close());
    await page.route(
      (url) => !url.pathname.startsWith('/app/'),
      (route) => route.abort(),
    );
    await page.reload();
    await button(page, /First sunrise/).click();
    await expect(page.getByText('4.', { exact: true })).toBeVisible();
    await button(page, 'Take my heart back').click();
    await expect(page.getByRole('alert')).toContainText("can't be reached");
    await expect(button(page, /2 hearts/)).toBeVisible();
  });
});

test('a long post mounts only what is near the screen, and the owner can remove it', async ({
  server,
  open,
}) => {
  const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
  const { id: groupId } = await mo.gather('Lake crew', ana);
  // One upload's files serve all hundred, which spares the suite as many conversions.
  const { id } = await uploadPhoto(ana, groupId, 'post');
  const [stored] = await server.db.select().from(media).where(eq(media.id, id));
  const copies = Array.from({ length: 100 }, () => ({ ...stored!, id: randomUUID() }));
  await server.db.insert(media).values(copies);
  const photos = copies.map((copy) => photoNode(copy.id));
  const post = await publish(ana, groupId, { body: bodyOf(...photos) });
  const page = await open(mo, `groups/${groupId}/posts/${post.id}`);
  const mounted = button(page, /^Photo \d+,/);

  await button(page, 'Photo 1,').hover();
  expect(await mounted.count()).toBeLessThan(6);
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(button(page, 'Photo 100,')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await mounted.count()).toBeLessThan(15);

  await button(page, 'More').click();
  await expect(button(page, 'Delete post')).toBeVisible();
  await expect(button(page, 'Edit post')).toBeHidden();
  await button(page, 'Delete post').click();
  await button(page, /^Delete$/).click();
  await expect(page.getByText('Post deleted')).toBeVisible();
  expect((await ana.attempt(postsApi.get, { params: { id: post.id } })).status).toBe(404);
});

test('a post that is only a title can be given a heart', async ({ server, open }) => {
  const mo = await server.signUp('Mo');
  const { id: groupId } = await mo.gather('Lake crew');
  const post = await publish(mo, groupId, { body: bodyOf() });
  const page = await open(mo, `groups/${groupId}/posts/${post.id}`);
  await button(page, 'Give a heart').click();
  await expect(button(page, /1 heart/)).toBeVisible();
});
