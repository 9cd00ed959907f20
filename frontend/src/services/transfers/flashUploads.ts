import { flashLimits } from '@porchlight/common/contracts/flash';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import { useEffect } from 'react';
import type { PhotoFile } from '../../device/photos';
import { AppError } from '../../utils/errors';
import { serverNow } from '../../utils/serverClock';
import { readUserEntries, storeUserEntry, userKey, userKeys } from '../../utils/userStorage';
import { refresh } from '../client/queries';
import { useMediaAccess, type MediaAccess } from '../media';
import { cancelUpload, isOnItsWay, isUnfinished, queueUpload, useUploads } from './uploads';

/** Stored as JSON, one key each, beside a kept copy. A release that changes this must still read every earlier `format`. */
interface UnsentFlash {
  format: 1;
  mediaId: string;
  groupId: string;
  pickedAt: number;
  /** Its place among the photos that were picked with it. */
  position?: number;
  allowsPosts?: boolean;
}

const KEY_PREFIX = 'unsentFlash/';

/** Copies are made one at a time, and none is deleted or released before it is made. */
const inTurn = pLimit(1);

/** On a full device the upload goes on all the same, from the picked file. */
const ignore = (): void => undefined;

export const countUnsentFlash = async (userId: string): Promise<number> =>
  (await userKeys(userId, KEY_PREFIX)).length;

export const countFlashOnItsWay = (): number =>
  Object.values(useUploads.getState()).filter((upload) => upload.purpose === 'flash' && isOnItsWay(upload))
    .length;

/** A day later its owner may think better of it. It may also have arrived unanswered, and expired since. */
function blockerOf({ pickedAt }: UnsentFlash, file: PhotoFile | undefined): AppError | undefined {
  if (!file) return new AppError('photoNotOnDevice');
  return serverNow() - pickedAt < flashLimits.lifetime ? undefined : new AppError('flashPickedLongAgo');
}

function queue(access: MediaAccess, client: QueryClient, unsent: UnsentFlash, file?: PhotoFile): void {
  const { userId, photos } = access;
  const { mediaId, groupId, pickedAt, allowsPosts, position = 0 } = unsent;
  const sortAt = new Date(pickedAt - position).toISOString();
  const blocker = blockerOf(unsent, file);
  queueUpload(
    { mediaId, groupId, purpose: 'flash', sortAt, allowsPosts, previewUri: file?.uri },
    {
      access,
      open: async () => file ?? Promise.reject(blocker),
      // Its tile stays until the grid has the photo itself.
      onDone: () => void refresh(client, ['flash'], groupId).then(() => cancelUpload(mediaId)),
      onSettled() {
        AsyncStorage.removeItem(userKey(userId, KEY_PREFIX + mediaId)).catch(ignore);
        inTurn(() => photos.deleteCopies(userId, [mediaId])).catch(ignore);
      },
      onGone: () => void inTurn(() => file?.release()),
    },
    blocker,
  );
}

/** Starts a photo's upload, and keeps it on the device until it has arrived. */
function shareOne(access: MediaAccess, client: QueryClient, unsent: UnsentFlash, file: PhotoFile): void {
  const { userId } = access;
  const { mediaId } = unsent;
  // The note goes first, so that a photo whose copy was never made is reported.
  storeUserEntry(userId, KEY_PREFIX + mediaId, JSON.stringify(unsent)).catch(ignore);
  queue(access, client, unsent, file);
  inTurn(async () => {
    if (isUnfinished(useUploads.getState()[mediaId])) await file.keep(userId, mediaId);
  }).catch(ignore);
}

/** Shares the photos of one pick, which keep their order however their uploads end. */
export function shareFlash(
  access: MediaAccess,
  client: QueryClient,
  groupId: string,
  files: PhotoFile[],
  allowsPosts = false,
): void {
  const pick = { format: 1, groupId, allowsPosts, pickedAt: serverNow() } as const;
  files.forEach((file, position) =>
    shareOne(access, client, { ...pick, mediaId: randomUUID(), position }, file),
  );
}

/** Takes up the flash photos that were still unsent when the app closed. */
export function useUnsentFlashResumed(): void {
  const access = useMediaAccess();
  const client = useQueryClient();
  useEffect(() => {
    let isSignedIn = true;
    async function resume(): Promise<void> {
      const waiting = await readUserEntries<UnsentFlash>(access.userId, KEY_PREFIX);
      waiting.sort(
        (one, other) => one.pickedAt - other.pickedAt || (one.position ?? 0) - (other.position ?? 0),
      );
      for (const unsent of waiting) {
        const copy = await access.photos.findCopy(access.userId, unsent.mediaId);
        if (isSignedIn) queue(access, client, unsent, copy);
      }
    }
    void resume();
    return () => void (isSignedIn = false);
  }, [access, client]);
}
