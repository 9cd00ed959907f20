import { photoWidths } from '@porchlight/common/contracts/media';
import pLimit from 'p-limit';
import { useEffect, useMemo } from 'react';
import type { PhotoFile } from '../../device/photos';
import { downloadPhoto, useMediaAccess, type MediaAccess } from '../../services/media';
import { cancelUpload, isUnfinished, queueUpload, useUploads } from '../../services/transfers/uploads';
import { AppError } from '../../utils/errors';

const previewing = pLimit(3);
const copying = pLimit(3);
/** By media id. Whatever needs a copy waits until it is made. */
const copiesUnderWay = new Map<string, Promise<unknown>>();

export interface DraftPhotos {
  /** Keeps a copy of a photo and starts its upload. */
  add(mediaId: string, file: PhotoFile): Promise<void>;
  /** Where the editor's page finds a photo: its kept copy, or else the server's. Undefined while it has neither. */
  addressOf(mediaId: string): Promise<string | undefined>;
  /** Uploads kept copies, also a second time. */
  send(mediaIds: string[]): void;
  /** Stops their uploads and deletes their copies. */
  forget(mediaIds: string[]): Promise<void>;
}

export function draftPhotosOf(access: MediaAccess, groupId: string): DraftPhotos & { releaseShown(): void } {
  const { photos, userId } = access;
  const shown: PhotoFile[] = [];

  async function openCopy(mediaId: string): Promise<PhotoFile> {
    await copiesUnderWay.get(mediaId);
    const copy = await photos.findCopy(userId, mediaId);
    if (!copy) throw new AppError('photoNotOnDevice');
    return copy;
  }

  function send(mediaIds: string[]): void {
    for (const mediaId of mediaIds)
      queueUpload({ mediaId, groupId, purpose: 'post' }, { access, open: () => openCopy(mediaId) });
  }

  async function keepCopy(mediaId: string, file: PhotoFile): Promise<void> {
    try {
      await file.keep(userId, mediaId);
    } finally {
      file.release();
      copiesUnderWay.delete(mediaId);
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
    add(mediaId, file) {
      const kept = copying(keepCopy, mediaId, file);
      copiesUnderWay.set(mediaId, Promise.allSettled([kept]));
      send([mediaId]);
      return kept;
    },
    async addressOf(mediaId) {
      await copiesUnderWay.get(mediaId);
      return previewing(findAddress, mediaId);
    },
    forget(mediaIds) {
      cancelUpload(...mediaIds);
      return photos.deleteCopies(userId, mediaIds);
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
