import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { userKey } from '../../utils/userStorage';

const store = createStore('porchlight-draft-photos', 'copies');

/** Bytes are stored, since a stored File only points at the user's disk, and private Safari takes no Blob. */
export async function keepBlob(userId: string, mediaId: string, blob: Blob): Promise<void> {
  await set(userKey(userId, mediaId), await blob.arrayBuffer(), store);
}

export async function findBlob(userId: string, mediaId: string): Promise<Blob | undefined> {
  const bytes = await get<ArrayBuffer>(userKey(userId, mediaId), store);
  return bytes && new Blob([bytes]);
}

export async function deleteBlobs(userId: string, mediaIds?: string[]): Promise<void> {
  const unwanted =
    mediaIds?.map((mediaId) => userKey(userId, mediaId)) ??
    (await keys<string>(store)).filter((key) => key.startsWith(userKey(userId, '')));
  await delMany(unwanted, store);
}
