import type { EditorCommand, EditorEvent } from '../editor';

/** What crosses TenTap's bridge. `editor-ready` is TenTap's own name. */
export type BridgeMessage =
  | { type: 'editor-ready' }
  | { type: 'post-command'; payload: EditorCommand }
  | { type: 'post-event'; payload: EditorEvent }
  /** A pasted picture, in base64. */
  | { type: 'post-picture'; payload: string };
