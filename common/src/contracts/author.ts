import { z } from 'zod';
import { id } from './fields';

/** The profile that wrote something. Records hold `null` in its place for a deleted account. */
export const author = z.object({
  id,
  userId: id,
  nickname: z.string(),
  avatarMediaId: id.nullable(),
  /** Differs between the people of a group. An earlier release's offline cache lacks it. */
  colourIndex: z.int().optional(),
});
export type Author = z.infer<typeof author>;
