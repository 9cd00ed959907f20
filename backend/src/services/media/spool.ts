import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { failedIn } from '../../gateways/mediaStorage';

/** With one chunk for each turn of the event loop, many uploads at once leave it and the thread pool to others. */
const oneAtATime = pLimit(1);

/** Parks arriving bytes on disk while `work` runs. The file has no name, so not even a crash leaves it behind. */
export async function withSpooled<Result>(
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
