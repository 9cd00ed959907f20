import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Parks arriving bytes on disk while `work` runs. The file has no name, so not even a crash leaves it behind. */
export async function withSpooled<Result>(
  chunks: AsyncIterable<Uint8Array>,
  work: (read: () => Promise<Buffer>) => Promise<Result>,
): Promise<Result> {
  const path = join(tmpdir(), `porchlight-upload-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    await writeFile(file, chunks);
    return await work(async () => {
      const { size } = await file.stat();
      return (await file.read(Buffer.alloc(size), 0, size, 0)).buffer;
    });
  } finally {
    await file.close();
  }
}
