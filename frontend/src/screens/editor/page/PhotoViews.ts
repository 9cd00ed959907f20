import type { PhotoAttrs } from '@porchlight/common/contracts/postBody';
import {
  intoLines,
  PHOTO_GAP,
  placeLine,
  withShape,
  type PhotoSpace,
} from '@porchlight/common/rules/photoLayout';
import type { Node } from '@tiptap/pm/model';
import type { PageLabels, UploadNote } from '../../../device/editor';
import { isPhoto } from './photoNode';
import { PhotoView, type InputMethod } from './PhotoView';

interface Listener {
  onChoose(mediaId: string, means: InputMethod): void;
  onAddText(mediaId: string): void;
  onRetry(): void;
  onRemove(mediaId: string): void;
  /** A photo that has no picture yet has come near the screen. */
  onNear(mediaId: string): void;
}

/** Keeps the ring around a revealed photo in view. */
const REVEAL_MARGIN = 20;

/** All the photos on the page, with what is known of them beside the post itself. */
export class PhotoViews {
  private readonly views = new Map<string, PhotoView>();
  private readonly addresses = new Map<string, string>();
  private readonly nearness: IntersectionObserver;
  private notes: Record<string, UploadNote> = {};
  private words?: PageLabels;
  private revealed?: { mediaId: string; coveredHeight: number };
  space?: PhotoSpace;

  constructor(
    private readonly scroller: HTMLElement,
    private readonly listener: Listener,
  ) {
    this.nearness = new IntersectionObserver(
      (sightings) => {
        for (const { target, isIntersecting } of sightings) {
          const { mediaId } = (target as HTMLElement).dataset;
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
      onAddText: () => this.listener.onAddText(mediaId),
      onRetry: this.listener.onRetry,
      onRemove: () => this.listener.onRemove(mediaId),
      onDestroy: () => {
        this.nearness.unobserve(view.dom);
        // A photo that moves gets its new view before it loses the old one.
        if (this.views.get(mediaId) === view) this.views.delete(mediaId);
      },
    });
    view.setLabels(this.words);
    view.showPicture(this.addresses.get(mediaId));
    view.showUpload(this.notes[mediaId]);
    this.views.set(mediaId, view);
    this.nearness.observe(view.dom);
    return view;
  }

  /** `trial` is drawn in place of that photo's own corners. */
  layOut(doc: Node, trial?: Pick<PhotoAttrs, 'mediaId' | 'cornerRadius'>): void {
    if (!this.space) return;
    for (const line of intoLines(doc.children, (node) => node.attrs.size === 'small')) {
      if (trial && !line.some(({ attrs }) => attrs.mediaId === trial.mediaId)) continue;
      const photos = line
        .filter(isPhoto)
        .map(({ attrs }) =>
          withShape({ ...(attrs as PhotoAttrs), ...(attrs.mediaId === trial?.mediaId && trial) }),
        );
      placeLine(photos, this.space).forEach(({ photo, box }, index) =>
        this.views.get(photo.mediaId)?.place(box, index ? PHOTO_GAP : box.left, photos.length > 1),
      );
    }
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
    this.views.get(mediaId)?.print.focus({ preventScroll: true });
  }

  reveal(mediaId: string, coveredHeight: number): void {
    const { scroller } = this;
    this.revealed = { mediaId, coveredHeight };
    scroller.style.setProperty('--covered', `${coveredHeight}px`);
    const figure = this.views.get(mediaId)?.dom.getBoundingClientRect();
    if (!figure) return;
    const room = scroller.clientHeight - coveredHeight;
    const top = figure.top - scroller.getBoundingClientRect().top;
    if (top >= REVEAL_MARGIN && top + figure.height + REVEAL_MARGIN <= room) return;
    scroller.scrollBy({
      top: top - Math.max(REVEAL_MARGIN, (room - figure.height) / 2),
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
