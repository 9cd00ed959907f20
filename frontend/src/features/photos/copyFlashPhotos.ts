import type { Author } from '@porchlight/common/contracts/author';
import { flashApi, type FlashPhoto } from '@porchlight/common/contracts/flash';
import { pictureOf, type Picture } from '@porchlight/common/contracts/media';
import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import { showToast } from '../../components/feedback';
import { call } from '../../services/client/api';
import { downloadPhoto, type MediaAccess } from '../../services/media';
import { codeOf, isMissing } from '../../utils/errors';
import { i18n } from '../../utils/i18n';

const requests = pLimit(3);
const downloads = pLimit(1);

/** By flash photo, the ids of copies that no draft has yet, so that a second try makes none twice. */
const pendingIds = new Map<string, string>();

/** So that the draft shows it offline. */
async function keepOnDevice(access: MediaAccess, mediaId: string): Promise<void> {
  const file = await downloadPhoto(access, mediaId);
  await file.keep(access.userId, mediaId).finally(() => file.release());
}

interface Copies {
  pictures: Picture[];
  /** Who shared each of those that are not mine, by the copy's media id. */
  credits: Record<string, Author>;
}

/** Makes uploads that a post can use. It leaves out, and says so, any that expired or were withdrawn meanwhile. */
export async function copyFlashPhotos(
  access: MediaAccess,
  originals: (FlashPhoto & { uploader: Author | null })[],
): Promise<Copies> {
  const keyOf = ({ id }: FlashPhoto): string => `${access.userId} ${id}`;
  const credits: Copies['credits'] = {};
  const outcomes = await requests.map(originals, async (original) => {
    const id = pendingIds.get(keyOf(original)) ?? randomUUID();
    pendingIds.set(keyOf(original), id);
    try {
      const copy = await call(flashApi.keep, { params: { id: original.id }, body: { id } });
      if (original.uploader && original.uploader.userId !== access.userId) credits[id] = original.uploader;
      return [pictureOf(copy)];
    } catch (error) {
      if (isMissing(error) || codeOf(error) === 'flashNotForPosts') return [];
      throw error;
    }
  });
  for (const original of originals) pendingIds.delete(keyOf(original));
  const pictures = outcomes.flat();
  const count = originals.length - pictures.length;
  if (count) showToast(i18n.t('editor.fromFlash.leftOut', { count }));
  void Promise.allSettled(pictures.map(({ mediaId }) => downloads(keepOnDevice, access, mediaId)));
  return { pictures, credits };
}
