import { flashApi } from '@porchlight/common/contracts/flash';
import { makePhoto, uploadPhoto } from '../support/photos';
import { button, loseNextReply, pickPhotos } from './support/controls';
import { editorOn } from './support/editor';
import { expect, test } from './support/fixtures';

test('From Flash offers my photos and those that a friend allowed, and the post credits the friend', async ({
  server,
  open,
}) => {
  const [ana, jo] = [await server.signUp('Ana'), await server.signUp('Jo')];
  const { id: groupId } = await ana.gather('Lake crew', jo);
  const photo = await makePhoto();
  const [sharing, page] = await Promise.all([
    open(jo, `groups/${groupId}/flash`),
    open(ana, `groups/${groupId}/write`),
  ]);
  const editor = editorOn(page);
  await editor.title.fill('The jetty');
  await editor.button('From Flash').click();
  await expect(page.getByText('Your flash photos show here')).toBeVisible();

  const allow = sharing.getByRole('checkbox', { name: /^Friends may use/ });
  await uploadPhoto(ana, groupId, 'flash', photo);
  await pickPhotos(sharing, 'Upload', photo);
  await allow.check();
  await pickPhotos(sharing, 'Upload', photo, photo);
  await expect
    .poll(async () => (await ana.call(flashApi.list, { query: { groupId } })).items)
    .toHaveLength(4);
  const byJo = page.getByRole('checkbox', { name: 'Photo by Jo' });
  await expect(byJo).toHaveCount(2);

  await button(sharing, 'Select').click();
  await sharing
    .getByRole('checkbox', { name: /May be used in posts/ })
    .first()
    .click();
  await allow.click();
  await expect(byJo).toHaveCount(1);

  await byJo.check();
  await page.getByRole('checkbox', { name: 'Photo by Ana' }).check();
  await loseNextReply(page, '**/keep');
  await Promise.all([page.waitForEvent('requestfailed'), editor.button('Add 2 photos').click()]);
  await expect(editor.button('Add 2 photos')).not.toHaveAttribute('aria-busy', 'true');
  await editor.button('Add 2 photos').click();
  await expect(editor.photos).toHaveCount(2);
  await editor.button('Preview').click();
  await expect(page.getByText(/^Photo by/)).toHaveText(['Photo by Jo']);
  await editor.button('Publish').click();
  expect((await editor.published(ana)).photos).toMatchObject([
    { credit: { author: { nickname: 'Jo' } } },
    { credit: null },
  ]);
  await expect(page.getByText(/^Photo by/)).toHaveText(['Photo by Jo']);
  const { rowCount } = await server.db.$client.query(
    `select from media where uploader_id = $1 and purpose = 'post'`,
    [ana.id],
  );
  expect(rowCount).toBe(2);
});
