import { createRequire } from 'node:module';
import type { heif_image, heif_image_handle, MainModule } from 'libheif-js/libheif-wasm/libheif';
import { fitWithin, imageOf, toPixels, type Pixels } from './imaging';

interface Plane {
  /** A view of the decoder's own memory. */
  data: Uint8Array;
  width: number;
  height: number;
  stride: number;
}

/** sharp takes no padding between rows, so they are moved up where they lie. */
function packed({ data, width, height, stride }: Plane, channels: 3 | 4): Pixels {
  const row = width * channels;
  for (let y = 1; y < height; y++) data.copyWithin(y * row, y * stride, y * stride + row);
  return { data: data.subarray(0, height * row), raw: { width, height, channels } };
}

/** The library's `display` would first copy the whole picture, and give it an alpha channel. */
async function shrink(heif: MainModule, handle: heif_image_handle): Promise<Pixels> {
  const channels = heif.heif_image_handle_has_alpha_channel(handle) ? 4 : 3;
  const chroma = heif.heif_chroma[`heif_chroma_interleaved_${channels === 4 ? 'RGBA' : 'RGB'}`];
  const decoded: { image: heif_image; channels?: [Plane] } = await heif.heif_js_decode_image2(
    handle,
    heif.heif_colorspace.heif_colorspace_RGB,
    chroma,
  );
  if (!decoded.channels) throw new Error('The picture could not be decoded.');
  try {
    return await toPixels(fitWithin(imageOf(packed(decoded.channels[0], channels))));
  } finally {
    heif.heif_image_release(decoded.image);
  }
}

/** libheif applies the container's rotation, and the EXIF one only repeats it. */
export async function decodeHeic(file: Buffer): Promise<Pixels> {
  const heif: MainModule = createRequire(import.meta.url)('libheif-js/wasm-bundle');
  const container = heif.heif_context_alloc();
  try {
    const { code } = heif.heif_context_read_from_memory(container, file);
    if (code !== heif.heif_error_code.heif_error_Ok) throw new Error('The container could not be read.');
    const handle: heif_image_handle = heif.heif_context_get_primary_image_handle(container);
    return await shrink(heif, handle).finally(() => heif.heif_image_handle_release(handle));
  } finally {
    heif.heif_context_free(container);
  }
}
