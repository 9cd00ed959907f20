import { pictureCss, type PhotoBox, type PictureToPlace } from '@porchlight/common/rules/photoLayout';
import { decorOf } from '@porchlight/common/themes/decor';
import { framePhoto, layerCss, type FrameLayer } from '@porchlight/common/themes/frames';
import type { PageTheme } from '../../../device/editor';
import { element } from './dom';

/** The theme's frame around one picture. It fills its parent. */
export class FrameView {
  private layers: HTMLElement[] = [];
  private placed?: { key: string; theme: PageTheme };
  readonly dom: HTMLElement;

  constructor(
    /** Holds the image, and cuts it to shape. */
    private readonly picture: HTMLElement,
    private readonly image: HTMLImageElement,
  ) {
    this.dom = element('div', 'frame', picture);
  }

  place(photo: PictureToPlace, box: PhotoBox, theme = this.placed?.theme): void {
    const key = Object.values(box).join() + pictureCss(photo, box);
    if (!theme || (this.placed?.key === key && this.placed.theme === theme)) return;
    this.placed = { key, theme };

    const { under, picture, over, degrees } = framePhoto(box, decorOf(theme.look).frame, theme.palette);
    const draw = (layer: FrameLayer): HTMLElement => {
      const drawn = element('i', '');
      drawn.style.cssText = layerCss(layer, box);
      return drawn;
    };
    this.layers.forEach((layer) => layer.remove());
    this.layers = [...under, ...over].map(draw);
    this.picture.before(...this.layers.slice(0, under.length));
    this.picture.after(...this.layers.slice(under.length));
    this.dom.style.rotate = degrees ? `${degrees}deg` : '';
    this.picture.style.cssText = layerCss(picture, box);
    this.image.style.cssText = pictureCss(photo, picture);
  }
}
