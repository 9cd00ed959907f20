import type { Page } from '@playwright/test';

/**
 * Doubles the text as a phone's setting would, within each text's own limit. Browsers have no such setting,
 * and those limits do not reach the DOM, so they are read from React. Layouts that ask for `fontScale` still get 1.
 */
export async function enlargeText(page: Page) {
  // The post editor's page takes the setting as a variable.
  await page
    .locator('.post-page')
    .evaluateAll((pages) => pages.forEach(({ style }) => style.setProperty('--scale', '2')));
  await page.locator('[dir=auto]:not([data-enlarged])').evaluateAll((texts: any[]) => {
    const sizes = texts.map((text) => {
      let scale = 2;
      let owner = text[Object.keys(text).find((key) => key.startsWith('__reactFiber'))!]?.return;
      for (; owner && typeof owner.type !== 'string'; owner = owner.return) {
        const { allowFontScaling = true, maxFontSizeMultiplier = 2 } = owner.memoizedProps ?? {};
        scale = Math.min(scale, allowFontScaling ? maxFontSizeMultiplier : 1);
      }
      const { fontSize, lineHeight } = getComputedStyle(text);
      return { fontSize: `calc(${fontSize} * ${scale})`, lineHeight: `calc(${lineHeight} * ${scale})` };
    });
    texts.forEach((text, index) => {
      text.dataset.enlarged = '';
      for (const part of [text, ...text.querySelectorAll('span')]) Object.assign(part.style, sizes[index]);
    });
  });
}
