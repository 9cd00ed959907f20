import type { Locator } from '@playwright/test';
import { commentsApi } from '@porchlight/common/contracts/comments';
import { photosOf } from '@porchlight/common/contracts/postBody';
import sharp from 'sharp';
import { moveFingers } from '../support/fingers';
import { makePhoto, uploadPhoto } from '../support/photos';
import { bodyOf, paragraph, photoNode, publish } from '../support/posts';
import { editorOn } from './support/editor';
import { expect, test } from './support/fixtures';

/** Once it has stopped moving. */
async function middleOf(part: Locator) {
  await (await part.elementHandle())!.waitForElementState('stable');
  const { x, y, width, height } = (await part.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Which of the test picture's quarters shows at this share of the photo's width and height. */
async function colourAt(photo: Locator, share: number) {
  const { data, info } = await sharp(await photo.screenshot())
    .raw()
    .toBuffer({ resolveWithObject: true });
  const at = (Math.round(info.height * share) * info.width + Math.round(info.width * share)) * info.channels;
  const bits = [...data.subarray(at, at + 3)].map((level) => Number(level > 127)).join('');
  return { '100': 'red', '010': 'green', '001': 'blue', '110': 'yellow' }[bits];
}

async function editPost({ server, open }, photos: object[], options: object) {
  const ana = await server.signUp('Ana');
  const { id: groupId } = await ana.gather('Lake crew');
  const picture = await makePhoto(800, 600);
  const nodes = [];
  for (const attrs of photos)
    nodes.push(photoNode((await uploadPhoto(ana, groupId, 'post', picture)).id, attrs));
  const post = await publish(ana, groupId, {
    title: 'Ridge',
    body: bodyOf(paragraph('Up we went.'), ...nodes),
  });
  const page = await open(ana, `groups/${groupId}/write?postId=${post.id}`, options);
  const editor = editorOn(page);
  const expectWidths = (...widths: number[]) =>
    expect
      .poll(() => editor.photos.evaluateAll((all) => all.map(({ clientWidth }) => clientWidth)))
      .toEqual(widths);
  return { ana, post, page, editor, expectWidths, label: page.locator('.handles .label') };
}

test('fingers resize, round and crop a photo, each as one undo step', async ({ server, open }) => {
  const { ana, post, page, editor, expectWidths, label } = await editPost({ server, open }, [{}, {}, {}], {
    hasTouch: true,
    isMobile: true,
    // The page would otherwise still be scrolling to the photo when a finger aims at its handle.
    reducedMotion: 'reduce',
  });
  const photo = editor.photos.first();
  const drag = async (selector: string, ...by: [number, number]) =>
    moveFingers(page, { ...(await middleOf(page.locator(selector))), by });
  await photo.tap();
  await expect(editor.button('Done')).toBeInViewport();
  await middleOf(editor.button('Done'));

  let lift = await drag('.handle.right', -30, 40);
  await expectWidths(290, 350, 350);
  await expect(label).toHaveText('Medium · corners 12');
  await lift('touchCancel');
  await expectWidths(350, 350, 350);
  lift = await drag('.handle.left', 30, 0);
  await lift();
  await expectWidths(263, 350, 350);

  lift = await drag('.handle.corner', 12, 12);
  await expect(photo).toHaveCSS('border-radius', '24px');
  await expect(label).toHaveText('Medium · corners 24');
  await lift();
  await expect(editor.corners).toHaveValue('24');

  const { x, y } = await middleOf(photo);
  lift = await moveFingers(page, { x: x - 60, y, by: [20, 0] }, { x: x + 60, y, by: [-20, 0] });
  await lift();
  await expect(page.getByRole('radio', { name: 'Small' })).toBeChecked();
  await editor.button('Done').click();
  await editor.button('Undo').click();
  await editor.button('Undo').click();
  await expect(photo).toHaveCSS('border-radius', '12px');
  await expectWidths(263, 350, 350);

  await photo.tap();
  await editor.button('Crop').click();
  const cropping = page.getByRole('dialog', { name: 'Crop' });
  await expect(cropping.getByText('opening the photo shows all of it')).toBeVisible();
  await cropping.getByRole('radio', { name: 'Circle' }).click();
  lift = await moveFingers(page, { x: 175, y: 300, by: [-140, 0] }, { x: 215, y: 300, by: [140, 0] });
  await lift();
  await expect(cropping.getByRole('slider')).not.toHaveValue('0');
  lift = await moveFingers(page, { x: 30, y: 150, by: [340, 340] });
  await lift();
  await cropping.getByRole('button', { name: 'Turn a quarter' }).click();
  await cropping.getByRole('button', { name: 'Done' }).dblclick();
  await expect(page.getByRole('radio', { name: 'Circle' })).toBeChecked();
  await editor.button('Done').click();
  await expect
    .poll(async () => [await colourAt(photo, 0.4), await colourAt(photo, 0.6)])
    .toEqual(['red', 'red']);

  await ana.call(commentsApi.create, { body: { postPhotoId: post.photos[0].id, text: 'Round' } });
  await editor.button(/^(Publish|Save|Update)/).click();
  expect(photosOf((await editor.published(ana)).body)[0]).toMatchObject({
    size: 'medium',
    shape: 'circle',
    turn: 1,
  });
  const [read, plain] = [1, 2].map((number) => page.getByRole('button', { name: `Photo ${number},` }));
  await expect
    .poll(async () => [await colourAt(read, 0.4), await colourAt(read, 0.6)])
    .toEqual(['red', 'red']);
  await expect(read).toHaveText('1');
  await expect(plain.locator('svg')).toHaveCount(0);

  await read.click();
  const whole = page.getByRole('dialog').getByRole('img', { name: 'Photo 1' });
  await expect
    .poll(async () => [await colourAt(whole, 0.3), await colourAt(whole, 0.7)])
    .toEqual(['blue', 'green']);
});

test('a mouse takes a photo out of its row, beside controls that leave the page free', async ({
  server,
  open,
}) => {
  const inRow = { size: 'small', row: 1 };
  const { page, editor, expectWidths } = await editPost(
    { server, open },
    [inRow, { ...inRow, caption: 'Tarn' }, inRow],
    { viewport: { width: 1100, height: 800 } },
  );
  await editor.photos.first().click();
  await page.keyboard.press('A');
  await expect(editor.text.locator('> :nth-child(5)')).toHaveText('A');
  await expectWidths(181, 181, 181);
  await editor.photos.first().click();
  const [text, panel] = await Promise.all(
    [editor.text, page.getByRole('complementary', { name: 'Photo' })].map((part) => part.boundingBox()),
  );
  expect(panel.x).toBeGreaterThan(text.x + text.width);

  async function widen(by: number) {
    const { x, y } = await middleOf(page.locator('.handle.right'));
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x + by, y, { steps: 4 });
    await page.mouse.up();
  }
  await widen(180);
  await expectWidths(372, 180, 180);
  await widen(170);
  await expectWidths(560, 276, 276);
  await page.getByRole('checkbox', { name: 'Edge to edge' }).click();
  await expectWidths(600, 276, 276);
  await page.getByRole('radio', { name: 'Small' }).click();
  await page.getByRole('radio', { name: 'Left' }).click();
  await expect.poll(async () => (await editor.photos.first().boundingBox()).x).toBe(text.x);

  await editor.photos.last().click();
  await page.keyboard.press('Backspace');
  await expectWidths(276, 560);
  await expect(editor.text.getByText('Tarn')).toBeVisible();
  await editor.button('Undo').click();
  await expectWidths(276, 276, 276);
  await editor.photos.nth(1).click();
  await editor.button('Join the row above').click();
  await expectWidths(276, 276, 560);
});
