import { makePhoto } from '../support/photos';
import { tap } from './support/controls';
import { expect, test } from './support/fixtures';
import { storeUnsentDraft } from './support/storage';

test('a friend joins by code and is removed, and the owner hands the group over', async ({
  server,
  open,
}) => {
  const [mo, ana, kai] = [await server.signUp('Mo'), await server.signUp('Ana'), await server.signUp('Kai')];
  const { id, inviteCode } = await mo.gather('Lake crew', kai);
  const owner = await open(mo, `groups/${id}/members`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await tap(owner, 'Copy link');
  await expect(owner.getByText('Invite link copied.')).toBeVisible();
  const link = await owner.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe(`${server.url}/app/join#code=${inviteCode}`);

  const friend = await open(ana);
  async function lookUp() {
    await tap(friend, 'Join with a code');
    await friend.getByLabel('Invite code').fill(link);
    await tap(friend, 'Find group');
  }
  await lookUp();
  await expect(friend.locator(':focus')).toContainText('Lake crew');
  await tap(friend, 'Join group');
  await friend.getByRole('tab', { name: 'Members' }).click();

  await tap(owner, 'Name and colour');
  await owner.getByLabel('Group name').fill('Pier people');
  await tap(owner, 'Save');
  await expect(friend.getByRole('heading', { name: 'Pier people' })).toBeVisible();
  const stored = () => friend.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain(id);

  await tap(owner, 'Options for Ana');
  await tap(owner, 'Remove from group');
  await expect(owner.getByRole('heading', { name: 'Remove Ana?' })).toBeVisible();
  await tap(owner, 'Remove from group');
  await expect(friend.getByText("You're no longer in Pier people.")).toBeVisible();
  await expect.poll(stored).not.toContain(id);
  await test.step('what an app killed in mid-purge left behind goes at the next start', async () => {
    const cacheKey = `user/${ana.id}/cache`;
    const cache = JSON.parse((await friend.evaluate((key) => localStorage.getItem(key), cacheKey))!);
    const queryKey = ['posts', id, 'left behind'];
    cache.clientState.queries.push({
      ...cache.clientState.queries[0],
      queryKey,
      queryHash: JSON.stringify(queryKey),
    });
    await friend.addInitScript(
      ([key, text]) => localStorage.setItem(key!, text!),
      [cacheKey, JSON.stringify(cache)],
    );
    await friend.reload();
    await expect.poll(stored).not.toContain(id);
  });
  await lookUp();
  await expect(friend.getByRole('alert')).toContainText('No group has this code');

  await storeUnsentDraft(owner, mo.id, id);
  await owner.reload();
  await tap(owner, 'Leave group');
  await tap(owner, 'Kai');
  await expect(owner.getByText('Kai becomes the owner.')).toContainText('1 unpublished draft');
  await tap(owner, 'Leave group');
  await expect(owner.getByRole('button', { name: 'Create group' })).toBeVisible();
});

test('a deleted group leaves its members, comes back, and is erased', async ({ server, open }) => {
  const [mo, ana] = [await server.signUp('Mo'), await server.signUp('Ana')];
  const { id } = await mo.gather('Lake crew', ana);
  const [owner, friend] = [await open(mo, `groups/${id}`), await open(ana, `groups/${id}`)];
  async function deleteGroup() {
    await owner.getByRole('tab', { name: 'Members' }).click();
    await tap(owner, 'Delete group');
    await expect(owner.getByRole('dialog')).toContainText('bring it back for 30 days');
    await owner.getByRole('dialog').getByRole('button', { name: 'Delete group' }).click();
    await expect(friend.getByText('Lake crew was deleted.')).toBeVisible();
    await owner.getByRole('button', { name: /Kept until/ }).click();
  }
  await expect(friend.getByRole('heading', { name: 'Lake crew' })).toBeVisible();

  await deleteGroup();
  await tap(friend, 'Inbox, with unread news');
  await friend.getByText('The owner deleted Lake crew').click();
  await expect(friend.getByRole('button', { name: 'Create group' })).toBeVisible();
  await owner.getByRole('button', { name: /^Bring back/ }).click();
  await expect(friend.getByRole('button', { name: /^Lake crew/ })).toBeVisible();
  await expect(owner.getByText('Recently deleted')).toBeHidden();

  await owner.getByRole('button', { name: /^Lake crew/ }).click();
  await deleteGroup();
  await tap(owner, 'Erase now');
  await tap(owner, 'Erase for good');
  await expect(owner.getByText('Lake crew was erased.')).toBeVisible();
  await expect(owner.getByText('Recently deleted')).toBeHidden();
});

test('a second profile leads through the paywall, and the header switches to it', async ({
  server,
  open,
}) => {
  const mo = await server.signUp('Mo');
  const page = await open(mo, `groups/${(await mo.gather('Lake crew')).id}/members`);
  await tap(page, 'Your profile: Mo');
  await page.getByRole('button', { name: 'Add a profile' }).click();
  await page.getByRole('button', { name: /free/i }).click();
  await page.getByLabel('Nickname').fill('The Captain');
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose a picture');
  await (await chooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: await makePhoto() });
  await expect(page.getByRole('button', { name: 'Remove picture' })).toBeVisible();
  await tap(page, 'Save');

  await page.getByRole('radio', { name: 'The Captain' }).click();
  await expect(page.getByText('Just you · you are The Captain')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Your profile: The Captain' }).locator('img')).toBeVisible();
});
