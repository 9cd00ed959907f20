import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { uploadPhoto } from '../support/photos';
import type { TestServer } from '../support/server';
import { button } from './support/controls';
import { expect, test } from './support/fixtures';

const marked = (page: Page) => page.getByLabel(/, saved$/);

async function threeFlashPhotos(server: TestServer) {
  const [mo, jo] = [await server.signUp('Mo'), await server.signUp('Jo')];
  const { id: groupId } = await mo.gather('Lake crew', jo);
  const ids = [];
  for (let count = 0; count < 3; count++) ids.push((await uploadPhoto(mo, groupId, 'flash')).id);
  return { jo, ids, path: `groups/${groupId}/flash` };
}

test('with no share sheet, Save all downloads one zip and claims no more than that', async ({
  server,
  open,
}) => {
  const { jo, ids, path } = await threeFlashPhotos(server);
  const page = await open(jo, path);
  await page.route(`**/media/${ids[0]}`, (route) => route.fulfill({ status: 404, json: {} }));
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Save all from Mo').click(),
  ]);
  await expect(page.getByText(/^Only 2 of 3 could be fetched.*Download started/)).toBeVisible();

  const files = unzipSync(readFileSync(await download.path()));
  expect(Object.keys(files)).toHaveLength(2);
  for (const id of ids.slice(1)) {
    const original = new Uint8Array(await (await jo.fetch(`/media/${id}`)).arrayBuffer());
    expect(files[`Porchlight-${id.slice(0, 8)}.jpg`]).toEqual(original);
  }
  await expect(marked(page)).toHaveCount(0);
  await expect(button(page, 'Save all from Mo')).toBeEnabled();
});

test('photos are marked as saved only once the share sheet has taken them', async ({ server, open }) => {
  const { jo, path } = await threeFlashPhotos(server);
  const page = await open(jo, path, { hasTouch: true });
  const shared: string[][] = [];
  const endings = ['AbortError', 'NotAllowedError', undefined];
  await page.exposeFunction('shareSheet', (types: string[]) => endings[shared.push(types) - 1]);
  const lastTapIsRecent = (isActive: boolean) =>
    page.evaluate(
      (value) => void Object.defineProperty(navigator, 'userActivation', { value, configurable: true }),
      { isActive },
    );
  await page.evaluate(() => {
    navigator.canShare = () => true;
    navigator.share = async (data) => {
      const ending = await Reflect.get(window, 'shareSheet')(data!.files!.map(({ type }) => type));
      if (ending) throw new DOMException('', ending);
    };
  });

  await lastTapIsRecent(true);
  await button(page, 'Save all from Mo').click();
  await expect(page.getByText('Nothing was saved')).toBeVisible();
  await Promise.all([page.waitForEvent('download'), button(page, 'Save all from Mo').click()]);
  await expect(marked(page)).toHaveCount(0);

  await lastTapIsRecent(false);
  await button(page, 'Save all from Mo').click();
  await button(page, 'Save or share').click({ trial: true });
  await button(page, 'Save or share').click();
  await expect(marked(page)).toHaveCount(3);
  expect(shared).toEqual(Array(3).fill(Array(3).fill('image/jpeg')));
  await page.reload();
  await expect(marked(page)).toHaveCount(3);
});
