import { expect, type Page } from '@playwright/test';
import { postsApi } from '@porchlight/common/contracts/posts';
import type { Person } from '../../support/person';
import { button, pickPhotos } from './controls';

/** The editor's parts, as a writer finds them. */
export function editorOn(page: Page) {
  const text = page.getByRole('textbox', { name: 'Post text' });
  return {
    button: (name: string | RegExp) => button(page, name),
    text,
    title: page.getByRole('textbox', { name: 'Title' }),
    photos: page.locator('.post-page .photo-button'),
    saved: page.getByText('Draft saved'),
    corners: page.getByRole('slider', { name: 'Corners' }),
    format: (name: string) => page.getByRole('checkbox', { name, exact: true }),

    addPhotos: (...pictures: Buffer[]) => pickPhotos(page, 'Add photos', ...pictures),

    paste: (content: string, type = 'text/html') =>
      text.evaluate(
        (target, [content, type]) => {
          const clipboardData = new DataTransfer();
          clipboardData.setData(type!, content!);
          target.dispatchEvent(
            new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }),
          );
        },
        [content, type],
      ),

    /** Waits for the post view, and gives the post as the server has it. */
    async published(author: Person) {
      await expect(page).toHaveURL(/\/posts\//);
      const id = /posts\/([\w-]+)/.exec(page.url())![1]!;
      return author.call(postsApi.get, { params: { id } });
    },
  };
}
