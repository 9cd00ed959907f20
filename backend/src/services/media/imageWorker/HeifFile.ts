import { createRequire } from 'node:module';
import type { MainModule } from 'libheif-js/libheif-wasm/libheif';
import type { ColourCodes, Samples } from './toneMapping';

/** A 200-megapixel photo has 768 tiles, and its gain map as many again. */
const MAX_ITEMS = 4000;
const MAX_ITEMS_OFFSET = 28;
const ERROR_BYTES = 16;
const RESULT_BYTES = 128;

export interface Tiling {
  columns: number;
  rows: number;
  tileWidth: number;
  tileHeight: number;
  /** How far the first tile of a turned picture lies outside it. */
  top: number;
  left: number;
}

/** A HEIC or AVIF file's main picture, upright. Tiles and colour codes are in libheif's C interface only. */
export class HeifFile {
  private readonly heif: MainModule = createRequire(import.meta.url)('libheif-js/wasm-bundle');
  private readonly context = this.heif._heif_context_alloc();
  /** Room for a call's error, its result, and the file. */
  private readonly memory: number;
  private handle = 0;

  private constructor(file: Buffer) {
    this.memory = this.heif._malloc(ERROR_BYTES + RESULT_BYTES + file.length);
  }

  static async read<Result>(
    file: Buffer,
    use: (image: HeifFile) => Result | Promise<Result>,
  ): Promise<Result> {
    const image = new HeifFile(file);
    const { heif, context, memory } = image;
    try {
      const content = memory + ERROR_BYTES + RESULT_BYTES;
      heif.HEAPU8.set(file, content);
      image.words(heif._heif_context_get_security_limits(context) + MAX_ITEMS_OFFSET, 1)[0] = MAX_ITEMS;
      image.call((error) =>
        heif._heif_context_read_from_memory_without_copy(error, context, content, file.length, 0),
      );
      [image.handle = 0] = image.call((error, result) =>
        heif._heif_context_get_primary_image_handle(error, context, result),
      );
      return await use(image);
    } finally {
      if (image.handle) heif._heif_image_handle_release(image.handle);
      heif._heif_context_free(context);
      heif._free(memory);
    }
  }

  get width(): number {
    return this.heif._heif_image_handle_get_width(this.handle);
  }

  get height(): number {
    return this.heif._heif_image_handle_get_height(this.handle);
  }

  get channels(): 3 | 4 {
    return this.heif._heif_image_handle_has_alpha_channel(this.handle) ? 4 : 3;
  }

  get bits(): number {
    return this.heif._heif_image_handle_get_luma_bits_per_pixel(this.handle);
  }

  colourCodes(): ColourCodes | undefined {
    const { heif, memory, handle } = this;
    heif._heif_image_handle_get_nclx_color_profile(memory, handle, memory + ERROR_BYTES);
    if (this.words(memory, 1)[0]) return undefined;
    const [profile = 0] = this.words(memory + ERROR_BYTES, 1);
    const [, primaries = 0, transfer = 0] = this.words(profile, 3);
    heif._heif_nclx_color_profile_free(profile);
    return { primaries, transfer };
  }

  /** Undefined for a picture that must be decoded whole: single tiles come with no crop and no transparency. */
  tiling(): Tiling | undefined {
    const [, columns = 0, rows = 0, tileWidth = 0, tileHeight = 0, width, height, topOffset, leftOffset] =
      this.call((error, result) =>
        this.heif._heif_image_handle_get_image_tiling(error, this.handle, 1, result),
      );
    // libheif's offsets tell on which side the tiles overhang, but give the part that shows.
    const top = topOffset ? rows * tileHeight - this.height : 0;
    const left = leftOffset ? columns * tileWidth - this.width : 0;
    const isPlain = width === this.width && height === this.height && this.channels === 3;
    const fits =
      columns === Math.ceil(this.width / tileWidth) && rows === Math.ceil(this.height / tileHeight);
    return isPlain && fits && rows > 1 ? { columns, rows, tileWidth, tileHeight, top, left } : undefined;
  }

  /** Decodes one tile or the whole picture, to 8 bits unless `deep`. The samples last only while `use` runs. */
  async decode<Result>(
    { tile, deep }: { tile?: [column: number, row: number]; deep: boolean },
    use: (samples: Samples) => Result | Promise<Result>,
  ): Promise<Result> {
    const { heif, handle, channels } = this;
    const layouts = deep ? (['RRGGBB_LE', 'RRGGBBAA_LE'] as const) : (['RGB', 'RGBA'] as const);
    const chroma = heif.heif_chroma[`heif_chroma_interleaved_${layouts[channels === 4 ? 1 : 0]}`].value;
    const space = heif.heif_colorspace.heif_colorspace_RGB.value;
    const plane = heif.heif_channel.heif_channel_interleaved.value;
    const [image = 0] = this.call((error, result) =>
      tile
        ? heif._heif_image_handle_decode_image_tile(error, handle, result, space, chroma, 0, ...tile)
        : heif._heif_decode_image(error, handle, result, space, chroma, 0),
    );
    try {
      const width = heif._heif_image_get_width(image, plane);
      const height = heif._heif_image_get_height(image, plane);
      const bits = heif._heif_image_get_bits_per_pixel_range(image, plane);
      const start = heif._heif_image_get_plane2(image, plane, this.memory);
      const [rowBytes = 0] = this.words(this.memory, 1);
      const View = deep ? Uint16Array : Uint8Array;
      const stride = rowBytes / View.BYTES_PER_ELEMENT;
      const data = new View(heif.HEAPU8.buffer, start, stride * height);
      return await use({ data, stride, bits, raw: { width, height, channels } });
    } finally {
      heif._heif_image_release(image);
    }
  }

  private words(address: number, count: number): Uint32Array {
    return new Uint32Array(this.heif.HEAPU8.buffer, address, count);
  }

  /** Gives what a C function wrote to its result, or throws its error. */
  private call(invoke: (error: number, result: number) => void): Uint32Array {
    invoke(this.memory, this.memory + ERROR_BYTES);
    const [code, subcode] = this.words(this.memory, 2);
    if (code) throw new Error(`libheif failed with ${code}.${subcode}`);
    return this.words(this.memory + ERROR_BYTES, RESULT_BYTES / 4);
  }
}
