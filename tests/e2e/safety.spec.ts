import { reports } from '@porchlight/backend/models/safety';
import { chatApi } from '@porchlight/common/contracts/chat';
import { postCommentsApi } from '@porchlight/common/contracts/comments';
import { eq } from 'drizzle-orm';
import { signInMailTo } from '../support/mail';
import { makePhoto, uploadPhoto } from '../support/photos';
import { startPoll } from '../support/polls';
import { publish } from '../support/posts';
import { button, loseNextReply, tap } from './support/controls';
import { expect, test } from './support/fixtures';

test('each kind is reported from its menu, and a block hides its author until Settings lifts it', async ({
  server,
  open,
}) => {
  const [mo, bo] = [await server.signUp('Mo'), await server.signUp('Bo')];
  const group = await mo.gather('Lake crew', bo);
  const poll = await startPoll(bo, group.id);
  await bo.call(chatApi.send, { params: poll, body: { text: 'Nettle soup' } });
  const post = await publish(bo, group.id, { title: 'Nettle tea' });
  await bo.call(postCommentsApi.create, { body: { postId: post.id, text: 'Nettle jam' } });
  await uploadPhoto(bo, group.id, 'flash', await makePhoto(160, 120));
  const page = await open(mo, `groups/${group.id}/polls/${poll.id}`);
  const section = (name: string) => page.getByRole('tab', { name }).click();
  async function report(item: string) {
    await tap(page, item);
    await tap(page, 'Send report');
    await expect(button(page, 'Send report')).toBeHidden();
  }

  await page.getByText('Nettle soup').click();
  await tap(page, 'Report message');
  await page.getByRole('textbox', { name: 'What is wrong?' }).fill('It stings');
  await loseNextReply(page, '**/reports');
  await tap(page, 'Send report');
  await expect(page.getByRole('alert')).toContainText("can't be reached");
  await tap(page, 'Send report');
  await expect(page.getByText('Your report was sent')).toBeVisible();
  await expect(button(page, 'Send report')).toBeHidden();
  await tap(page, 'More');
  await tap(page, 'Delete for everyone');
  await tap(page, 'Delete');

  await section('Members');
  await tap(page, 'Options for Bo');
  await report('Report profile');
  await section('Flash');
  await tap(page, /^Photo by Bo/);
  await tap(page, 'Photo options');
  await report('Report photo');
  await tap(page, 'Close');
  await section('Blog');
  await tap(page, /Nettle tea/);
  await tap(page, "Options for Bo's comment");
  await report('Report comment');
  await tap(page, 'More');
  await tap(page, 'Report post');
  await page.getByRole('switch', { name: 'Also block Bo' }).click();
  await tap(page, 'Send report');
  await expect(page.getByText('No posts yet')).toBeVisible();
  const stored = await server.db
    .select()
    .from(reports)
    .where(eq(reports.reporterId, mo.id))
    .orderBy(reports.number);
  expect(stored.map(({ kind, reason }) => `${kind} ${reason}`.trim())).toEqual([
    'message It stings',
    'profile',
    'flashPhoto',
    'comment',
    'post',
  ]);

  await section('Settings');
  await tap(page, 'Blocked people');
  await tap(page, 'Unblock Bo');
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  await page.goto(`groups/${group.id}/blog`);
  await expect(button(page, /Nettle tea/)).toBeVisible();
});

test('from sign-in, the privacy page leads on to deleting an account in the browser', async ({
  server,
  open,
}) => {
  const { email } = await server.signUp('Kai');
  const signIn = await open(null);
  const [page] = await Promise.all([
    signIn.context().waitForEvent('page'),
    signIn.getByRole('link', { name: 'Privacy' }).press('Enter'),
  ]);
  await expect(page.getByRole('heading', { name: 'What is stored' })).toBeVisible();
  await page.getByRole('link', { name: 'Delete your account' }).click();
  await page.getByRole('link', { name: 'Sign in and delete my account' }).click();
  await page.getByRole('textbox').fill(email);
  await page.keyboard.press('Enter');
  await expect.poll(() => server.inbox.mails.some(({ to }) => to === email)).toBe(true);
  await page.getByRole('textbox', { name: /code/i }).fill(signInMailTo(server.inbox, email).code);
  await tap(page, 'Delete my account');
  await tap(page, 'Delete for good');
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
});
