import { test } from '../e2e/support/fixtures';
import { pictureFile } from './gallery';
import { enlargeText } from './largeText';
import { lengthenNames } from './longNames';
import { readers, wantedVariantsOf, type Reader } from './variants';
import { toursWith, walk } from './walk';

const wanted = new RegExp(process.env.SCENES ?? '');

test.describe.configure({ mode: 'default' });

test.beforeAll(async ({ server, stage: _seeded }, { project }) => {
  if (project.name === 'names') await lengthenNames(server);
});

for (const [name, tour] of toursWith(wanted)) {
  test(`${name}: every scene is captured`, async ({ server, stage, open }, { project }) => {
    const reader = project.name as Reader;
    const variants = wantedVariantsOf(reader);
    const { viewport, colorScheme } = variants[0]!;
    await walk(tour, {
      server,
      stage,
      open,
      browser: { locale: readers[reader], viewport, colorScheme },
      wanted,
      async look(scene, app) {
        // The first variant comes last, so that the walk goes on in the window that it began in.
        for (const { name, viewport, colorScheme } of variants.toReversed()) {
          await app.page.setViewportSize(viewport);
          await app.page.emulateMedia({ colorScheme });
          if (reader === 'large') await app.settle().then(() => enlargeText(app.page));
          await app.settle();
          // Another width draws another grid, which asks for the month again.
          if (scene === 'month-failed') await app.find('general.retry').waitFor();
          await app.picture(pictureFile(scene, name));
        }
      },
    });
  });
}
