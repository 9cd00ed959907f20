import { needsShrinking, storedSizeOf } from '@porchlight/common/rules/photoSize';
import { File, FileMode, UploadType } from 'expo-file-system';
import { Asset } from 'expo-media-library';
import pLimit from 'p-limit';
import { Image } from 'react-native';
import { Image as Compressor } from 'react-native-compressor';
import type { ServerAnswer } from '../files';
import type { PhotoFile, PhotoRequest, Sending, Shape } from '../photos';
import { copiesFolder, copyFile, deleteIfThere } from './fileSystem';

const HEAD_BYTES = 16 * 1024;
const PNG_COLOUR_TYPE_AT = 25;
const PNG_ALPHA_BIT = 4;

interface PhotoKind {
  format?: 'jpeg' | 'png' | 'webp';
  /** False also when the first bytes leave it open. */
  isOpaque: boolean;
}

function headOf(file: File): string {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return String.fromCharCode(...handle.readBytes(Math.min(HEAD_BYTES, file.size)));
  } finally {
    handle.close();
  }
}

/** Reads a file's first bytes, since no library on the phone tells whether a picture is transparent. */
function kindOf(file: File): PhotoKind {
  const head = headOf(file);
  if (head.startsWith('\xFF\xD8\xFF')) return { format: 'jpeg', isOpaque: true };
  if (head.startsWith('WEBP', 8)) return { format: 'webp', isOpaque: head.startsWith('VP8 ', 12) };
  if (head.startsWith('\x89PNG')) {
    const hasAlpha = head.charCodeAt(PNG_COLOUR_TYPE_AT) & PNG_ALPHA_BIT || head.includes('tRNS');
    return { format: 'png', isOpaque: !hasAlpha && head.includes('IDAT') };
  }
  // HEIC and AVIF name an alpha plane by one of these URNs.
  return { isOpaque: head.startsWith('ftyp', 4) && !/auxid:1|auxiliary:alpha/.test(head) };
}

/** Pictures cross into the editor's WebView as text, so they must be small. */
const PREVIEW = { side: 960, quality: 0.7, maxBytes: 300_000 };
const UPLOAD_QUALITY = 0.9;

/** The compressor holds a whole photo up to three times over, at 200 MB each for 48 megapixels. */
const oneAtATime = pLimit(1);

const longSideOf = ({ width, height }: Shape): number => Math.max(width, height);

const dataUriOf = async (file: File): Promise<string> =>
  `data:image/${kindOf(file).format ?? 'jpeg'};base64,${await file.base64()}`;

export class PhonePhoto implements PhotoFile {
  constructor(
    private readonly file: File,
    private readonly isKeptCopy = false,
  ) {}

  get uri(): string {
    return this.file.uri;
  }

  get bytes(): number {
    return this.file.size;
  }

  async measure(): Promise<Shape | undefined> {
    const shape = await Image.getSize(this.uri).catch(() => undefined);
    return shape && shape.width > 0 ? shape : undefined;
  }

  /** Measure first: the compressor enlarges a picture to `side`, and crashes iOS on one that it cannot decode. */
  private async compress(side: number, quality: number, output: 'jpg' | 'png'): Promise<File | undefined> {
    // `auto` decodes at half size on Android and stretches that, and leaks a graphics context on iOS.
    const options = {
      compressionMethod: 'manual',
      maxWidth: side,
      maxHeight: side,
      quality,
      output,
    } as const;
    const uri = await oneAtATime(() => Compressor.compress(this.uri, options)).catch(() => undefined);
    const result = uri ? new File(uri) : undefined;
    // It hands back the original when its own work came out larger.
    return result?.name === this.file.name ? undefined : result;
  }

  async shrink(): Promise<PhotoFile | undefined> {
    const shape = await this.measure();
    if (!shape || !needsShrinking(shape) || !kindOf(this.file).isOpaque) return undefined;
    const shrunk = await this.compress(longSideOf(storedSizeOf(shape)), UPLOAD_QUALITY, 'jpg');
    return shrunk && new PhonePhoto(shrunk);
  }

  async pageAddress(): Promise<string | undefined> {
    const shape = await this.measure();
    if (!shape) return undefined;
    const { format, isOpaque } = kindOf(this.file);
    if (format && this.bytes <= PREVIEW.maxBytes) return dataUriOf(this.file);
    const side = Math.min(PREVIEW.side, longSideOf(shape));
    const preview = await this.compress(side, PREVIEW.quality, isOpaque ? 'jpg' : 'png');
    return dataUriOf(preview ?? this.file).finally(() => preview?.delete());
  }

  async keep(userId: string, mediaId: string): Promise<void> {
    const folder = copiesFolder(userId);
    folder.create({ intermediates: true, idempotent: true });
    // An app that is killed while copying must not leave half a photo in place of a whole one.
    const unfinished = new File(folder, `${mediaId}.part`);
    await this.file.copy(unfinished, { overwrite: true });
    await unfinished.move(copyFile(userId, mediaId), { overwrite: true });
  }

  async upload({ uri, headers }: PhotoRequest, { signal, onProgress }: Sending): Promise<ServerAnswer> {
    const { status, body } = await this.file
      .upload(uri, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        mimeType: 'application/octet-stream',
        // iOS retries a background session for days, and reports nothing meanwhile.
        sessionType: 'foreground',
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress?.(totalBytes > 0 ? bytesSent / totalBytes : 0),
      })
      .catch(() => ({ status: 0, body: '' }));
    // A proxy's refusal is a web page.
    return { status, data: body.startsWith('{') ? JSON.parse(body) : undefined };
  }

  async save(name: string): Promise<void> {
    // The library tells a photo from a video by its extension.
    const named = new File(
      this.file.parentDirectory,
      `${name}.${kindOf(this.file).format === 'png' ? 'png' : 'jpg'}`,
    );
    await this.file.move(named, { overwrite: true });
    await Asset.create(named.uri);
  }

  release(): void {
    if (!this.isKeptCopy) deleteIfThere(this.file);
  }
}
