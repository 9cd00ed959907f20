import { FileMode, type File } from 'expo-file-system';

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
export function kindOf(file: File): PhotoKind {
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
