import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Parsed } from '@porchlight/common/contracts/endpoint';
import type { mediaApi, StoredMedia } from '@porchlight/common/contracts/media';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import { failedIn } from '../../gateways/mediaStorage';
import { requireAccess } from '../access';
import { hasQuotaLeft, quotaError } from '../flash/quota';
import { shareAsFlash } from '../flash/sharing';
import type { Viewer } from '../sessions';
import { processImage } from './processImage';
import { findRepeat, inTurn, storePhoto } from './store';

/** With one chunk for each turn of the event loop, many uploads at once leave it and the thread pool to others. */
const oneAtATime = pLimit(1);

/** Parks arriving bytes on disk while `work` runs. The file has no name, so not even a crash leaves it behind. */
async function withSpooled<Result>(
  chunks: AsyncIterable<Uint8Array>,
  work: (read: () => Promise<Buffer>) => Promise<Result>,
): Promise<Result> {
  const path = join(tmpdir(), `porchlight-upload-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600).catch(failedIn(tmpdir()));
  try {
    await unlink(path);
    for await (const chunk of chunks)
      await oneAtATime(() => file.appendFile(chunk)).catch(failedIn(tmpdir()));
    return await work(async () => {
      const { size } = await file.stat();
      return (await file.read(Buffer.alloc(size), 0, size, 0)).buffer;
    });
  } finally {
    await file.close();
  }
}

export interface IncomingFile {
  chunks(): AsyncIterable<Uint8Array>;
  /** Throws once the sender has hung up, so that a cancelled upload costs nothing. */
  checkStillWanted(): void;
}

export async function uploadPhoto(
  context: Context,
  viewer: Viewer,
  { groupId, purpose, sortAt, allowsPosts, id = randomUUID() }: Parsed<typeof mediaApi.upload>['query'],
  file: IncomingFile,
): Promise<StoredMedia> {
  const destination = { id, groupId, purpose, uploaderId: viewer.id };
  return inTurn(viewer.id, async () => {
    const { profileId } = await requireAccess(context, viewer, { groupId });
    // In this order, a retry of the month's last photo is never taken for one too many.
    const isAllowed = purpose !== 'flash' || (await hasQuotaLeft(context, viewer));
    const repeat = await findRepeat(context.db, destination);
    if (repeat) return repeat;
    if (!isAllowed) throw quotaError(viewer);

    const variants = await withSpooled(file.chunks(), (read) =>
      processImage(viewer.id, () => {
        file.checkStillWanted();
        return read();
      }),
    );
    return storePhoto(context, destination, variants, async (tx, now) => {
      file.checkStillWanted();
      if (purpose === 'flash')
        await shareAsFlash(
          tx,
          viewer,
          { id, groupId, profileId, sortAt, allowsPosts: allowsPosts === 'true' },
          now,
        );
    });
  });
}
