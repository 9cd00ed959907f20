import { hasTransparency, needsShrinking, storedSizeOf } from '@porchlight/common/rules/photoSize';
import axios from 'axios';
import type { ServerAnswer } from '../files';
import type { PhotoFile, PhotoRequest, Sending, Shape } from '../photos';
import { keepBlob } from './keptBlobs';

const QUALITY = 0.9;

/** Gives an upright sRGB JPEG, or undefined for a picture that is transparent or does not decode whole. */
async function shrinkBlob(blob: Blob, { width, height }: Shape): Promise<Blob | undefined> {
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d', { willReadFrequently: true });
  const bitmap = await createImageBitmap(blob).catch(() => undefined);
  if (!pen || !bitmap) return undefined;
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  if (hasTransparency(pen.getImageData(0, 0, width, height).data)) return undefined;
  return canvas.convertToBlob({ type: 'image/jpeg', quality: QUALITY });
}

export class BrowserPhoto implements PhotoFile {
  private address?: string;

  constructor(private readonly blob: Blob) {}

  get uri(): string {
    // Pictures are decoded by their bytes, except SVG, which is drawn only when its type says so.
    return (this.address ??= URL.createObjectURL(this.blob.slice(0, this.blob.size, 'image/jpeg')));
  }

  get bytes(): number {
    return this.blob.size;
  }

  measure(): Promise<Shape | undefined> {
    return new Promise((resolve) => {
      const image = new Image();
      image.onload = () => resolve({ width: image.naturalWidth, height: image.naturalHeight });
      image.onerror = () => resolve(undefined);
      image.src = this.uri;
    });
  }

  async shrink(): Promise<PhotoFile | undefined> {
    const size = await this.measure();
    if (!size || !needsShrinking(size)) return undefined;
    const shrunk = await shrinkBlob(this.blob, storedSizeOf(size));
    return shrunk && new BrowserPhoto(shrunk);
  }

  async pageAddress(): Promise<string | undefined> {
    return (await this.measure()) && this.uri;
  }

  keep(userId: string, mediaId: string): Promise<void> {
    return keepBlob(userId, mediaId, this.blob);
  }

  upload({ uri, headers }: PhotoRequest, { signal, onProgress }: Sending): Promise<ServerAnswer> {
    const form = new FormData();
    form.append('file', this.blob, 'photo');
    return axios
      .post(uri, form, {
        headers,
        signal,
        validateStatus: null,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      })
      .catch(() => ({ status: 0 }));
  }

  toFile(name: string): File {
    const { type } = this.blob;
    return new File([this.blob], `${name}.${type === 'image/png' ? 'png' : 'jpg'}`, { type });
  }

  release(): void {
    if (this.address) URL.revokeObjectURL(this.address);
    this.address = undefined;
  }
}
