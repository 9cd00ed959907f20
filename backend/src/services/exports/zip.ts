import { addAbortSignal, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  content: string | Readable;
  compress?: boolean;
}

async function feed(
  zip: ZipFile,
  entries: AsyncIterable<ZipEntry>,
  mtime: Date,
  closed: AbortSignal,
): Promise<void> {
  // The library keeps what each entry was added with until the end, so that must not be the entry's own stream.
  let source: Readable;
  const current = (give: (error: null, stream: Readable) => void): void => give(null, source);
  for await (const { path, content, compress } of entries) {
    source = addAbortSignal(
      closed,
      typeof content === 'string' ? Readable.from(Buffer.from(content)) : content,
    );
    zip.addReadStreamLazy(path, { mtime, compress }, current);
    await finished(source);
  }
  zip.end();
}

/** Asks for each entry only when the reader has taken the last. A reader that hangs up ends it all. */
export function zipOf(entries: AsyncIterable<ZipEntry>, madeAt: Date): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const closed = new AbortController();
  const fail = (error: Error): void => void output.destroy(error);
  output.once('close', () => closed.abort());
  zip.on('error', fail);
  feed(zip, entries, madeAt, closed.signal).catch(fail);
  return output;
}
