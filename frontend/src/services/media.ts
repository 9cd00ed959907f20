import { pathOf } from '@porchlight/common/contracts/endpoint';
import {
  mediaApi,
  mediaLimits,
  pictureOf,
  type MediaPurpose,
  type StoredMedia,
} from '@porchlight/common/contracts/media';
import type { Picture } from '@porchlight/common/contracts/picture';
import pLimit from 'p-limit';
import { useMemo } from 'react';
import { useDevice } from '../contexts/device';
import { useSession, type Session } from '../contexts/session';
import type { PhotoFile, PhotoRequest, Photos, Sending } from '../device/photos';
import { Fault } from '../utils/faults';
import { settle } from './api';

/** Held by work that outlives its screen, so that it never goes on under the next user's session. */
export interface MediaAccess extends Session {
  serverUrl: string;
  photos: Photos;
}

export interface UploadTarget {
  mediaId: string;
  groupId: string;
  purpose: MediaPurpose;
}

/** A decoded camera photo takes 50 MB or more. */
const shrinking = pLimit(1);

export function useMediaAccess(): MediaAccess {
  const { serverUrl, photos } = useDevice();
  const session = useSession();
  return useMemo(() => ({ ...session, serverUrl, photos }), [session, serverUrl, photos]);
}

const requestOf = ({ serverUrl, token }: MediaAccess, path: string): PhotoRequest => ({
  uri: serverUrl + path,
  headers: { authorization: `Bearer ${token}` },
});

/** Without a width, in pixels, it names the full size. */
export const photoRequest = (access: MediaAccess, id: string, width?: number): PhotoRequest =>
  requestOf(access, pathOf(mediaApi.get, { id }) + (width ? `?width=${width}` : ''));

export async function downloadPhoto(
  access: MediaAccess,
  mediaId: string,
  width?: number,
): Promise<PhotoFile> {
  const { status, data } = await access.photos.download(photoRequest(access, mediaId, width));
  if (status === 404) throw new Fault('notFound', status);
  // A success may come from the device's cache, which says nothing about the network.
  return status === 200 ? (data as PhotoFile) : settle(status, data, access.token);
}

/** Shrinks a photo where the device can, and sends it. */
export async function uploadPhoto(
  access: MediaAccess,
  original: PhotoFile,
  { mediaId, groupId, purpose }: UploadTarget,
  sending: Sending = {},
): Promise<Picture> {
  const shrunk = await shrinking(() => original.shrink().catch(() => undefined));
  const file = shrunk ?? original;
  try {
    if (file.bytes > mediaLimits.bytes)
      throw new Fault('photoTooLarge', 413, { limit: mediaLimits.megabytes });
    const path = `${mediaApi.upload.path}?groupId=${groupId}&purpose=${purpose}&id=${mediaId}`;
    const { status, data } = await file.upload(requestOf(access, path), sending);
    if (sending.signal?.aborted) throw new Error('The upload was cancelled.');
    return pictureOf(settle<StoredMedia>(status, data, access.token));
  } finally {
    shrunk?.release();
  }
}
