import { chatApi } from '@porchlight/common/contracts/chat';
import { meApi } from '@porchlight/common/contracts/me';
import { notificationsApi } from '@porchlight/common/contracts/notifications';
import { postsApi } from '@porchlight/common/contracts/posts';
import { DAY, MINUTE } from '@porchlight/common/durations';
import { uploadPhoto } from '../support/photos';
import { startPoll } from '../support/polls';
import { bodyOf, photoNode, publish } from '../support/posts';
import { expect, test } from './support/fixtures';

test('the bell lights up, the inbox opens the poll, and a kind can be switched off', async ({
  server,
  open,
}) => {
  const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
  const group = await ana.gather('Lake crew', mo);
  const page = await open(mo);
  await expect(page.getByRole('button', { name: 'Inbox', exact: true })).toBeVisible();

  const poll = await startPoll(ana, group.id);
  await server.catchUp();
  await page.getByRole('button', { name: 'Inbox, with unread news' }).click();
  await page.getByRole('button', { name: /Ana asks when to meet for “Board game night”/ }).click();
  await expect(page).toHaveURL(new RegExp(poll.id));
  await expect.poll(() => mo.call(notificationsApi.unread)).toEqual({ hasUnread: false });

  await page.goBack();
  await page.getByRole('button', { name: 'Notification settings' }).click();
  await page.getByRole('switch', { name: 'New polls' }).click();
  await page.getByRole('switch', { name: 'Mute Lake crew' }).click();
  await expect
    .poll(() => mo.call(notificationsApi.settings))
    .toMatchObject({ kindsOff: ['newPoll'], mutedGroupIds: [group.id] });
  await expect(page.getByRole('switch', { name: 'New polls' })).not.toBeChecked();
});

test("check 10: three comments make one notification, in the author's language", async ({ server, open }) => {
  const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
  const { id } = await ana.gather('Lake crew', mo);
  await ana.call(meApi.update, { body: { language: 'es' } });
  const body = bodyOf(photoNode((await uploadPhoto(ana, id, 'post')).id, { caption: 'At the top' }));
  const post = await publish(ana, id, { title: 'Sunrise', body });
  const [mos, anas] = [await open(mo, `groups/${id}/posts/${post.id}`), await open(ana, 'inbox')];

  await mos.getByRole('button', { name: /^At the top/ }).click();
  for (const [before, words] of ['What a sky', 'So early', 'Again soon?'].entries()) {
    await mos.getByRole('textbox', { name: 'Add a comment' }).fill(words);
    await mos.getByRole('button', { name: 'Send' }).click();
    await expect
      .poll(() => ana.call(postsApi.get, { params: { id: post.id } }))
      .toMatchObject({ photos: [{ commentCount: before + 1 }] });
    server.clock.advance(MINUTE);
    await server.catchUp();
  }
  await expect(anas.getByRole('button', { name: /Sunrise/ })).toHaveText([
    /Mo dejó 3 comentarios en Sunrise/,
  ]);
});

test("the bell's dot goes when the flash photos behind it expire", async ({ server, open }) => {
  const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
  await uploadPhoto(ana, (await ana.gather('Lake crew', mo)).id, 'flash');
  await server.catchUp();
  const page = await open(mo);
  await expect(page.getByRole('button', { name: 'Inbox, with unread news' })).toBeVisible();
  server.clock.advance(DAY);
  await server.catchUp();
  await expect(page.getByRole('button', { name: 'Inbox', exact: true })).toBeVisible();
});

test('search offers premium, and after the trial a hit opens the very message', async ({ server, open }) => {
  const mo = await server.signUp('Mo');
  const poll = await startPoll(mo, (await mo.gather('Lake crew')).id);
  for (const text of [
    'The key is under the flowerpot',
    ...Array.from({ length: 70 }, (_, index) => `Later ${index}`),
  ]) {
    await mo.call(chatApi.send, { params: poll, body: { text } });
  }
  const page = await open(mo, 'search');
  await page.getByRole('button', { name: 'See Premium' }).click();
  await page.getByRole('button', { name: /free trial/i }).click();
  const box = page.getByRole('textbox', { name: 'Search your groups' });
  await test.step('a new search starts at the top', async () => {
    const newest = page.getByRole('button', { name: /r 69/ });
    await box.fill('Later');
    await newest.hover();
    await page.mouse.wheel(0, 700);
    await expect(newest).not.toBeInViewport();
    await box.fill('Late');
    await expect(newest).toBeInViewport();
  });
  await box.fill('🇵🇱'.repeat(101));
  await expect(box).toHaveValue('🇵🇱'.repeat(100));
  await box.fill('FLOWER');
  await page.getByRole('button', { name: /under the flower/ }).click();
  await expect(page.getByText('Later 0', { exact: true })).toBeInViewport();

  await page.goBack();
  await page.getByRole('checkbox', { name: 'Posts' }).click();
  await expect(page.getByText('Nothing matches “FLOWER”')).toBeVisible();

  await test.step('a short chat that opens at a message is at its end already', async () => {
    const short = await startPoll(mo, poll.groupId);
    const { id } = await mo.call(chatApi.send, { params: short, body: { text: 'Bring a flask' } });
    await page.goto(`./groups/${poll.groupId}/polls/${short.id}?messageId=${id}`);
    await expect(page.getByText('Bring a flask')).toBeVisible();
    await expect(page.getByRole('button', { name: /newest/i })).toBeHidden();
  });
});
