import type { PhotoAttrs } from '@porchlight/common/contracts/postBody';
import { badgeInsetOf, type PhotoBox } from '@porchlight/common/rules/photoLayout';
import type { Node } from '@tiptap/pm/model';
import type { NodeView } from '@tiptap/pm/view';
import type { PageLabels, PageTheme, UploadNote } from '../../../device/editor';
import { button, element, icon } from './dom';
import { FrameView } from './FrameView';

/** A screen reader's press counts as a key. */
export type InputMethod = 'mouse' | 'finger' | 'key';

interface Listener {
  onChoose(means: InputMethod): void;
  onRetry(): void;
  onRemove(): void;
  onDestroy(): void;
}

/**
 * One photo in the text: its picture, its caption and how its upload is going. A row's figures all start at its top.
 * Only the last has any height, and it holds the captions of them all.
 */
export class PhotoView implements NodeView {
  private readonly image = element('img', '');
  private readonly badge = element('span', 'badge');
  private readonly caption = element('figcaption', '');
  private readonly footer = element('div', 'captions');
  private readonly meter = element('span', 'meter');
  private readonly cause = element('span', 'cause');
  private readonly cancel: HTMLButtonElement;
  private readonly retry: HTMLButtonElement;
  private readonly remove: HTMLButtonElement;
  private readonly sending: HTMLElement;
  private readonly failed: HTMLElement;
  private readonly frame: FrameView;
  private words?: PageLabels;
  private placing = '';
  readonly button: HTMLButtonElement;
  readonly mount: HTMLElement;
  /** What stands below the row for this photo. */
  readonly notes: HTMLElement;
  readonly dom: HTMLElement;

  constructor(
    private attrs: PhotoAttrs,
    private readonly listener: Listener,
  ) {
    let pointer: InputMethod = 'finger';
    this.button = button(
      'photo-button',
      ({ detail }) => listener.onChoose(detail ? pointer : 'key'),
      this.image,
      this.badge,
    );
    this.button.addEventListener(
      'pointerdown',
      ({ pointerType }) => (pointer = pointerType === 'mouse' ? 'mouse' : 'finger'),
    );
    this.cancel = button('cancel', listener.onRemove, icon('cross'));
    this.retry = button('choice', listener.onRetry);
    this.remove = button('choice', listener.onRemove);
    this.sending = element('div', 'sending', this.meter, this.cancel);
    this.failed = element('div', 'failed', this.cause, this.retry, this.remove);
    this.frame = new FrameView(this.button, this.image);
    this.mount = element('div', 'mount', this.frame.dom, this.sending);
    this.notes = element('div', '', this.failed, this.caption);
    this.dom = element('figure', '', this.mount, this.footer);
    this.dom.dataset.mediaId = attrs.mediaId;
    this.caption.dir = 'auto';
    this.meter.role = 'progressbar';
    this.cause.role = 'alert';
    this.image.alt = '';
    this.image.draggable = false;
    this.image.decoding = 'async';
  }

  update({ attrs }: Node): boolean {
    if (attrs.mediaId !== this.attrs.mediaId) return false;
    this.attrs = attrs as PhotoAttrs;
    this.setLabels(this.words);
    return true;
  }

  setLabels(words: PageLabels | undefined): void {
    this.words = words;
    if (!words) return;
    this.button.ariaLabel = this.attrs.caption || words.photo;
    this.caption.textContent = this.attrs.caption ?? '';
    this.badge.textContent = this.attrs.cover ? words.cover : '';
    this.cancel.ariaLabel = words.cancelUpload;
    this.retry.textContent = words.retry;
    this.remove.textContent = words.remove;
  }

  /** Without a theme, it keeps the last. */
  place(box: PhotoBox, theme?: PageTheme): void {
    this.frame.place(this.attrs, box, theme);
    const { left, top, width, height, radius, topRadius } = box;
    const sizes = {
      left,
      top,
      width,
      height,
      radius,
      inset: badgeInsetOf(radius),
      topInset: badgeInsetOf(topRadius),
    };
    const placing = Object.entries(sizes)
      .map(([name, size]) => `--${name}:${size}px`)
      .join(';');
    if (this.placing !== placing) this.mount.style.cssText = this.placing = placing;
  }

  /** The height of the row that this photo ends, or 0. */
  reserve(height: number): void {
    this.dom.style.paddingTop = `${height}px`;
    this.dom.classList.toggle('ends-row', height > 0);
  }

  holdCaptions(columns: { gap: number; width: number; views: PhotoView[] }[]): void {
    const { children } = this.footer;
    while (children.length > columns.length) this.footer.lastChild?.remove();
    columns.forEach(({ gap, width, views }, index) => {
      const column = (children[index] ?? this.footer.appendChild(element('div', ''))) as HTMLElement;
      Object.assign(column.style, { marginLeft: `${gap}px`, width: `${width}px` });
      const notes = views.map((view) => view.notes);
      const holdsThem =
        column.children.length === notes.length && notes.every((each, at) => column.children[at] === each);
      if (!holdsThem) column.replaceChildren(...notes);
    });
    this.dom.classList.toggle('alone', columns.length === 1);
  }

  showPicture(address: string | undefined): void {
    if (!address) return;
    this.image.src = address;
    this.dom.classList.add('pictured');
  }

  showUpload(note: UploadNote | undefined): void {
    const progress = note?.progress;
    this.sending.hidden = progress === undefined;
    this.failed.hidden = !note || progress !== undefined;
    this.dom.classList.toggle('refused', !this.failed.hidden);
    if (!note) return;
    this.retry.hidden = !note.canRetry;
    this.cause.textContent = progress === undefined ? note.text : '';
    this.meter.ariaLabel = note.text;
    this.meter.ariaValueNow = String(Math.round((progress ?? 0) * 100));
    this.meter.style.setProperty('--sent', `${progress ?? 0}turn`);
  }

  stopEvent({ target, type }: Event): boolean {
    return (
      target instanceof Element && !!target.closest('button, .handle') && /^(mouse|touch|key)/.test(type)
    );
  }

  ignoreMutation({ type }: { type: string }): boolean {
    return type !== 'selection';
  }

  destroy(): void {
    this.listener.onDestroy();
  }
}
