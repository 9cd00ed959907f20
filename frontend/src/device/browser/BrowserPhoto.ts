import { needsShrinking, storedSizeOf } from '@porchlight/common/rules/photoSize';
import axios from 'axios';
import type { PhotoFile, PhotoRequest, Sending, Shape } from '../photos';
import type { ServerAnswer } from '../serverAnswer';
import { keepBlob } from './keptBlobs';
import { shrinkBlob } from './shrinkBlob';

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
