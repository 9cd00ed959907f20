import { limits } from '@porchlight/common/limits';
import { showToast } from '../../components/feedback';
import type { PhotoFile, Photos } from '../../device/photos';
import { translator } from '../../utils/language';

/** Opens the picker. A browser's lets the user pass the limit, so this says what was left out. */
export async function pickPhotos(photos: Photos, room = Infinity): Promise<PhotoFile[]> {
  const most = Math.min(room, limits.photosPerPick);
  if (most < 1) return [];
  const picked = await photos.pick(most);
  if (picked.length > most) showToast(translator.t('photos.firstOnly', { count: most }));
  for (const extra of picked.slice(most)) extra.release();
  return picked.slice(0, most);
}
