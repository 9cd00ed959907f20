import type { Readable } from 'node:stream';

export interface MediaStorage {
  put(name: string, bytes: Uint8Array): Promise<void>;
  /** Null when there is no such file, or it is empty or shorter than `minBytes`. */
  open(name: string, minBytes?: number): Promise<Readable | null>;
  /** Null when there is no such file. */
  size(name: string): Promise<number | null>;
  /** Removing a missing file is no error. */
  remove(name: string): Promise<void>;
}

/** From the file system, Ceph and MinIO. */
const outOfSpaceCodes = [
  'ENOSPC',
  'EDQUOT',
  'QuotaExceeded',
  'XMinioStorageFull',
  'XMinioAdminBucketQuotaExceeded',
];

export const isOutOfSpace = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && outOfSpaceCodes.includes(String(error.code));

/** A failed write names no path, and the log must say which disk to look at. */
export function failedIn(folder: string): (error: Error) => never {
  return (error) => {
    throw Object.assign(error, { folder });
  };
}
