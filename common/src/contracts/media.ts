import { z } from 'zod';
import { endpoint } from './endpoint';
import { byId, id, instant } from './fields';

/** Enough to reserve a stored photo's space and blur it in. `placeholder` is a ThumbHash in base64. */
export const picture = z.object({ mediaId: id, width: z.int(), height: z.int(), placeholder: z.string() });
export type Picture = z.infer<typeof picture>;

export const mediaLimits = {
  megabytes: 40,
  bytes: 40 * 1024 * 1024,
  megapixels: 220,
  /** For AVIF, and for HEIC that is not in tiles. */
  heicMegapixels: 64,
  uploadsAtOnce: 200,
  unusedDays: 30,
} as const;

/** At 3x on a phone these suit an avatar, a tile or small photo, a medium photo and a full one. */
export const photoWidths = [180, 480, 720, 1080] as const;

export const mediaPurposes = ['post', 'flash', 'avatar'] as const;
export type MediaPurpose = (typeof mediaPurposes)[number];

export const storedMedia = picture.omit({ mediaId: true }).extend({ id });
export type StoredMedia = z.infer<typeof storedMedia>;

export const pictureOf = ({ id: mediaId, ...shape }: StoredMedia): Picture => ({ mediaId, ...shape });

export const mediaApi = {
  upload: endpoint({
    method: 'POST',
    path: '/media',
    summary: 'Upload a photo as the multipart field `file`; the purpose `flash` also shares it',
    query: z.object({
      groupId: id,
      purpose: z.enum(mediaPurposes),
      id: id.optional(),
      /** Where a flash photo is listed, latest first. Falling times keep the photos of one pick in their order. */
      sortAt: instant.optional(),
      /** Lets the other members copy a flash photo into their posts. */
      allowsPosts: z.enum(['true', 'false']).optional(),
    }),
    takes: 'multipart/form-data',
    response: storedMedia,
    status: 201,
  }),
  get: endpoint({
    method: 'GET',
    path: '/media/:id',
    summary: 'Fetch a photo: the full size as JPEG or PNG, or the narrowest WebP that fills `width` pixels',
    params: byId,
    query: z.object({ width: z.coerce.number<number>().int().min(1).max(100_000).optional() }),
    gives: ['image/jpeg', 'image/png', 'image/webp'],
    status: 200,
  }),
};
