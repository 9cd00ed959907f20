import type { Page } from '@playwright/test';
import { commentsApi, postCommentsApi } from '@porchlight/common/contracts/comments';
import { notificationsApi } from '@porchlight/common/contracts/notifications';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { postsApi } from '@porchlight/common/contracts/posts';
import { DAY } from '@porchlight/common/durations';
import { uploadPhoto } from '../support/photos';
import { optionIn } from '../support/polls';
import { addPart, bodyOf, paragraph, photoNode, publish } from '../support/posts';
import { makeTheme } from '../support/themes';
import { expect, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const commentBox = (page: Page) => page.getByRole('textbox', { name: 'Add a comment' });

async function write(page: Page, words: string) {
  await page.locator('[contenteditable=true]').click();
  await page.keyboard.type(words);
}

test("a friend adds their part to a meetup's post, and the group talks under it", async ({
  server,
  open,
}) => {
  const [kai, ana] = [await server.signUp('Kai'), await server.signUp('Ana')];
  const { id: groupId } = await kai.gather('Lake crew', ana);
  const option = optionIn(1);
  const meetup = await kai.call(pollsApi.create, {
    body: { groupId, title: 'Cabin weekend', options: [option], confirmed: true },
  });
  for (const person of [kai, ana])
    await person.call(pollsApi.attend, { params: meetup, body: { answer: 'yes' } });
  await publish(kai, groupId, { title: 'First sunrise', date: '2020-01-01' });
  server.clock.advance(2 * DAY);
  const post = await publish(ana, groupId, {
    title: 'Above the clouds',
    themeId: 'scrapbook',
    linkedEntryType: 'meetup',
    linkedEntryId: meetup.id,
    body: bodyOf(paragraph('We left on Friday.'), photoNode((await uploadPhoto(ana, groupId, 'post')).id)),
  });
  const page = await open(
    kai,
    `groups/${groupId}/write?kind=meetup&entryId=${meetup.id}&occurrenceStart=${option.start}`,
  );

  await test.step('the part is offered, written without a title, and shown in the post', async () => {
    await button(page, 'Add your part').click();
    await expect(page.getByText('Your part of “Above the clouds”')).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Title' })).toBeHidden();
    await button(page, 'Publish').click();
    await expect(page.getByText('Write a few words or add a photo first.')).toBeVisible();
    await write(page, 'The ticket was in my shoe.');
    await button(page, 'Publish').click();
    await expect(page.getByRole('heading', { name: "Kai's part" })).toBeInViewport();
    await expect(page.getByText('Who was there')).toBeVisible();

    await button(page, "Options for Kai's part").click();
    await button(page, 'Edit your part').click();
    await write(page, ' Honest.');
    await button(page, 'Save').click();
    await expect(button(page, 'Save')).toBeHidden();
    await expect(page.getByText('Honest.')).toBeVisible();
  });

  await test.step('the thread is live, and a thumbnail opens its photo', async () => {
    await commentBox(page).fill('I have read this three times.');
    await button(page, 'Send').click();
    await ana.call(commentsApi.create, { body: { postPhotoId: post.photos[0].id, text: 'For the fridge.' } });
    await expect(page.getByRole('heading', { name: '2 comments' })).toBeVisible();
    await button(page, 'Open the photo that Ana commented on').click();
    await expect(page.getByRole('listitem')).toContainText('For the fridge.');
    await button(page, 'Close').click();
  });

  await test.step('the owner shares and pins it, and reads on', async () => {
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await button(page, 'Share with members').click();
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe(`${server.url}/app/groups/${groupId}/posts/${post.id}`);
    await button(page, 'More').click();
    await button(page, 'Pin to the top of the blog').click();
    await expect(page.getByText('Pinned to the top of the blog')).toBeVisible();
    await commentBox(page).fill('Half a thought');
    await button(page, 'Back').click();
    await button(page, 'Keep editing').click();
    await commentBox(page).clear();
    await button(page, /Before this.*First sunrise/).click();
    await expect(page.getByRole('heading', { name: 'First sunrise' })).toBeVisible();
    await button(page, 'Back').click();
    await expect(button(page, /Pinned.*Above the clouds/)).toBeVisible();
    await expect(button(page, /Above the clouds.*Ana and Kai/)).toBeVisible();
  });
});

test('a part whose post is closed meanwhile can go out as a post of its own', async ({ server, open }) => {
  const [kai, ana] = [await server.signUp('Kai'), await server.signUp('Ana')];
  const { id: groupId } = await ana.gather('Lake crew', kai);
  const post = await publish(ana, groupId, { title: 'Cabin' });
  const page = await open(kai, `groups/${groupId}/posts/${post.id}`);
  await button(page, 'Add your part').click();
  await write(page, 'Too late.');
  await ana.call(postsApi.setClosed, { params: post, body: { closed: true } });
  await button(page, 'Publish').click();
  await expect(page.getByText('Its writer has closed this post to new parts.')).toBeVisible();
  await button(page, 'Publish it as a separate post').click();
  await expect
    .poll(async () => (await ana.call(postsApi.list, { query: { groupId } })).items)
    .toMatchObject([{ title: 'Cabin', excerpt: 'Too late.', author: { nickname: 'Kai' } }, { id: post.id }]);
});

test('an edit of a part that is detached meanwhile is saved to it, with no question', async ({
  server,
  open,
}) => {
  const [kai, ana] = [await server.signUp('Kai'), await server.signUp('Ana')];
  const { id: groupId } = await ana.gather('Lake crew', kai);
  const post = await publish(ana, groupId, { title: 'Cabin' });
  const part = await addPart(kai, post, paragraph('Cold.'));
  const page = await open(kai, `groups/${groupId}/write?postId=${part.id}`);
  await write(page, ' Very.');
  const theme = await makeTheme(ana);
  await ana.call(postsApi.update, { params: post, body: { version: 1, title: 'Hut', themeId: theme.id } });
  await ana.call(postsApi.detach, { params: post, body: { partId: part.id } });
  await button(page, 'Save').click();
  await expect
    .poll(() => ana.call(postsApi.get, { params: part }))
    .toMatchObject({ title: 'Hut', partOf: null, themeId: theme.id, body: bodyOf(paragraph('Cold. Very.')) });
  await expect(page.getByRole('heading', { name: 'Hut' })).toBeVisible();
});

test('links open a long post at a part, its latest comment or an early one', async ({ server, open }) => {
  const [kai, ana] = [await server.signUp('Kai'), await server.signUp('Ana')];
  const { id: groupId } = await kai.gather('Lake crew', ana);
  const lines = Array.from({ length: 60 }, (_, index) => paragraph(`Line ${index}`));
  const post = await publish(ana, groupId, { body: bodyOf(...lines) });
  const part = await addPart(kai, post, photoNode((await uploadPhoto(kai, groupId, 'post')).id), ...lines);
  const comments = [];
  for (let index = 0; index < 45; index++)
    comments.push(
      await kai.call(postCommentsApi.create, { body: { postId: post.id, text: `Remark ${index}.` } }),
    );
  await server.catchUp();
  const posts = `groups/${groupId}/posts`;

  const page = await open(ana, `${posts}/${post.id}?anchor=thread`);
  await expect(page.getByText('Remark 44.')).toBeInViewport();
  await expect
    .poll(async () => (await ana.call(notificationsApi.list)).items.find(({ kind }) => kind === 'comments'))
    .toMatchObject({ count: 45, read: true });

  await page.goto(`${server.url}/app/${posts}/${post.id}?anchor=${comments[2].id}`);
  await expect(page.getByText('Remark 2.')).toBeInViewport();

  await page.goto(`${server.url}/app/${posts}/${part.id}`);
  await expect(page.getByRole('heading', { name: "Kai's part" })).toBeInViewport();

  await test.step('the viewer makes room for comments only once there are some', async () => {
    await button(page, /^Photo 1,/).click();
    const panelTop = async () => (await page.getByRole('button', { expanded: true }).boundingBox()).y;
    expect(await panelTop()).toBeGreaterThan(page.viewportSize().height - 130);
    await commentBox(page).fill('Lovely');
    await button(page, 'Send').click();
    await expect.poll(panelTop).toBeLessThan(page.viewportSize().height - 300);
    await button(page, 'Close').click();
  });

  await button(page, "Options for Kai's part").click();
  await button(page, 'Make it a separate post').click();
  await expect(page.getByText('Take this part out of your post?')).toBeVisible();
  await button(page, 'Make it a separate post').click();
  await expect(page.getByText('It is now a post of its own')).toBeVisible();
  await expect(page.getByRole('heading', { name: "Kai's part" })).toBeHidden();
});
