import { flashApi } from '@porchlight/common/contracts/flash';
import { storeApi } from '../../../dev/app/storeApi';
import { uploadPhoto } from '../../support/photos';
import type { Tour } from './Tour';

/** Things that can't be finished in one go. */
export const interrupted: Tour = {
  as: 'Priya',
  scenes: {
    async 'photo-gone'(app, { lake, stage, elsewhere }) {
      const { id } = await uploadPhoto(elsewhere('Priya'), stage.groups.lake.id, 'flash');
      await app.go(`${lake}/flash?photoId=${id}`);
      await app.type('blog.thread.write', 'Was this before the rain?');
      await elsewhere('Priya').call(flashApi.remove, { params: { id } });
      await app.see('blog.viewer.gone');
    },
    async 'photos-ready-dialog'(app) {
      await app.tap('blog.viewer.next');
      await app.dismiss();
      await app.page.evaluate(() => void (navigator.canShare = () => true));
      await app.tap('flash.saveAllFrom');
      await app.find('photos.files.saveOrShare').waitFor();
    },
    async 'paywall-pending'(app) {
      await app.dismiss();
      await app.go('search');
      await app.page.route(`**${storeApi.startTrial.path}`, (route) => route.fulfill({ status: 204 }));
      await app.tap('search.locked.action');
      await app.tap('premium.startTrial');
      await app.see('premium.pending.title');
    },
  },
};
