import { photoWidths } from '@porchlight/common/contracts/media';
import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import { useEffect, useMemo } from 'react';
import { showToast } from '../../components/feedback';
import type { PhotoFile, Shape } from '../../device/photos';
import { downloadPhoto, useMediaAccess, type MediaAccess } from '../../services/media';
import { cancelUpload, isUnfinished, queueUpload, useUploads } from '../../services/uploads';
import { Fault } from '../../utils/faults';
import { translator } from '../../utils/language';
import { pickPhotos } from './pickPhotos';

const USUAL_SHAPE: Shape = { width: 2048, height: 1536 };
const previewing = pLimit(3);

type NewPhoto = Shape & { mediaId: string };

export interface DraftPhotos {
  /** Keeps a copy of each picked photo and starts its upload. One that cannot be decoded here gets a usual shape. */
  pick(most?: number): Promise<NewPhoto[]>;
  /** Where the editor's page finds a photo: its kept copy, or else the server's. Undefined while neither can be had. */
  addressOf(mediaId: string): Promise<string | undefined>;
  /** Uploads kept copies, also a second time. */
  send(mediaIds: string[]): void;
  /** Stops their uploads and deletes their copies. */
  forget(mediaIds: string[]): Promise<void>;
}

function draftPhotosOf(access: MediaAccess, groupId: string): DraftPhotos & { releaseShown(): void } {
  const { photos, userId } = access;
  const shown: PhotoFile[] = [];

  async function openCopy(mediaId: string): Promise<PhotoFile> {
    const copy = await photos.findCopy(userId, mediaId);
    if (!copy) throw new Fault('photoNotOnDevice');
    return copy;
  }

  function send(mediaIds: string[]): void {
    for (const mediaId of mediaIds)
      queueUpload({ mediaId, groupId, purpose: 'post' }, { access, open: () => openCopy(mediaId) });
  }

  async function adopt(file: PhotoFile): Promise<NewPhoto | undefined> {
    const mediaId = randomUUID();
    try {
      await file.keep(userId, mediaId);
      return { mediaId, ...((await file.measure()) ?? USUAL_SHAPE) };
    } catch {
      return undefined;
    } finally {
      file.release();
    }
  }

  function show(file: PhotoFile): Promise<string | undefined> {
    shown.push(file);
    return file.pageAddress();
  }

  async function findAddress(mediaId: string): Promise<string | undefined> {
    const copy = await photos.findCopy(userId, mediaId);
    const address = copy && (await show(copy));
    if (address || isUnfinished(useUploads.getState()[mediaId])) return address;
    return show(await downloadPhoto(access, mediaId, photoWidths.at(-1)));
  }

  return {
    send,
    async pick(most) {
      const picked = await pickPhotos(photos, most);
      const kept = (await previewing.map(picked, adopt)).filter((photo) => photo !== undefined);
      const count = picked.length - kept.length;
      if (count) showToast(translator.t('photos.notKept', { count }));
      send(kept.map(({ mediaId }) => mediaId));
      return kept;
    },
    addressOf: (mediaId) => previewing(findAddress, mediaId).catch(() => undefined),
    forget(mediaIds) {
      cancelUpload(...mediaIds);
      return photos.forgetCopies(userId, mediaIds);
    },
    releaseShown() {
      for (const file of shown.splice(0)) file.release();
    },
  };
}

export function useDraftPhotos(groupId: string): DraftPhotos {
  const access = useMediaAccess();
  const draftPhotos = useMemo(() => draftPhotosOf(access, groupId), [access, groupId]);
  useEffect(() => draftPhotos.releaseShown, [draftPhotos]);
  return draftPhotos;
}
