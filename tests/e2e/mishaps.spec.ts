import { signInApi } from '@porchlight/common/contracts/signIn';
import { uploadPhoto } from '../support/photos';
import { startPoll } from '../support/polls';
import { bodyOf, photoNode, publish } from '../support/posts';
import { button, tap } from './support/controls';
import { editorOn } from './support/editor';
import { expect, test } from './support/fixtures';

test('a question ends with its session', async ({ server, open }) => {
  const mo = await server.signUp('Mo');
  const { id: groupId } = await mo.gather('Lake crew');
  const poll = await startPoll(mo, groupId, { title: 'Winter walk' });
  const page = await open(mo, `groups/${groupId}/polls/${poll.id}`);
  await tap(page, 'More');
  await tap(page, 'Cancel poll');
  await expect(page.getByText('Call off Winter walk?')).toBeVisible();
  await mo.call(signInApi.signOut, { body: { where: 'everywhere' } });
  await expect(button(page, 'Email me a link')).toBeVisible();
  await expect(page.getByText('Winter walk')).toHaveCount(0);
});

test("a browser that refuses to store photos still shows a post's own in the editor, and saves it", async ({
  server,
  open,
}) => {
  const mo = await server.signUp('Mo');
  const { id: groupId } = await mo.gather('Lake crew');
  const post = await publish(mo, groupId, { body: bodyOf(photoNode((await uploadPhoto(mo, groupId)).id)) });
  const page = await open(mo);
  await page.addInitScript(() => {
    IDBDatabase.prototype.transaction = () => {
      throw new DOMException('Refused', 'InvalidStateError');
    };
  });
  await page.goto(`./groups/${groupId}/write?postId=${post.id}`);
  const editor = editorOn(page);
  await expect(editor.photos.locator('img')).toBeVisible();
  await editor.title.fill('Second thoughts');
  await tap(page, 'Save');
  expect(await editor.published(mo)).toMatchObject({ title: 'Second thoughts' });
});

test('a tab that has outlived its release offers a reload for a language that it cannot fetch', async ({
  server,
  open,
}) => {
  const page = await open(await server.signUp('Mo'), 'settings');
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.route('**/_expo/**', (route) => route.abort());
  await page.getByText('Polski').click();
  const reload = page.getByRole('button', { name: 'Reload' });
  await reload.waitFor();
  await page.unrouteAll();
  await reload.click();
  await expect(page.getByRole('heading', { name: 'Ustawienia' })).toBeVisible();
});
