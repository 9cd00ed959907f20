import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, test } from '../e2e/support/fixtures';
import { readers, windows } from './variants';
import { toursWith, walk } from './walk';

const schemes = {
  groups: 'light',
  'voting-clash': 'light',
  month: 'light',
  post: 'light',
  'editor-photo-sheet': 'light',
  flash: 'dark',
} as const;

test("the README's strip is drawn", async ({ server, stage, open, page }) => {
  const scenes = Object.keys(schemes);
  const pictures: string[] = [];
  const wanted = new RegExp(`^(${scenes.join('|')})$`);
  for (const [, tour] of toursWith(wanted)) {
    await walk(tour, {
      server,
      stage,
      open,
      browser: { locale: readers.en },
      wanted,
      async look(scene, app) {
        await app.page.emulateMedia({ colorScheme: schemes[scene as keyof typeof schemes] });
        await app.settle();
        pictures[scenes.indexOf(scene)] = (await app.picture()).toString('base64');
      },
    });
  }

  await page.setContent(`
    <style>
      main { display: flex; gap: 24px; width: max-content; padding: 24px; background: #e9e2d8 }
      img { width: ${windows[390].width}px; border-radius: 28px }
    </style>
    <main>${pictures.map((picture) => `<img src="data:image/png;base64,${picture}">`).join('')}</main>`);
  await mkdir('docs', { recursive: true });
  const { size } = await sharp(await page.getByRole('main').screenshot())
    .png({ palette: true, effort: 10 })
    .toFile('docs/screenshots.png');
  expect(size).toBeLessThan(400_000);
});
