import { randomUUID } from 'node:crypto';
import type { Parsed } from '@porchlight/common/contracts/endpoint';
import type { mediaApi, StoredMedia } from '@porchlight/common/contracts/media';
import type { Context } from '../../context';
import { admit } from '../access';
import { hasQuotaLeft, quotaRefusal } from '../flash/quota';
import { shareAsFlash } from '../flash/sharing';
import type { Viewer } from '../sessions';
import { developPhoto } from './develop';
import { withSpooled } from './spool';
import { findRepeat, storePhoto } from './store';
import { inTurn } from './turns';

export interface ArrivingFile {
  chunks(): AsyncIterable<Uint8Array>;
  /** Throws once the sender has hung up, so that a cancelled upload costs nothing. */
  checkStillWanted(): void;
}

export async function uploadPhoto(
  context: Context,
  viewer: Viewer,
  { groupId, purpose, sortAt, id = randomUUID() }: Parsed<typeof mediaApi.upload>['query'],
  file: ArrivingFile,
): Promise<StoredMedia> {
  const { profileId } = await admit(context, viewer, { groupId });
  const destination = { id, groupId, purpose, uploaderId: viewer.id };
  return inTurn(viewer.id, async () => {
    // In this order, a retry of the month's last photo is never taken for one too many.
    const isAllowed = purpose !== 'flash' || (await hasQuotaLeft(context, viewer));
    const repeat = await findRepeat(context.db, destination);
    if (repeat) return repeat;
    if (!isAllowed) throw quotaRefusal(viewer);

    const prints = await withSpooled(file.chunks(), (read) =>
      developPhoto(viewer.id, () => {
        file.checkStillWanted();
        return read();
      }),
    );
    return storePhoto(context, destination, prints, async (tx, now) => {
      file.checkStillWanted();
      if (purpose === 'flash') await shareAsFlash(tx, viewer, { id, groupId, profileId, sortAt }, now);
    });
  });
}
