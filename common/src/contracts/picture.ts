import { z } from 'zod';
import { id } from './fields';

/** Enough to reserve a stored photo's space and blur it in. `placeholder` is a ThumbHash in base64. */
export const picture = z.object({ mediaId: id, width: z.int(), height: z.int(), placeholder: z.string() });
export type Picture = z.infer<typeof picture>;
