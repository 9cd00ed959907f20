import { seedDemo } from '../../dev/server/demo/seedDemo';
import { test } from '../e2e/support/fixtures';
import { pictureFile } from './gallery';
import { enlargeText } from './largeText';
import { lengthenNames } from './longNames';
import { readers, wantedVariantsOf, type Reader } from './variants';
import { walk } from './walk';

test('every scene is captured', async ({ server, open, timezoneId }, { project }) => {
  const reader = project.name as Reader;
  const variants = wantedVariantsOf(reader);
  const stage = await seedDemo(server.context, timezoneId);
  if (reader === 'names') await lengthenNames(server);
  const { viewport, colorScheme } = variants[0]!;
  await walk({
    server,
    stage,
    open,
    browser: { locale: readers[reader], viewport, colorScheme },
    wanted: new RegExp(process.env.SCENES ?? ''),
    async look(scene, app) {
      // The first variant comes last, so that the walk goes on in the window that it began in.
      for (const { name, viewport, colorScheme } of variants.toReversed()) {
        await app.page.setViewportSize(viewport);
        await app.page.emulateMedia({ colorScheme });
        if (reader === 'large') await app.settle().then(() => enlargeText(app.page));
        await app.settle();
        await app.picture(pictureFile(scene, name));
      }
    },
  });
});
