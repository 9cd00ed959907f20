import type { Look } from '@porchlight/common/contracts/look';
import type { PhotoAttrs, PostBody, TextStyleName } from '@porchlight/common/contracts/postBody';
import type { Palette } from '@porchlight/common/rules/palette';
import type { PhotoSpace } from '@porchlight/common/rules/photoLayout';
import type { FormerPlace, PhotoChanges } from '@porchlight/common/rules/photoRows';
import type { PostLayout } from '@porchlight/common/rules/postLayouts';
import type { ComponentType, ReactNode } from 'react';
import type { PhotoFile } from './photos';

export type Format =
  | TextStyleName
  | 'heading'
  | 'subheading'
  | 'bulletList'
  | 'orderedList'
  | 'blockquote'
  | 'pullQuote'
  | 'centred';
export type EditorAction = Format | 'divider' | 'indent' | 'outdent' | 'undo' | 'redo';

export type PhotoStyle = Pick<PhotoAttrs, 'size' | 'cornerRadius' | 'themeCorners'>;
export type MeasuredPhoto = Pick<PhotoAttrs, 'mediaId' | 'width' | 'height'>;

export interface Writing {
  title: string;
  body: PostBody;
  /** The setting that was used last, which new photos start from. */
  photoStyle?: PhotoStyle;
}

/** What holds where the caret is. */
export interface Caret {
  formats: Format[];
  link?: string;
  hasSelectedText: boolean;
  canUndo: boolean;
  canRedo: boolean;
}

export interface ChosenPhoto extends PhotoAttrs {
  /** How many blocks stand above it. */
  place: number;
  /** It was chosen by keyboard or screen reader, so the focus should follow to its controls. */
  byKey: boolean;
  canMoveUp: boolean;
  canMoveDown: boolean;
  /** The photos of its row, itself among them. */
  rowPhotos: PhotoAttrs[];
  /** The last photo of the row above, if that has room for this one. */
  joinableId?: string;
}

export interface PageTheme {
  look: Look;
  palette: Palette;
  families: { title: string; text: string; caption: string; plain: string };
  fontScale: number;
  space: PhotoSpace;
}

export interface PageFont {
  family: string;
  weight: '400' | '700';
  style: 'normal' | 'italic';
  address: string;
}

export type PageLabels = Record<
  | 'language'
  | 'title'
  | 'body'
  | 'bodyHint'
  | 'photo'
  | 'cover'
  | 'addText'
  | PhotoAttrs['size']
  | 'corners'
  | 'top'
  | 'cancelUpload'
  | 'retry'
  | 'remove',
  string
>;

/** The chips below the title. */
export interface PageDetails {
  date: { text: string; label: string };
  entry: { text: string; label: string; linked: boolean };
}

export interface UploadNote {
  text: string;
  /** From 0 to 1. Left out once the upload has failed. */
  progress?: number;
  canRetry?: boolean;
}

/** Each is one undo step. Most are named for the pure edit in `photoRows` that they apply, and take its arguments. */
export type PhotoCommand =
  /** Several are laid out as a magazine. */
  | { type: 'addPhotos'; photos: MeasuredPhoto[] }
  /** One after another, each with `index` blocks above it. */
  | { type: 'restorePhotos'; photos: FormerPlace[] }
  | { type: 'changePhotos'; mediaIds: string[]; changes: PhotoChanges }
  | { type: 'removePhotos'; mediaIds: string[] }
  | { type: 'captionPhoto'; mediaId: string; caption: string }
  | { type: 'stepPhoto'; mediaId: string; step: -1 | 1 }
  | { type: 'movePhoto'; mediaId: string; gap: number }
  | { type: 'moveRow'; index: number; gap: number }
  | { type: 'joinRow'; mediaId: string; besideId: string; side: 'before' | 'after' }
  | { type: 'leaveRow' | 'makeCover' | 'applyToAll'; mediaId: string }
  | { type: 'applyLayout'; layout: PostLayout; mediaIds?: string[] };

export type EditorCommand =
  | PhotoCommand
  | { type: 'open'; writing: Writing; themeRadius: number }
  | { type: 'setTheme'; theme: PageTheme }
  | { type: 'addFont'; font: PageFont }
  | { type: 'setLabels'; words: PageLabels }
  | { type: 'setDetails'; details: PageDetails }
  /** Takes the place of the title and its chips, which a part does not have. */
  | { type: 'setPartHeading'; heading?: string }
  | { type: 'setThemeRadius'; radius: number }
  /** Taken only while the title is empty. */
  | { type: 'suggestTitle'; title: string }
  /** A hidden page keeps its scroll and its undo history. */
  | { type: 'setHidden'; hidden: boolean }
  | { type: 'setTitleError'; error: string }
  | { type: 'act'; action: EditorAction }
  /** Null takes the link away. `text` is written when nothing is selected. */
  | { type: 'setLink'; href: string | null; text?: string }
  /** Draws these corners without changing the post. */
  | { type: 'tryCorners'; mediaId: string; radius: number }
  | { type: 'showPicture'; mediaId: string; address: string }
  | { type: 'setMeasured'; photo: MeasuredPhoto }
  | { type: 'noteUploads'; notes: Record<string, UploadNote> }
  /** Scrolls a photo into the part of the page that a sheet of this height leaves free. */
  | { type: 'revealPhoto'; mediaId: string; coveredHeight: number }
  | { type: 'leavePhoto' | 'blur' | 'report' };

export type EditorEvent =
  /** Something changed, and `written` will follow shortly. */
  | { type: 'changing' }
  | { type: 'written'; changes: Partial<Writing> }
  /** The phone ended the page. It takes no commands until it is ready again. */
  | { type: 'pageLost' }
  /** Answers `report`, after any `written` that was due. */
  | { type: 'reported' }
  | { type: 'caret'; caret: Caret }
  | { type: 'photoChosen'; photo: ChosenPhoto | null }
  | { type: 'pictureWanted'; mediaId: string }
  /** One Retry stands for every photo that failed. */
  | { type: 'retryWanted' }
  | { type: 'detailPressed'; detail: keyof PageDetails }
  /** Pasted or dropped. */
  | { type: 'photosPasted'; files: PhotoFile[] }
  | { type: 'pasteRefused' | 'fileRefused' | 'picturesLeftOut' };

export type SendCommand = (command: EditorCommand) => void;

export interface EditorPageProps {
  /** The page is blank and takes commands. A phone may load it again at any time, and then says so again. */
  onReady(send: SendCommand): void;
  onEvent(event: EditorEvent): void;
  /** The toolbar, which stays below the page and above the keyboard. */
  children?: ReactNode;
}

/** Where the editor's DOM core runs: in a div, or in a WebView. */
export interface EditorHost {
  Page: ComponentType<EditorPageProps>;
  /** An address at which the page can read a bundled font. */
  fontAddress(asset: number): Promise<string>;
  /** Where the editor must be downloaded, gets it now, in case the network is gone when it is needed. */
  fetchAhead?(): void;
}
