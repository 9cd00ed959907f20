import type { Page } from '@playwright/test';
import { draftRequest } from '../../../dev/server/demo/drafts';

export async function fillStorage(page: Page) {
  await page.evaluate(() => {
    // The app would free the offline cache's room.
    for (const key of Object.keys(localStorage)) if (key.endsWith('/cache')) localStorage.removeItem(key);
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem(`filler ${size}`, 'x'.repeat(size));
      } catch {
        continue;
      }
    }
  });
}

/** Stores a draft that the server will not take, so that it is on this device alone. */
export async function storeUnsentDraft(page: Page, userId: string, groupId: string) {
  const { params, body } = draftRequest(groupId, 'Ridge', [], new Date().toISOString());
  const draft = { ...JSON.parse(body.content), ...params, copies: {}, savedAt: Date.now() };
  await page.route('**/drafts/*', (route) => route.fulfill({ status: 500, json: {} }));
  await page.evaluate(
    ([key, text]) => localStorage.setItem(key, text),
    [`user/${userId}/draft/${groupId}/${draft.id}`, JSON.stringify(draft)],
  );
}
