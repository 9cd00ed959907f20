import { uploadPhoto } from '../support/photos';
import { bodyOf, paragraph, photoNode, publish } from '../support/posts';
import { editorOn } from './support/editor';
import { expect, test } from './support/fixtures';

test('a theme of my own, a pull quote and centred text look the same to the writer and the reader', async ({
  server,
  open,
}) => {
  const mo = await server.signUp('Mo');
  const { id: groupId } = await mo.gather('Lake crew');
  const { id: mediaId } = await uploadPhoto(mo, groupId);
  const photo = photoNode(mediaId, { size: 'small', cornerRadius: 24, caption: 'The thaw', cover: true });
  const { id } = await publish(mo, groupId, {
    date: '2020-05-01',
    body: bodyOf(photo, paragraph('Nearly there'), paragraph('The end')),
  });
  const page = await open(mo, `groups/${groupId}/write?postId=${id}`);
  const editor = editorOn(page);

  for (const [words, format] of [
    ['Nearly there', 'Pull quote'],
    ['The end', 'Centre text'],
  ]) {
    await editor.text.getByText(words).click({ delay: 50 });
    await editor.format(format).click();
    await expect(editor.format(format)).toBeChecked();
  }
  await editor.button('Theme').click();
  await editor.button('New theme').click();
  await page.getByRole('textbox', { name: 'Theme name' }).fill('Album');
  for (const [part, choice] of [
    ['Photo frame', 'Double'],
    ['Captions', 'Capitals'],
    ['Quotes', 'Rules'],
  ])
    await page.getByRole('radiogroup', { name: part }).getByRole('radio', { name: choice }).click();
  await editor.button('Save').click();

  async function placesOf(picture) {
    const [caption, ...texts] = ['The thaw', 'Nearly there', 'The end'].map((words) =>
      page.getByText(words, { exact: true }).filter({ visible: true }),
    );
    await expect(caption).toHaveCSS('text-transform', 'uppercase');
    await expect(picture).toHaveCSS('border-radius', '24px');
    for (const text of texts) await expect(text).toHaveCSS('text-align', 'center');
    const { x, y, width } = await picture.boundingBox();
    const tops = await Promise.all([caption, ...texts].map(async (text) => (await text.boundingBox()).y - y));
    return [x, width, ...tops];
  }
  const written = await placesOf(editor.photos);
  await editor.button('Save').click();
  const post = await editor.published(mo);
  expect(post.look.decor).toMatchObject({ opening: 'cover', frame: 'double', quote: 'rules' });
  expect(post.body.content.slice(1)).toEqual([
    { type: 'blockquote', attrs: { pull: true }, content: [paragraph('Nearly there')] },
    { ...paragraph('The end'), attrs: { centred: true } },
  ]);
  expect(await placesOf(page.getByRole('img', { name: 'The thaw' }))).toEqual(
    written.map((points) => expect.closeTo(points, 0)),
  );

  await test.step("the year's page leads back to it", async () => {
    await editor.button('Back').click();
    await editor.button('Our 2020').click();
    await expect(page.getByRole('heading', { name: 'Our 2020' })).toBeVisible();
    await page.getByRole('button', { name: post.title, exact: true }).click();
    await expect(page).toHaveURL(new RegExp(`/posts/${id}`));
  });
});
