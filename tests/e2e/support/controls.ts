import type { Locator, Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** Of namesakes, it takes the last, which is in the sheet or dialog on top. */
export const tap = (page: Page, name: string | RegExp) => button(page, name).last().click();

export async function pickPhotos(page: Page, buttonName: string, ...pictures: Buffer[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, buttonName).click()]);
  await chooser.setFiles(
    pictures.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

/** The server gets the next such request, and the app never hears back. */
export const loseNextReply = (page: Page, url: string) =>
  page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });

/** For `expect.poll`: the texts as the eye meets them. A list recycles its rows, so the document's order may differ. */
export const textsInOrder = (items: Locator) => () =>
  items.evaluateAll((elements) =>
    elements
      .map((element) => ({ text: element.textContent, box: element.getBoundingClientRect() }))
      .filter(({ box }) => box.height)
      .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
      .map(({ text }) => text),
  );
