import { bodyLimits, photosOf } from '@porchlight/common/contracts/postBody';
import { limits } from '@porchlight/common/limits';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { showError, showToast } from '../../../components/feedback';
import { useDevice } from '../../../contexts/device';
import type { PhotoFile } from '../../../device/photos';
import { firstPhotos } from '../../../features/photos/pickPhotos';
import { useDraftPhotos } from '../../../features/photos/useDraftPhotos';
import { AppError } from '../../../utils/errors';
import { useDraftSession, usePageEvents } from '../sessionContext';

/** Adds the photos that are pasted or dropped, and gives the way to pick more. */
export function useAddPhotos(): () => void {
  const { t } = useTranslation();
  const { photos, webPage } = useDevice();
  const session = useDraftSession();
  const draftPhotos = useDraftPhotos(session.draft.groupId);

  function requireRoom(): number {
    const room = bodyLimits.photos - photosOf(session.draft.body).length;
    if (room <= 0) throw new AppError('postTooManyPhotos', 400, { limit: bodyLimits.photos });
    return Math.min(room, limits.photosPerPick);
  }

  async function keep({ mediaId, file }: { mediaId: string; file: PhotoFile }): Promise<boolean> {
    try {
      await draftPhotos.add(mediaId, file);
      return true;
    } catch {
      session.send({ type: 'removePhotos', mediaIds: [mediaId] });
      // The post must not go out without a photo that the writer meant it to have.
      void session.change({ publishing: undefined });
      return false;
    }
  }

  /** The photos are laid out by their shapes at once, and each gets its picture when its copy is made. */
  async function add(files: PhotoFile[]): Promise<void> {
    const added = await Promise.all(
      firstPhotos(files, requireRoom()).map(async (file) => ({
        mediaId: randomUUID(),
        file,
        shape: await file.measure(),
      })),
    );
    if (!added[0]) return;
    // A phone that is short of memory ends the page while its picker is open.
    await session.pageReady();
    const keeping = Promise.all(added.map(keep));
    const unsent = Object.fromEntries(added.map(({ mediaId }) => [mediaId, 'unsent' as const]));
    void session.change({ copies: { ...session.draft.copies, ...unsent } });
    session.send({ type: 'addPhotos', photos: added.map(({ mediaId, shape }) => ({ mediaId, ...shape })) });
    session.send({ type: 'revealPhoto', mediaId: added[0].mediaId, coveredHeight: 0 });
    session.send({ type: 'report' });
    const count = (await keeping).filter((isKept) => !isKept).length;
    if (count) showToast(t('photos.notKept', { count }));
  }

  async function pick(): Promise<void> {
    // A phone may end the app while its picker is open, so the draft is saved first.
    session.send({ type: 'report' });
    const picking = photos.pick(requireRoom());
    // A phone's picker closes before it hands the files over. A browser's may never say that it was cancelled.
    await session.waitFor(webPage ? add(await picking) : picking.then(add));
  }

  usePageEvents((event) => {
    if (event.type === 'photosPasted') session.waitFor(add(event.files)).catch(showError);
  });

  return () => void pick().catch(showError);
}
