import { groupsApi } from '@porchlight/common/contracts/groups';
import { pollsApi } from '@porchlight/common/contracts/polls';
import { signInApi } from '@porchlight/common/contracts/signIn';
import { uploadPhoto } from '../support/photos';
import { bodyOf, photoNode, publish } from '../support/posts';
import { button, loseNextReply, tap } from './support/controls';
import { editorOn } from './support/editor';
import { expect, test } from './support/fixtures';

test('what is typed after a lost reply is saved too, and a question ends with its session', async ({
  server,
  open,
}) => {
  server.clock.set('2027-01-07T12:00:00Z');
  const mo = await server.signUp('Mo');
  const page = await open(mo);
  let losesReply = true;
  await page.route('**/groups', async (route) => {
    if (route.request().method() !== 'POST' || !losesReply) return route.continue();
    losesReply = false;
    await route.fetch();
    await route.abort();
  });
  const failure = page.getByText("Porchlight can't be reached");

  await tap(page, 'New group');
  await page.getByLabel('Group name').fill('Lake');
  await tap(page, 'Create group');
  await expect(failure).toBeVisible();
  await page.getByLabel('Group name').fill('Lake crew');
  await tap(page, 'Create group');
  await page.getByRole('tab', { name: 'Meetups' }).click();
  const { items: groups } = await mo.call(groupsApi.list, { query: {} });
  expect(groups).toMatchObject([{ name: 'Lake crew' }]);

  await tap(page, 'New poll');
  async function offer(title: string, day: string) {
    await page.getByRole('textbox', { name: 'Title' }).fill(title);
    await page.getByRole('checkbox', { name: day }).click();
    await tap(page, 'Start poll');
  }
  await loseNextReply(page, '**/polls');
  await offer('Walk', '15 January');
  await expect(failure).toBeVisible();
  await offer('Winter walk', '16 January');
  await expect(page).toHaveURL(/polls\//);
  expect((await mo.call(pollsApi.list, { query: { groupId: groups[0]!.id } })).items).toMatchObject([
    { title: 'Winter walk', options: [{}, {}] },
  ]);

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
