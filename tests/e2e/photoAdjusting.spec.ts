import type { Locator, Page } from '@playwright/test';
import { photosOf } from '@porchlight/common/contracts/postBody';
import { postsApi } from '@porchlight/common/contracts/posts';
import { DAY } from '@porchlight/common/durations';
import { makePhoto, uploadPhoto } from '../support/photos';
import { bodyOf, paragraph, photoNode } from '../support/posts';
import { editorOn } from './support/editor';
import { expect, test } from './support/fixtures';

/** Where a photo is drawn, and the corners that clip its picture. */
const measure = (photo: Locator) =>
  photo.evaluate((frame) => {
    const { left, width, height } = frame.getBoundingClientRect();
    const clips = [frame, ...frame.querySelectorAll(':has(img)')];
    return {
      left,
      width,
      height,
      radius: Math.max(...clips.map((clip) => parseFloat(getComputedStyle(clip).borderRadius))),
    };
  });

const named = (page: Page, caption: string) =>
  page.getByRole('button', { name: new RegExp(`^${caption}\\b`) });

async function scrollTo(page: Page, photo: Locator) {
  await page.mouse.move(10, 300);
  await expect(async () => {
    if (!(await photo.count())) await page.mouse.wheel(0, 300);
    await photo.scrollIntoViewIfNeeded({ timeout: 300 });
  }).toPass({ intervals: [0] });
}

test('check 12: a photo set to small with radius 24 is small and rounded in the post', async ({
  server,
  open,
}) => {
  const ana = await server.signUp('Ana');
  const group = await ana.gather('Lake crew');
  const page = await open(ana, `groups/${group.id}/write`);
  const editor = editorOn(page);
  const expectPhotos = (...looks: string[]) =>
    expect
      .poll(() =>
        editor.photos.evaluateAll((variants) =>
          variants.map(
            (print) => `${print.closest('.mount')!.clientWidth} ${getComputedStyle(print).borderRadius}`,
          ),
        ),
      )
      .toEqual(looks);

  await editor.title.fill('Prints');
  const picture = await makePhoto(800, 600);
  await editor.addPhotos(picture, picture, picture);
  await expectPhotos('232 12px', '110 12px', '110 12px');

  await editor.photos.last().click();
  await editor.button('One by one').click();
  await expectPhotos('350 12px', '350 12px', '350 12px');
  await page.getByRole('radio', { name: 'Small' }).click();
  await expect(async () => {
    const [photo, sheet] = await Promise.all([
      editor.photos.last().boundingBox(),
      page.getByRole('heading', { name: 'Photo' }).boundingBox(),
    ]);
    expect(photo!.y + photo!.height).toBeLessThan(sheet!.y);
  }).toPass();

  const track = (await page.getByRole('group', { name: 'Corners' }).boundingBox())!;
  const slideTo = (radius: number) =>
    page.mouse.move(track.x + 12 + ((track.width - 24) * radius) / 32, track.y + 20, { steps: 5 });
  await slideTo(12);
  await page.mouse.down();
  await slideTo(30);
  await expectPhotos('350 12px', '350 12px', '171 30px');
  await slideTo(24);
  await page.mouse.up();
  await expect(editor.corners).toHaveValue('24');
  await editor.button('Done').click();
  await editor.button('Undo').click();
  await expectPhotos('350 12px', '350 12px', '171 12px');
  await editor.button('Redo').click();

  await editor.button('Theme').click();
  await page.getByRole('radio', { name: 'Gallery' }).click();
  await expectPhotos('350 0px', '350 0px', '171 24px');

  await editor.photos.last().click();
  await page.getByRole('textbox', { name: 'Caption' }).fill('At the top');
  await editor.button('Use as cover').click();
  await editor.button('Pairs').click();
  await expectPhotos('350 0px', '171 0px', '171 24px');
  await editor.button('Undo').click();
  await editor.button('Move up').click();
  await expectPhotos('350 0px', '171 24px', '350 0px');
  await editor.button('Apply to all').click();
  await expectPhotos('171 24px', '171 24px', '171 24px');
  await editor.button('Undo').click();

  await editor.button('Done').click();
  await expect(editor.corners).toBeHidden();
  await named(page, 'At the top').press('Enter');
  await expect(page.getByRole('group', { name: 'At the top' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(named(page, 'At the top')).toBeFocused();

  await named(page, 'At the top').click();
  await page.keyboard.press('ControlOrMeta+x');
  await expectPhotos('350 0px', '350 0px');
  await editor.text.locator('p').last().click();
  await page.keyboard.press('ControlOrMeta+v');
  await editor.text.locator('p').last().click();
  await page.keyboard.press('ControlOrMeta+v');
  await expectPhotos('350 0px', '350 0px', '171 24px');
  await editor.addPhotos(picture);
  await expectPhotos('350 0px', '350 0px', '171 24px', '171 24px');

  await editor.photos.nth(1).click();
  await editor.button('Add text').click();
  await page.keyboard.type('Between two prints');
  await expect(editor.text.locator('> :nth-child(2)')).toHaveText('Between two prints');

  // The server sweeps the uploads of a draft this old, so the draft sends its own copies again.
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toHaveCount(0);
  server.clock.offset = 31 * DAY;
  await server.catchUp();
  await editor.button('Publish').click();
  const post = await editor.published(ana);
  expect(photosOf(post.body)[2]).toMatchObject({
    size: 'small',
    cornerRadius: 24,
    caption: 'At the top',
    cover: true,
  });
  await scrollTo(page, named(page, 'At the top'));
  // Gallery's frame takes 6 points of each side.
  expect(await measure(named(page, 'At the top'))).toMatchObject({ left: 26, width: 159, radius: 24 });
});

test('the editor and the post view agree within a pixel at 320, 390 and 430 wide', async ({
  server,
  open,
}) => {
  const ana = await server.signUp('Ana');
  const { id: groupId } = await ana.gather('Lake crew');
  const variants = [
    ['full', 0, 400, 300],
    ['medium', 32, 300, 400],
    ['small', 24, 640, 360],
    ['small', 7, 300, 400],
    ['small', 13, 333, 333],
    ['full', 32, 1200, 100],
    ['full', 32, 80, 1000],
    ['small', 1, 100, 900],
    ['small', 32, 110, 700],
    ['medium', 16, 701, 299, { align: 'right', turn: 1 }],
    ['small', 8, 900, 200, { row: 1 }],
    ['small', 8, 400, 300, { row: 1, shape: 'circle' }],
    ['medium', 8, 300, 400, { row: 1, shape: 'arch' }],
    ['full', 0, 400, 300, { edgeToEdge: true }],
  ] as const;
  const photos = [];
  for (const [index, [size, cornerRadius, width, height, more]] of variants.entries()) {
    const { id: mediaId } = await uploadPhoto(ana, groupId, 'post', await makePhoto(width, height));
    photos.push(photoNode(mediaId, { size, cornerRadius, caption: `Print ${index}`, ...more }));
  }
  const body = bodyOf(paragraph('All sorts.'), ...photos);
  const post = await ana.call(postsApi.create, { body: { groupId, title: 'Shapes', body } });

  async function measureAll(page: Page, width: number) {
    await page.setViewportSize({ width, height: 844 });
    await page.reload();
    await named(page, 'Print 0').waitFor();
    const boxes = [];
    for (const index of variants.keys()) {
      await scrollTo(page, named(page, `Print ${index}`));
      boxes.push(await measure(named(page, `Print ${index}`)));
    }
    return boxes;
  }
  const writing = await open(ana, `groups/${groupId}/write?postId=${post.id}`);
  const reading = await open(ana, `groups/${groupId}/posts/${post.id}`);
  for (const width of [320, 390, 430]) {
    const [written, read] = await Promise.all([measureAll(writing, width), measureAll(reading, width)]);
    expect(written[0]).toMatchObject({ left: 20, width: width - 40 });
    written.forEach((box, index) => {
      for (const side of ['left', 'width', 'height', 'radius'] as const) {
        expect(
          Math.abs(box[side] - read[index]![side]),
          `${side} of print ${index} at ${width}`,
        ).toBeLessThanOrEqual(1);
      }
    });
  }

  await test.step('the chosen photo stays in view when those above it change size', async () => {
    await named(writing, 'Print 6').click();
    await editorOn(writing).button('One by one').click();
    await expect(writing.getByText('Photos laid out')).toBeVisible();
    await expect(named(writing, 'Print 6')).toBeInViewport();
  });

  await test.step('it stays chosen until the writer, and not the browser, moves the caret', async () => {
    await named(writing, 'Print 6').click();
    const paragraph = editorOn(writing).text.getByText('All sorts.');
    await paragraph.evaluate(({ firstChild }) => getSelection()!.collapse(firstChild, 0));
    await expect.poll(() => writing.evaluate(() => getSelection()!.type)).toBe('Range');
    await expect(writing.getByRole('slider')).toBeVisible();
    await paragraph.click();
    await expect(writing.getByRole('slider')).toBeHidden();
  });
});
