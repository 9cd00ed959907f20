import type { Raw } from 'sharp';
import type { Pixels } from './imaging';

/** The numbers from ITU-T H.273 by which HEIC and AVIF files name their colours. sharp overlooks them. */
export interface ColourCodes {
  primaries: number;
  transfer: number;
}

/** Decoded rows, `stride` samples apart. */
export interface Samples {
  data: Uint8Array | Uint16Array;
  stride: number;
  bits: number;
  raw: Raw;
}

type Matrix = [number, number, number, number, number, number, number, number, number];

const [BT_2020, DISPLAY_P3] = [9, 12];
const [PQ, HLG] = [16, 18];

const unchanged: Matrix = [1, 0, 0, 0, 1, 0, 0, 0, 1];
const toSrgbPrimaries: Record<number, Matrix> = {
  [BT_2020]: [1.6605, -0.5876, -0.0728, -0.1246, 1.1329, -0.0083, -0.0182, -0.1006, 1.1187],
  [DISPLAY_P3]: [1.2249, -0.2249, 0, -0.0421, 1.0421, 0, -0.0196, -0.0786, 1.0983],
};

/** How bright a white page is in an HDR picture, by ITU-R BT.2408. */
const WHITE_NITS = 203;
/** Light above this share of white is compressed, so that highlights keep their detail. */
const KNEE = 0.75;
const LIGHT_STEPS = 16_383;

export const isHdr = ({ transfer }: ColourCodes): boolean => transfer === PQ || transfer === HLG;

export const isWideGamut = ({ primaries }: ColourCodes): boolean => primaries in toSrgbPrimaries;

/** Linear light for a signal from 0 to 1. The curves are those of BT.2100 and sRGB. */
function lightOf(signal: number, transfer: number): number {
  if (transfer === PQ) {
    const root = signal ** (1 / 78.84375);
    const share = Math.max(root - 0.8359375, 0) / (18.8515625 - 18.6875 * root);
    return (10_000 * share ** (1 / 0.1593017578125)) / WHITE_NITS;
  }
  if (transfer === HLG)
    return signal <= 0.5 ? signal ** 2 / 3 : (Math.exp((signal - 0.55991073) / 0.17883277) + 0.28466892) / 12;
  return signal <= 0.04045 ? signal / 12.92 : ((signal + 0.055) / 1.055) ** 2.4;
}

/** HLG holds the scene's light, which a screen of 1,000 nits shows with more contrast. */
const hlgGain = (red: number, green: number, blue: number): number =>
  (1000 * Math.max(0.2126 * red + 0.7152 * green + 0.0722 * blue, 0) ** 0.2) / WHITE_NITS;

const srgbByLight = Uint8ClampedArray.from({ length: LIGHT_STEPS + 1 }, (_, step) => {
  const light = step / LIGHT_STEPS;
  return 255 * (light <= 0.0031308 ? 12.92 * light : 1.055 * light ** (1 / 2.4) - 0.055);
});

const srgbOf = (light: number): number =>
  srgbByLight[(Math.min(Math.max(light, 0), 1) * LIGHT_STEPS + 0.5) | 0] ?? 0;

/** What brings a pixel's brightest channel below white. All three take it, which keeps the hue. */
const highlightGain = (peak: number): number =>
  peak <= KNEE ? 1 : (1 - (1 - KNEE) ** 2 / (peak + 1 - 2 * KNEE)) / peak;

/** Converts to 8-bit sRGB. It writes over the samples, since a copy could take hundreds of megabytes. */
export function toneMap({ data, stride, bits, raw }: Samples, codes: ColourCodes): Pixels {
  const { width, height, channels } = raw;
  const most = 2 ** bits - 1;
  const light = Float32Array.from({ length: most + 1 }, (_, value) => lightOf(value / most, codes.transfer));
  const lightAt = (index: number): number => light[data[index] ?? 0] ?? 0;
  const [rr, rg, rb, gr, gg, gb, br, bg, bb] = toSrgbPrimaries[codes.primaries] ?? unchanged;
  const hasHighlights = isHdr(codes);
  const srgb = new Uint8Array(data.buffer, data.byteOffset, width * height * channels);
  for (let y = 0, to = 0; y < height; y++) {
    for (let x = 0, from = y * stride; x < width; x++, from += channels, to += channels) {
      const r = lightAt(from);
      const g = lightAt(from + 1);
      const b = lightAt(from + 2);
      const red = rr * r + rg * g + rb * b;
      const green = gr * r + gg * g + gb * b;
      const blue = br * r + bg * g + bb * b;
      let gain = codes.transfer === HLG ? hlgGain(red, green, blue) : 1;
      if (hasHighlights) gain *= highlightGain(gain * Math.max(red, green, blue));
      srgb[to] = srgbOf(red * gain);
      srgb[to + 1] = srgbOf(green * gain);
      srgb[to + 2] = srgbOf(blue * gain);
      if (channels === 4) srgb[to + 3] = Math.round(((data[from + 3] ?? 0) * 255) / most);
    }
  }
  return { data: srgb, raw };
}
