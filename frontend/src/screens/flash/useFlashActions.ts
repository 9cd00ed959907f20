import { flashApi, type FlashPhoto } from '@porchlight/common/contracts/flash';
import { pictureOf, type Picture } from '@porchlight/common/contracts/media';
import { bodyLimits } from '@porchlight/common/contracts/postBody';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useTranslation } from 'react-i18next';
import { confirm, showError } from '../../components/feedback';
import { call } from '../../services/client/api';
import { useWrite } from '../../services/client/useWrite';
import { inPickedOrder, removeFlashPhoto } from '../../services/flash';
import { downloadPhoto, useMediaAccess, type MediaAccess } from '../../services/media';
import { createDraftFromPhotos } from '../../services/stores/drafts';
import { AppError } from '../../utils/errors';

type Action = UseMutationResult<void, Error, FlashPhoto[]>;

export interface FlashActions {
  /** Copies my photos into a new draft, and opens it. */
  keep: Action;
  /** Asks first. */
  remove: Action;
}

const requests = pLimit(3);
const downloads = pLimit(1);

async function copyForPost({ id }: FlashPhoto): Promise<Picture> {
  return pictureOf(await call(flashApi.keep, { params: { id }, body: {} }));
}

/** The server sweeps what no post uses, so a draft that waits for long needs copies of its own. */
async function keepOnDevice(access: MediaAccess, mediaId: string): Promise<void> {
  const file = await downloadPhoto(access, mediaId);
  await file.keep(access.userId, mediaId).finally(() => file.release());
}

export function useFlashActions(groupId: string, onDone: () => void): FlashActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const client = useQueryClient();
  const access = useMediaAccess();

  async function keep(photos: FlashPhoto[]): Promise<void> {
    if (photos.length > bodyLimits.photos) throw new AppError('tooMany', 0, { limit: bodyLimits.photos });
    const pictures = await requests.map(inPickedOrder(photos), copyForPost);
    const draft = await createDraftFromPhotos(access.userId, groupId, pictures);
    void Promise.allSettled(pictures.map(({ mediaId }) => downloads(keepOnDevice, access, mediaId)));
    onDone();
    navigation.navigate('PostEditor', { groupId, draftId: draft.id });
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
    remove: useWrite({ mutationFn: remove, onError: (error) => showError(error) }),
  };
}
