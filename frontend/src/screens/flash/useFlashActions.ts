import type { Author } from '@porchlight/common/contracts/author';
import { flashApi, type FlashPhoto } from '@porchlight/common/contracts/flash';
import { bodyLimits } from '@porchlight/common/contracts/postBody';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useTranslation } from 'react-i18next';
import { confirm, showError } from '../../components/feedback';
import { copyFlashPhotos } from '../../features/photos/copyFlashPhotos';
import { call } from '../../services/client/api';
import { refresh } from '../../services/client/queries';
import { useWrite } from '../../services/client/useWrite';
import { inPickedOrder, removeFlashPhoto } from '../../services/flash';
import { useMediaAccess } from '../../services/media';
import { createDraftFromPhotos } from '../../services/stores/drafts';
import { AppError } from '../../utils/errors';

type Action = UseMutationResult<void, Error, FlashPhoto[]>;

export interface FlashActions {
  /** Copies photos into a new draft, and opens it. */
  keep: Action;
  /** Allows all of these in friends' posts or, if all are allowed already, none. */
  togglePosts: Action;
  /** Asks first. */
  remove: Action;
}

const requests = pLimit(3);

export function useFlashActions(
  groupId: string,
  uploaderOf: (photo: FlashPhoto) => Author | null,
  onDone: () => void,
): FlashActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const client = useQueryClient();
  const access = useMediaAccess();

  async function keep(photos: FlashPhoto[]): Promise<void> {
    if (photos.length > bodyLimits.photos) throw new AppError('tooMany', 0, { limit: bodyLimits.photos });
    const copies = await copyFlashPhotos(
      access,
      inPickedOrder(photos).map((photo) => ({ ...photo, uploader: uploaderOf(photo) })),
    );
    if (!copies.pictures.length) return;
    const draft = await createDraftFromPhotos(access.userId, groupId, copies.pictures, copies.credits);
    onDone();
    navigation.navigate('PostEditor', { groupId, draftId: draft.id });
  }

  async function togglePosts(photos: FlashPhoto[]): Promise<void> {
    const body = { allowsPosts: !photos.every(({ allowsPosts }) => allowsPosts) };
    await requests.map(photos, ({ id }) => call(flashApi.allowPosts, { params: { id }, body }));
    await refresh(client, ['flash'], groupId);
  }

  async function remove(photos: FlashPhoto[]): Promise<void> {
    const count = photos.length;
    const isSure = await confirm({
      title: t('flash.remove.title', { count }),
      message: t('flash.remove.message', { count }),
      action: t('general.remove'),
      danger: true,
    });
    if (!isSure) return;
    await requests.map(photos, (photo) => removeFlashPhoto(client, photo));
    onDone();
  }

  return {
    keep: useWrite({ mutationFn: keep, onError: (error) => showError(error) }),
    togglePosts: useWrite({ mutationFn: togglePosts, onError: (error) => showError(error) }),
    remove: useWrite({ mutationFn: remove, onError: (error) => showError(error) }),
  };
}
