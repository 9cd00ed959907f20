import type { Picture } from '@porchlight/common/contracts/media';

/** `id` is the post photo's or the flash photo's, not its media's. */
export interface ViewerPhoto extends Picture {
  id: string;
  caption?: string;
  commentCount?: number;
}

export type PhotoKind = 'post' | 'flash';
