import type { UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useWrite } from '../../services/client/useWrite';
import { uploadPhoto, useMediaAccess } from '../../services/media';
import { pickPhotos } from './pickPhotos';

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
