import { type UseMutationResult } from '@tanstack/react-query';
import { showFault, showToast } from '../../components/feedback';
import { useSavePhotos } from '../../features/photos/useSavePhotos';
import { fetchWholeRoll, inPickedOrder, type LoadedRoll } from '../../services/flash';
import { useSavedPhotos } from '../../services/savedPhotos';
import { useWrite } from '../../services/useWrite';
import { translator } from '../../utils/language';

/** Saves what is not yet saved of one uploader's photos, whether or not the grid has reached them. */
export function useSaveRoll(groupId: string): UseMutationResult<void, Error, LoadedRoll> {
  const { save } = useSavePhotos();
  return useWrite({
    async mutationFn({ uploader, count, photos }) {
      const all = photos.length >= count ? photos : await fetchWholeRoll(groupId, uploader.id);
      const saved = useSavedPhotos.getState().ids;
      const unsaved = inPickedOrder(all)
        .map(({ mediaId }) => mediaId)
        .filter((mediaId) => !saved.has(mediaId));
      if (unsaved.length) await save(unsaved);
      else showToast(translator.t('flash.allSaved'));
    },
    onError: (fault) => showFault(fault),
  });
}
