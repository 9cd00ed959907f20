import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { mediaApi, type MediaPurpose } from '@porchlight/common/contracts/media';
import sharp from 'sharp';
import type { ApiClient } from '../../dev/server/apiClient';
import type { TestServer } from './server';

/** Red, green, blue and yellow quarters, in reading order, so that any turn or mirroring shows. */
export const quarters = (width: number, height: number) =>
  sharp(Buffer.from([255, 0, 0, 0, 255, 0, 0, 0, 255, 255, 255, 0]), {
    raw: { width: 2, height: 2, channels: 3 },
  }).resize(width, height, { fit: 'fill', kernel: 'nearest' });

export const makePhoto = (width = 160, height = 120) => quarters(width, height).jpeg().toBuffer();

export function photoForm(bytes: Uint8Array) {
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export async function uploadPhoto(
  person: ApiClient,
  groupId: string,
  purpose: MediaPurpose = 'post',
  bytes?: Uint8Array,
) {
  const body = photoForm(bytes ?? (await makePhoto()));
  return person.call(mediaApi.upload, { query: { groupId, purpose }, body });
}

export async function storedFiles({ context }: TestServer) {
  const all = await readdir(context.settings.MEDIA_DIR!, { recursive: true, withFileTypes: true });
  return all
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();
}
