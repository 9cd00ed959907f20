import { pathOf } from '@porchlight/common/contracts/endpoint';
import {
  mediaApi,
  mediaLimits,
  pictureOf,
  type MediaPurpose,
  type Picture,
  type StoredMedia,
} from '@porchlight/common/contracts/media';
import { SECOND } from '@porchlight/common/durations';
import { CanceledError } from 'axios';
import pLimit from 'p-limit';
import { useMemo } from 'react';
import { useDevice } from '../contexts/device';
import { useSession, type Session } from '../contexts/session';
import type { ServerAnswer } from '../device/files';
import type { PhotoFile, PhotoRequest, Photos, Sending } from '../device/photos';
import { AppError } from '../utils/errors';
import { settle } from './client/api';

/** Held by work that outlives its screen, so that it never goes on under the next user's session. */
export interface MediaAccess extends Session {
  serverUrl: string;
  photos: Photos;
}

export interface UploadTarget {
  mediaId: string;
  groupId: string;
  purpose: MediaPurpose;
  /** Where a flash photo is listed. */
  sortAt?: string;
  allowsPosts?: boolean;
}

/** A decoded camera photo takes 50 MB or more. */
const shrinking = pLimit(1);

/** How long an upload may make no progress. Once it is all sent, the server may have others to decode first. */
const stallTimeouts = { sending: 30 * SECOND, sent: 120 * SECOND };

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
  if (status === 404) throw new AppError('notFound', status);
  if (status === 410) throw new AppError('photoMissing', status);
  // A success may come from the device's cache, which says nothing about the network.
  return status === 200 ? (data as PhotoFile) : settle(status, data, access.token);
}

/** A slow upload may take as long as it needs, but one that stands still is stopped. */
async function uploadUnlessStalled(
  file: PhotoFile,
  request: PhotoRequest,
  { signal, onProgress }: Sending,
): Promise<ServerAnswer> {
  const controller = new AbortController();
  const stop = (): void => controller.abort();
  if (signal?.aborted) stop();
  signal?.addEventListener('abort', stop);
  let timer = setTimeout(stop, stallTimeouts.sending);
  function noteProgress(fraction: number): void {
    clearTimeout(timer);
    timer = setTimeout(stop, fraction < 1 ? stallTimeouts.sending : stallTimeouts.sent);
    onProgress?.(fraction);
  }
  const answer = await file
    .upload(request, { signal: controller.signal, onProgress: noteProgress })
    .finally(() => clearTimeout(timer));
  if (!answer.status && controller.signal.aborted && !signal?.aborted) throw new AppError('uploadStalled');
  return answer;
}

/** A photo that does not load says nothing about the network, so this leaves the app's online state alone. */
export async function isPhotoMissing(access: MediaAccess, mediaId: string, width?: number): Promise<boolean> {
  const { status, data } = await access.photos.download(photoRequest(access, mediaId, width));
  if (status === 200) (data as PhotoFile).release();
  return status === 410;
}

/** Shrinks a photo where the device can, and sends it. */
export async function uploadPhoto(
  access: MediaAccess,
  original: PhotoFile,
  { mediaId, groupId, purpose, sortAt, allowsPosts }: UploadTarget,
  sending: Sending = {},
): Promise<Picture> {
  const shrunk = await shrinking(() => original.shrink().catch(() => undefined));
  const file = shrunk ?? original;
  try {
    if (file.bytes > mediaLimits.bytes)
      throw new AppError('photoTooLarge', 413, { limit: mediaLimits.megabytes });
    const asFlash = (sortAt ? `&sortAt=${sortAt}` : '') + (allowsPosts ? '&allowsPosts=true' : '');
    const path = `${mediaApi.upload.path}?groupId=${groupId}&purpose=${purpose}&id=${mediaId}${asFlash}`;
    const { status, data } = await uploadUnlessStalled(file, requestOf(access, path), sending);
    if (sending.signal?.aborted) throw new CanceledError();
    return pictureOf(settle<StoredMedia>(status, data, access.token));
  } finally {
    shrunk?.release();
  }
}
