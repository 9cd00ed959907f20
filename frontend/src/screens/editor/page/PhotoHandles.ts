import { photoSizes } from '@porchlight/common/contracts/postBody';
import { limits } from '@porchlight/common/limits';
import { clamp } from '@porchlight/common/rules/photoLayout';
import { withRadius, type PhotoChanges } from '@porchlight/common/rules/photoRows';
import type { PageLabels } from '../../../device/editor';
import { button, element, icon } from './dom';
import { listenForDrag, listenForPinch, type Gesture, type Movement } from './gestures';
import type { PhotoViews } from './PhotoViews';

interface Listener {
  /** Once for each gesture, as the finger lifts. */
  onChange(mediaId: string, changes: PhotoChanges): void;
  onAddText(mediaId: string): void;
}

/** Within this many points of a size, the photo takes it exactly. */
const SNAP_DISTANCE = 10;
/** A very tall photo is equally wide at two sizes, and a drag must still reach each. */
const MIN_STEP = 32;
/** How far the photo follows past the smallest and the largest size. */
const OVERSHOOT = 16;
/** A side that would move less than this share of the growth could not follow a finger. */
const MIN_GROWTH = 0.2;

/** The chosen photo's frame, label and handles. A gesture redraws one photo, and changes the post when it ends. */
export class PhotoHandles {
  private readonly left = element('div', 'handle left');
  private readonly right = element('div', 'handle right');
  private readonly corner = element('div', 'handle corner');
  private readonly label = element('span', 'label');
  private readonly addText = element('span', '');
  private readonly above: HTMLElement;
  private readonly dom: HTMLElement;
  private words?: PageLabels;
  private chosenId = '';

  constructor(
    scroller: HTMLElement,
    private readonly views: PhotoViews,
    private readonly listener: Listener,
  ) {
    const pill = element('span', 'pill', icon('plus'), this.addText);
    this.above = button('above', () => listener.onAddText(this.chosenId), pill);
    const bar = element('div', 'bar', this.label, this.above);
    this.dom = element('div', 'handles', bar, this.left, this.right, this.corner);
    // The sheet says and does the same for a screen reader.
    this.label.ariaHidden = 'true';
    listenForDrag(this.left, () => this.startSideDrag('left'));
    listenForDrag(this.right, () => this.startSideDrag('right'));
    listenForDrag(this.corner, () => this.startRounding());
    listenForPinch(scroller, '.mount', (mount) =>
      this.startResizing(mount.parentElement?.dataset.mediaId ?? ''),
    );
  }

  setLabels(words: PageLabels): void {
    this.words = words;
    this.addText.textContent = words.addText;
  }

  choose(mediaId = ''): void {
    this.chosenId = mediaId;
    this.show();
  }

  show(mediaId = this.chosenId): void {
    const place = mediaId && this.views.placeOf(mediaId);
    if (!place) return this.dom.remove();
    const { view, photo, anchor } = place;
    if (this.dom.parentElement !== view.mount) view.mount.append(this.dom);
    this.left.hidden = anchor < MIN_GROWTH;
    this.right.hidden = anchor > 1 - MIN_GROWTH;
    this.corner.hidden = photo.shape === 'circle';
    this.above.hidden = place.followsParagraph;
    this.dom.classList.toggle('at-left', this.left.hidden);
    this.dom.classList.toggle('at-right', this.right.hidden);
    this.dom.classList.toggle('arched', photo.shape === 'arch');
    this.describe(photo);
  }

  private describe({ size = 'full', shape, cornerRadius }: PhotoChanges): void {
    const corners = shape === 'circle' ? '' : ` · ${this.words?.corners} ${cornerRadius}`;
    const text = `${this.words?.[size]}${corners}`;
    if (this.label.textContent !== text) this.label.textContent = text;
  }

  private finish(mediaId: string, changes: PhotoChanges | undefined): void {
    if (changes) this.listener.onChange(mediaId, changes);
    this.views.layOut();
    this.show();
  }

  /** Its value is the width asked for, over the width at the start. */
  private startResizing(mediaId: string): Gesture<number> | undefined {
    const start = this.views.placeOf(mediaId);
    if (!start) return undefined;
    const { view, photo, box, anchor, isAlone } = start;
    const [small = 0, medium = 0, full = 0] = photoSizes.map(
      (size) => this.views.placeOf(mediaId, { size })?.box.width,
    );
    const middle = {
      small: Math.max(medium, small + MIN_STEP),
      medium,
      full: Math.min(medium, full - MIN_STEP),
    }[photo.size];
    const widths = {
      small: Math.min(small, middle - MIN_STEP),
      medium: middle,
      full: Math.max(full, middle + MIN_STEP),
    };
    let { size } = photo;
    this.show(mediaId);
    return {
      move: (asked) => {
        const wanted = clamp(
          asked * box.width,
          Math.max(1, widths.small - OVERSHOOT),
          widths.full + OVERSHOOT,
        );
        const distanceTo = (each: typeof size): number => Math.abs(widths[each] - wanted);
        size = photoSizes.reduce((nearest, each) =>
          distanceTo(each) < distanceTo(nearest) ? each : nearest,
        );
        const width = distanceTo(size) < SNAP_DISTANCE ? widths[size] : wanted;
        const scale = width / box.width;
        const radius = photo.shape === 'circle' ? box.radius * scale : box.radius;
        view.place({
          left: box.left - (width - box.width) * anchor,
          top: box.top,
          width,
          height: box.height * scale,
          radius,
          topRadius: photo.shape === 'arch' ? box.topRadius * scale : radius,
        });
        if (isAlone) view.reserve(box.height * scale);
        this.describe({ ...photo, size });
      },
      end: (isDone) => this.finish(mediaId, isDone && size !== photo.size ? { size } : undefined),
    };
  }

  private startSideDrag(side: 'left' | 'right'): Gesture<Movement> | undefined {
    const start = this.views.placeOf(this.chosenId);
    const resizing = this.startResizing(this.chosenId);
    if (!start || !resizing) return undefined;
    const growth = side === 'left' ? -start.anchor : 1 - start.anchor;
    return { move: ({ x }) => resizing.move(1 + x / growth / start.box.width), end: resizing.end };
  }

  private startRounding(): Gesture<Movement> | undefined {
    const mediaId = this.chosenId;
    const start = this.views.placeOf(mediaId);
    if (!start) return undefined;
    const inward = { x: this.right.hidden ? -1 : 1, y: start.photo.shape === 'arch' ? -1 : 1 };
    let changes: PhotoChanges | undefined;
    return {
      move: ({ x, y }) => {
        const along = (x * inward.x + y * inward.y) / 2;
        const cornerRadius = clamp(Math.round(start.box.radius + along), 0, limits.maxCornerRadius);
        if (cornerRadius === (changes?.cornerRadius ?? start.box.radius)) return;
        changes = withRadius(start.photo, cornerRadius);
        this.tryCorners(mediaId, cornerRadius);
      },
      end: (isDone) => this.finish(mediaId, isDone ? changes : undefined),
    };
  }

  /** Draws these corners without changing the post. */
  tryCorners(mediaId: string, cornerRadius: number): void {
    const photo = this.views.placeOf(mediaId)?.photo;
    const place = photo && this.views.placeOf(mediaId, withRadius(photo, cornerRadius));
    if (!place) return;
    place.view.place(place.box);
    this.describe(place.photo);
  }
}
