import type { Page } from '@playwright/test';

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
