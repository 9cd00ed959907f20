import type { Readable } from 'node:stream';

export interface MediaStorage {
  put(name: string, bytes: Uint8Array): Promise<void>;
  /** Null when there is no such file. */
  open(name: string): Promise<Readable | null>;
  /** Removing a missing file is no error. */
  remove(name: string): Promise<void>;
}
