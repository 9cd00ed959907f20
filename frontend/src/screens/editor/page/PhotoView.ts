import type { PhotoAttrs } from '@porchlight/common/contracts/postBody';
import type { PhotoBox } from '@porchlight/common/rules/photoLayout';
import type { Node } from '@tiptap/pm/model';
import type { NodeView } from '@tiptap/pm/view';
import type { PageLabels, UploadNote } from '../../../device/editor';
import { button, element, icon } from './dom';

/** A screen reader's press counts as a key. */
export type InputMethod = 'mouse' | 'finger' | 'key';

interface Listener {
  onChoose(means: InputMethod): void;
  onAddText(): void;
  onRetry(): void;
  onRemove(): void;
  onDestroy(): void;
}

/** One photo in the text: its picture, its caption and how its upload is going. */
export class PhotoView implements NodeView {
  private readonly image = element('img', '');
  private readonly badge = element('span', 'badge');
  private readonly caption = element('figcaption', '');
  private readonly addText = element('span', '');
  private readonly meter = element('span', 'meter');
  private readonly cause = element('span', 'cause');
  private readonly cancel: HTMLButtonElement;
  private readonly retry: HTMLButtonElement;
  private readonly remove: HTMLButtonElement;
  private readonly sending: HTMLElement;
  private readonly failed: HTMLElement;
  private words?: PageLabels;
  private placing = '';
  readonly print: HTMLButtonElement;
  readonly dom: HTMLElement;

  constructor(
    private attrs: PhotoAttrs,
    private readonly listener: Listener,
  ) {
    let pointer: InputMethod = 'finger';
    this.print = button(
      'print',
      ({ detail }) => listener.onChoose(detail ? pointer : 'key'),
      this.image,
      this.badge,
    );
    this.print.addEventListener(
      'pointerdown',
      ({ pointerType }) => (pointer = pointerType === 'mouse' ? 'mouse' : 'finger'),
    );
    this.cancel = button('cancel', listener.onRemove, icon('cross'));
    this.retry = button('choice', listener.onRetry);
    this.remove = button('choice', listener.onRemove);
    this.sending = element('div', 'sending', this.meter, this.cancel);
    this.failed = element('div', 'failed', this.cause, this.retry, this.remove);
    const above = button('above', listener.onAddText, element('span', 'pill', icon('plus'), this.addText));
    this.dom = element(
      'figure',
      '',
      element('div', 'mount', this.print, above, this.sending),
      this.failed,
      this.caption,
    );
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
    this.print.ariaLabel = this.attrs.caption || words.photo;
    this.caption.textContent = this.attrs.caption ?? '';
    this.badge.textContent = this.attrs.cover ? words.cover : '';
    this.addText.textContent = words.addText;
    this.cancel.ariaLabel = words.cancelUpload;
    this.retry.textContent = words.retry;
    this.remove.textContent = words.remove;
  }

  /** `gap` is the room between this photo and what stands to its left. */
  place({ width, height, radius }: PhotoBox, gap: number, paired: boolean): void {
    const sizes = `--gap:${gap}px;--width:${width}px;--height:${height}px;--radius:${radius}px`;
    if (this.placing === sizes + paired) return;
    this.placing = sizes + paired;
    this.dom.style.cssText = sizes;
    this.dom.classList.toggle('paired', paired);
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
    return target instanceof Element && !!target.closest('button') && /^(mouse|touch|key)/.test(type);
  }

  ignoreMutation({ type }: { type: string }): boolean {
    return type !== 'selection';
  }

  destroy(): void {
    this.listener.onDestroy();
  }
}
