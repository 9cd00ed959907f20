import type { ReactNode } from 'react';
import { OpenViewer, type ViewerProps } from './OpenViewer';
import type { ViewerPhoto } from './viewerPhoto';

interface Props<Photo extends ViewerPhoto> extends ViewerProps<Photo> {
  /** The photo to open at. The viewer is closed while there is none. */
  openId: string | undefined;
}

/** Fills the screen with a post's or a flash's photos, each with its comments. */
export function PhotoViewer<Photo extends ViewerPhoto>({ openId, ...viewer }: Props<Photo>): ReactNode {
  return openId !== undefined && <OpenViewer key={openId} {...viewer} firstId={openId} />;
}
