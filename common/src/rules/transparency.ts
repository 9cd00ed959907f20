/** Screenshots, canvases and decoded HEIC have an alpha channel even when it hides nothing. */
export function hasTransparency(rgba: Uint8Array | Uint8ClampedArray): boolean {
  for (let alpha = 3; alpha < rgba.length; alpha += 4) if (rgba[alpha] !== 255) return true;
  return false;
}
