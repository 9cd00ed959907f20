import { readdir } from 'node:fs/promises';
import { fileName, sizesOf } from '@porchlight/backend/services/media/files';
import type { Site } from './site';

export const IN_STEP = { missing: [], orphaned: [] };

/** Compares the media folder with the files that the records point to. */
export async function auditFiles({ db, settings }: Site) {
  const { rows } = await db.query('select storage_key, width from media');
  const recorded = rows.flatMap(({ storage_key, width }) =>
    sizesOf(width).map((size) => fileName(storage_key, size)),
  );
  const entries = await readdir(settings.MEDIA_DIR, { recursive: true, withFileTypes: true });
  const stored = entries.filter((entry) => entry.isFile()).map(({ name }) => name);
  return {
    missing: recorded.filter((name) => !stored.includes(name)),
    orphaned: stored.filter((name) => !recorded.includes(name)),
  };
}
