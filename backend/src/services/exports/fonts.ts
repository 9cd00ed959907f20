import { createReadStream } from 'node:fs';
import { createRequire } from 'node:module';
import type { ThemeFont } from '@porchlight/common/contracts/look';
import { facesOfFont } from '@porchlight/common/themes/faces';
import type { ZipEntry } from './zip';

const { resolve } = createRequire(import.meta.url);

/** The files of these fonts, with the licences that must travel with them. */
export function* fontEntries(fonts: Iterable<ThemeFont>): Generator<ZipEntry> {
  const files = new Map<string, string>();
  for (const face of [...fonts].flatMap((font) => Object.values(facesOfFont[font]))) {
    const [family = '', ...style] = face.split('_');
    const library = `@expo-google-fonts/${family.replace(/\B(?=[A-Z])/g, '-').toLowerCase()}`;
    files.set(`fonts/${face}.ttf`, `${library}/${style.join('_')}/${face}.ttf`);
    files.set(`fonts/${family} licence.txt`, `${library}/LICENSE_FONT`);
  }
  for (const [path, file] of files) yield { path, content: createReadStream(resolve(file)) };
}

/** Declares the families `<font>-title` and `<font>-text`. */
export function fontRules(font: ThemeFont): string {
  const { title, regular, bold, italic, boldItalic } = facesOfFont[font];
  const rule = (use: string, face: string, weight: string, style = 'normal'): string =>
    `@font-face { font-family: ${font}-${use}; font-weight: ${weight}; font-style: ${style}; src: url(fonts/${face}.ttf); }\n`;
  return [
    rule('title', title, 'bold'),
    rule('text', regular, 'normal'),
    rule('text', bold, 'bold'),
    rule('text', italic, 'normal', 'italic'),
    rule('text', boldItalic, 'bold', 'italic'),
  ].join('');
}
