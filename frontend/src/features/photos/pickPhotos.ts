import { limits } from '@porchlight/common/limits';
import type { UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { showToast } from '../../components/feedback';
import type { PhotoFile, Photos } from '../../device/photos';
import { useWrite } from '../../services/client/useWrite';
import { uploadPhoto, useMediaAccess } from '../../services/media';
import { i18n } from '../../utils/i18n';

/** A browser's picker, a paste and a drop all let the user pass the limit, so this says what was left out. */
export function firstPhotos(files: PhotoFile[], most: number): PhotoFile[] {
  if (files.length > most) showToast(i18n.t('photos.firstOnly', { count: most }));
  for (const extra of files.slice(most)) extra.release();
  return files.slice(0, most);
}

export async function pickPhotos(photos: Photos, room = Infinity): Promise<PhotoFile[]> {
  const most = Math.min(room, limits.photosPerPick);
  return most < 1 ? [] : firstPhotos(await photos.pick(most), most);
}

/** Picks and uploads a profile picture. It gives the media id, or null when nothing was picked. */
export function usePickAvatar(groupId: string): UseMutationResult<string | null, Error, void> {
  const access = useMediaAccess();
  return useWrite({
    async mutationFn() {
      const [file] = await pickPhotos(access.photos, 1);
      if (!file) return null;
      try {
        return (await uploadPhoto(access, file, { mediaId: randomUUID(), groupId, purpose: 'avatar' }))
          .mediaId;
      } finally {
        file.release();
      }
    },
  });
}
