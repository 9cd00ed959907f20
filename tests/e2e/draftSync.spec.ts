import { openSession } from '@porchlight/backend/services/sessions';
import { draftsApi } from '@porchlight/common/contracts/drafts';
import { postsApi } from '@porchlight/common/contracts/posts';
import { draftRequest } from '../../dev/server/demo/drafts';
import type { Person } from '../support/person';
import { makePhoto } from '../support/photos';
import { paragraph, publish } from '../support/posts';
import { loseNextReply, tap } from './support/controls';
import { editorOn } from './support/editor';
import { expect, test } from './support/fixtures';

const expectStored = (writer: Person, ...titles: string[]) =>
  expect
    .poll(async () => {
      const { items } = await writer.call(draftsApi.list);
      const stored = await Promise.all(items.map(({ id }) => writer.call(draftsApi.get, { params: { id } })));
      return stored.map(({ content }) => JSON.parse(content!)?.title).sort();
    })
    .toEqual(titles);

test('a draft written offline reaches another device with its photo, and only then is signing out free', async ({
  server,
  open,
}) => {
  const ana = await server.signUp('Ana');
  const { id: groupId } = await ana.gather('Lake crew');
  const phone = await open(
    { id: ana.id, token: await openSession(server.context, ana.id) },
    `groups/${groupId}/blog`,
  );
  let editor = editorOn(phone);
  await tap(phone, 'New post');
  await editor.text.waitFor();
  await phone.context().setOffline(true);
  await editor.title.fill('The cabin');
  await editor.addPhotos(await makePhoto());
  await editor.button('Close').click();
  await expect(editor.button(/^The cabin.*1 photo.*Only on this device/)).toBeVisible();

  // The app may try more than once, so all tries are held and let go together.
  let letUploadGo = () => {};
  const held = new Promise<void>((resolve) => (letUploadGo = resolve));
  await phone.route(/\/media\?/, (route) => held.then(() => route.continue()));
  await loseNextReply(phone, '**/drafts/*');
  await phone.context().setOffline(false);
  await expectStored(ana, 'The cabin');
  await phone.getByRole('tab', { name: 'Settings' }).click();
  await tap(phone, 'Sign out');
  await expect(phone.getByText('1 draft on this device will be lost.')).toBeVisible();
  await tap(phone, 'Cancel');
  letUploadGo();
  await expect
    .poll(() => phone.evaluate(() => Object.values(localStorage).join()))
    .toContain('"isWhole":true');
  await tap(phone, 'Sign out');
  await phone.getByRole('dialog').getByRole('button', { name: 'Sign out', exact: true }).click();
  await expect.poll(() => phone.evaluate(() => JSON.stringify(localStorage))).not.toContain(ana.id);

  const laptop = await open(ana, `groups/${groupId}/blog`);
  editor = editorOn(laptop);
  await editor.button(/^The cabin.*1 photo/).click();
  await expect(editor.photos.locator('img')).toBeVisible();
  await editor.button('Publish').click();
  expect((await editor.published(ana)).photos).toHaveLength(1);
  await expectStored(ana);
});

test('open editors follow each other, both versions stay when they differ, and what one ends the other does not bring back', async ({
  server,
  open,
}) => {
  const ana = await server.signUp('Ana');
  const { id: groupId } = await ana.gather('Lake crew');
  const { id } = await ana.call(
    draftsApi.save,
    draftRequest(groupId, 'Picnic', [paragraph('We met.')], new Date().toISOString()),
  );
  const [phone, laptop] = await Promise.all([
    open(ana, `groups/${groupId}/blog`),
    open(ana, `groups/${groupId}/write?draftId=${id}`),
  ]);
  const [onPhone, onLaptop] = [editorOn(phone), editorOn(laptop)];
  await onPhone.button(/^Picnic.*Draft/).click();
  await expect(onLaptop.text).toHaveText('We met.');
  await onLaptop.title.fill('Picnic by the lake');
  await expect(onPhone.title).toHaveValue('Picnic by the lake');

  await phone.context().setOffline(true);
  await onPhone.title.fill('On the train');
  await onLaptop.title.fill('At my desk');
  await expectStored(ana, 'At my desk');
  await phone.context().setOffline(false);
  await expect(phone.getByText('Both versions are in your drafts.')).toBeVisible();
  await onPhone.title.pressSequentially(' home');
  await expectStored(ana, 'At my desk', 'On the train home');
  await expect(onLaptop.title).toHaveValue('At my desk');

  await onPhone.button('Close').click();
  await expect(onPhone.button(/^On the train home.*Second version/)).toBeVisible();
  await laptop.context().setOffline(true);
  await onPhone.button('Discard the draft At my desk').click();
  await onPhone.button('Discard draft').click();
  await expectStored(ana, 'On the train home');
  await laptop.context().setOffline(false);
  await expect(laptop.getByText('published or discarded on another device')).toBeVisible();
  await expect(onLaptop.title).toBeHidden();
  await expectStored(ana, 'On the train home');
});

test('a draft that another device has published meanwhile asks before it replaces that post', async ({
  server,
  open,
}) => {
  const ana = await server.signUp('Ana');
  const { id: groupId } = await ana.gather('Lake crew');
  const request = draftRequest(groupId, 'Picnic', [], new Date().toISOString());
  await ana.call(draftsApi.save, request);
  const editor = editorOn(await open(ana, `groups/${groupId}/write?draftId=${request.params.id}`));
  await expect(editor.title).toHaveValue('Picnic');
  await publish(ana, groupId, { id: JSON.parse(request.body.content).postId, title: 'Picnic, finished' });
  await editor.button('Publish').click();
  await editor.button('Discard mine').click();
  await expectStored(ana);
  expect((await ana.call(postsApi.list, { query: { groupId } })).items).toMatchObject([
    { title: 'Picnic, finished' },
  ]);
});
