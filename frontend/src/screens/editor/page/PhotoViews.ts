import type { PhotoAttrs } from '@porchlight/common/contracts/postBody';
import { alignShares, PHOTO_GAP, placeRow, type PhotoBox } from '@porchlight/common/rules/photoLayout';
import {
  changePhotos,
  photosInRow,
  rowAround,
  rowsOf,
  type PhotoChanges,
} from '@porchlight/common/rules/photoRows';
import type { Node } from '@tiptap/pm/model';
import type { PageLabels, PageTheme, UploadNote } from '../../../device/editor';
import { blocksIn, type PageBlock } from './photoNode';
import { PhotoView, type InputMethod } from './PhotoView';

interface Listener {
  onChoose(mediaId: string, means: InputMethod): void;
  onRetry(): void;
  onRemove(mediaId: string): void;
  /** A photo that has no picture yet has come near the screen. */
  onNear(mediaId: string): void;
}

interface PhotoPlace {
  view: PhotoView;
  photo: PhotoAttrs;
  box: PhotoBox;
  isAlone: boolean;
  /** The share of any growth that goes to its left. */
  anchor: number;
  followsParagraph: boolean;
}

/** Keeps a revealed photo's label and frame in view. */
const REVEAL_MARGIN = { top: 44, bottom: 12 };

/** All the photos on the page, with what is known of them beside the post itself. */
export class PhotoViews {
  private readonly views = new Map<string, PhotoView>();
  private readonly addresses = new Map<string, string>();
  private readonly nearness: IntersectionObserver;
  private notes: Record<string, UploadNote> = {};
  private words?: PageLabels;
  private revealed?: { mediaId: string; coveredHeight: number };
  private blocks: PageBlock[] = [];
  theme?: PageTheme;

  constructor(
    private readonly scroller: HTMLElement,
    private readonly listener: Listener,
  ) {
    this.nearness = new IntersectionObserver(
      (sightings) => {
        for (const { target, isIntersecting } of sightings) {
          const mediaId = target.parentElement?.dataset.mediaId;
          if (isIntersecting && mediaId && !this.addresses.has(mediaId)) listener.onNear(mediaId);
        }
      },
      { root: scroller, rootMargin: '100% 0px' },
    );
  }

  createView(attrs: PhotoAttrs): PhotoView {
    const { mediaId } = attrs;
    const view: PhotoView = new PhotoView(attrs, {
      onChoose: (means) => this.listener.onChoose(mediaId, means),
      onRetry: this.listener.onRetry,
      onRemove: () => this.listener.onRemove(mediaId),
      onDestroy: () => {
        this.nearness.unobserve(view.mount);
        // A photo that moves gets its new view before it loses the old one.
        if (this.views.get(mediaId) === view) this.views.delete(mediaId);
      },
    });
    view.setLabels(this.words);
    view.showPicture(this.addresses.get(mediaId));
    view.showUpload(this.notes[mediaId]);
    this.views.set(mediaId, view);
    this.nearness.observe(view.mount);
    return view;
  }

  /** Without a document, it draws the last one again. */
  layOut(doc?: Node): void {
    if (doc) this.blocks = blocksIn(doc);
    if (!this.theme) return;
    for (const row of rowsOf(this.blocks).map(photosInRow)) {
      if (!row.length) continue;
      const { height, photos, captions } = placeRow(row, this.theme.space);
      const columns = captions.map(({ left, width, photos: captioned }, index) => ({
        gap: index ? PHOTO_GAP : left,
        width,
        views: captioned.flatMap(({ mediaId }) => this.views.get(mediaId) ?? []),
      }));
      for (const { photo, box } of photos) {
        const view = this.views.get(photo.mediaId);
        const isLast = photo === row.at(-1);
        view?.place(box, this.theme);
        view?.reserve(isLast ? height : 0);
        view?.holdCaptions(isLast ? columns : []);
      }
    }
  }

  /** Where a photo stands, or would stand after these changes. */
  placeOf(mediaId: string, changes?: PhotoChanges): PhotoPlace | undefined {
    const view = this.views.get(mediaId);
    if (!view || !this.theme) return undefined;
    const row = rowAround(changes ? changePhotos(this.blocks, [mediaId], changes) : this.blocks, mediaId);
    const placed = placeRow(row, this.theme.space).photos.find(({ photo }) => photo.mediaId === mediaId);
    if (!placed) return undefined;
    const { photo, box } = placed;
    const isAlone = row.length === 1;
    const anchor = isAlone
      ? alignShares[photo.align ?? 'centre']
      : box.left / (this.theme.space.columnWidth - box.width);
    const first = this.views.get(row[0]?.mediaId ?? mediaId);
    return { view, photo, box, isAlone, anchor, followsParagraph: !!first?.dom.matches('p + *') };
  }

  setLabels(words: PageLabels): void {
    this.words = words;
    this.views.forEach((view) => view.setLabels(words));
  }

  showPicture(mediaId: string, address: string): void {
    this.addresses.set(mediaId, address);
    this.views.get(mediaId)?.showPicture(address);
  }

  noteUploads(notes: Record<string, UploadNote>): void {
    this.notes = notes;
    this.views.forEach((view, mediaId) => view.showUpload(notes[mediaId]));
  }

  ring(chosenId: string | undefined): void {
    this.views.forEach((view, mediaId) => view.dom.classList.toggle('chosen', mediaId === chosenId));
    if (chosenId !== this.revealed?.mediaId) this.revealed = undefined;
    if (!chosenId) this.scroller.style.removeProperty('--covered');
  }

  focus(mediaId: string): void {
    this.views.get(mediaId)?.button.focus({ preventScroll: true });
  }

  reveal(mediaId: string, coveredHeight: number): void {
    const { scroller } = this;
    this.revealed = { mediaId, coveredHeight };
    scroller.style.setProperty('--covered', `${coveredHeight}px`);
    const view = this.views.get(mediaId);
    if (!view) return;
    const [photo, notes] = [view.mount.getBoundingClientRect(), view.notes.getBoundingClientRect()];
    const height = (notes.height ? notes : photo).bottom - photo.top;
    const room = scroller.clientHeight - coveredHeight;
    scroller.style.setProperty('--room', `${room}px`);
    const top = photo.top - scroller.getBoundingClientRect().top;
    if (top >= REVEAL_MARGIN.top && top + height + REVEAL_MARGIN.bottom <= room) return;
    scroller.scrollBy({
      top: top - Math.max(REVEAL_MARGIN.top, (room - height) / 2),
      behavior: matchMedia('(prefers-reduced-motion: reduce)').matches ? 'instant' : 'smooth',
    });
  }

  /** Restyling the photos above the chosen one can carry it off the screen. */
  revealAgain(): void {
    if (this.revealed) this.reveal(this.revealed.mediaId, this.revealed.coveredHeight);
  }

  destroy(): void {
    this.nearness.disconnect();
  }
}
