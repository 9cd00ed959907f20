import type { PostBody } from '@porchlight/common/contracts/postBody';
import { openingOf } from '@porchlight/common/themes/decor';
import type { PageTheme } from '../../../device/editor';
import { element } from './dom';
import { FrameView } from './FrameView';

/** Sets the title over the cover, above it or alone, as readers will see it. */
export class PageOpening {
  private readonly image = element('img', '');
  private readonly frame = new FrameView(element('div', 'picture', this.image), this.image);
  private readonly photo = element('div', 'opening-photo', this.frame.dom);
  private readonly addresses = new Map<string, string>();
  private mediaId?: string;
  readonly dom: HTMLElement;

  constructor(
    words: HTMLElement,
    private readonly onPictureWanted: (mediaId: string) => void,
  ) {
    this.dom = element('div', 'opening', element('div', 'opening-words', words));
    this.image.alt = '';
    this.image.draggable = false;
  }

  show(body: PostBody, theme: PageTheme): void {
    const { kind, cover } = openingOf(theme.look, body, theme.space);
    this.dom.className = `opening opening-${kind}`;
    this.dom.style.minHeight = kind === 'cover' ? `${cover?.box.height}px` : '';
    if (!cover) return this.photo.remove();

    const { photo, box } = cover;
    if (!this.photo.parentElement) this.dom.append(this.photo);
    this.photo.style.aspectRatio = String(box.width / box.height);
    this.photo.style.width = kind === 'framed' ? `${box.width}px` : '';
    this.frame.place(photo, box, theme);
    if (photo.mediaId === this.mediaId) return;
    this.mediaId = photo.mediaId;
    const address = this.addresses.get(photo.mediaId);
    if (address) return this.showPicture(photo.mediaId, address);
    this.image.removeAttribute('src');
    this.onPictureWanted(photo.mediaId);
  }

  showPicture(mediaId: string, address: string): void {
    this.addresses.set(mediaId, address);
    if (mediaId === this.mediaId) this.image.src = address;
  }
}
