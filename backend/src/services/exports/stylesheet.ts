import { createReadStream } from 'node:fs';
import { createRequire } from 'node:module';
import type { Look, ThemeFont } from '@porchlight/common/contracts/look';
import { blend, derivePalette } from '@porchlight/common/rules/palette';
import { photoSpaceOf } from '@porchlight/common/rules/photoLayout';
import { HIGHLIGHT_SHARE, postSpacing, postType, type TypeSize } from '@porchlight/common/rules/postType';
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
function fontRules(font: ThemeFont): string {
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

/** Photos are laid out for a laptop's window, and shrink with the column on a smaller one. */
export const pageSpace = photoSpaceOf(680, 960);

export const coverSize = { width: 2, height: 1 };

/** A `style` attribute that dresses an element, and all inside it, in a theme. */
export function themeVariables({ colours, font }: Look): string {
  const { ground, text, muted, fill, hairline, accent, accentWash } = derivePalette(colours);
  const highlight = blend(ground, accent, HIGHLIGHT_SHARE);
  const faces = { titleFace: `${font}-title`, textFace: `${font}-text` };
  return Object.entries({ ground, text, muted, fill, hairline, accent, accentWash, highlight, ...faces })
    .map(([name, value]) => `--${name}:${value}`)
    .join(';');
}

const size = ({ fontSize, lineHeight }: TypeSize): string => `${fontSize}px/${lineHeight}px`;
const titled = (type: TypeSize): string => `bold ${size(type)} var(--titleFace), system-ui, sans-serif`;
const { margin, block, inner, aboveCaption, listIndent, quoteBar, quoteIndent, divider } = postSpacing;

const rules = `
* { margin: 0; box-sizing: border-box; }
body, .card { background: var(--ground); color: var(--text); font: ${size(postType.text)} var(--textFace), system-ui, sans-serif; }
main { max-width: ${pageSpace.columnWidth + 2 * margin}px; margin: auto; padding: 32px ${margin}px 48px; overflow-wrap: anywhere; }
h1 { font: ${titled(postType.title)}; }
h2 { font: ${titled(postType.heading)}; }
h3 { font: ${titled(postType.subheading)}; }
p, h2, h3 { white-space: pre-wrap; }
a { color: var(--accent); }
img { display: block; width: 100%; height: auto; }
mark { background: var(--highlight); color: inherit; }
ul, ol { padding-left: ${listIndent}px; }
blockquote { padding-left: ${quoteIndent}px; border-left: ${quoteBar}px solid var(--accent); }
li + li, li > * + *, blockquote > * + * { margin-top: ${inner}px; }
hr { margin-top: ${divider}px; padding-bottom: ${divider}px; border: 0; border-top: 1px solid var(--hairline); }
header { display: grid; justify-items: start; gap: 8px; margin-bottom: 20px; }
article > * { margin-bottom: ${block}px; }
article > hr { margin-top: ${block + divider}px; }
article p { min-height: ${postType.text.lineHeight}px; }
footer { margin-top: 32px; padding-top: 16px; border-top: 1px solid var(--hairline); }
.meta, figcaption, footer, .month, .entry, .home { font: ${size(postType.caption)} roboto-text, system-ui, sans-serif; color: var(--muted); }
.home { padding: 12px 0; font-size: 15px; font-weight: bold; color: var(--accent); text-decoration: none; }
.entry { padding: 4px 12px; border-radius: 13px; font-weight: bold; color: var(--accent); background: var(--accentWash); }
.photos, .cover { position: relative; }
.bleeds { margin-inline: -${margin}px; }
.photos > *, .cover { overflow: hidden; }
.photos > *, .photos img, .cover img { position: absolute; }
figure { break-inside: avoid; }
figcaption { display: flex; text-align: center; }
figcaption span { display: block; margin-top: ${aboveCaption}px; }
aside { display: flex; gap: 12px; padding: 12px; border-radius: 12px; background: var(--fill); font: 15px/21px roboto-text, system-ui, sans-serif; }
aside img { flex: none; width: 40px; height: 40px; border-radius: 8px; object-fit: cover; }
aside b { margin-right: 4px; }
aside ul { padding: 0; list-style: none; }
aside li + li { margin-top: 10px; }
.missing { display: grid; align-content: center; gap: 8px; padding: 16px; border: 1px dashed var(--muted); border-radius: 12px; font: 15px/21px roboto-text, system-ui, sans-serif; }
.month { margin: 28px 0 12px; font-weight: bold; letter-spacing: 0.4px; text-transform: uppercase; }
.card { display: grid; gap: 6px; margin-bottom: 16px; padding: 16px; border: 1px solid var(--hairline); border-radius: 16px; font-size: 15px; line-height: 22px; text-decoration: none; }
.cover { margin-bottom: 6px; aspect-ratio: ${coverSize.width / coverSize.height}; }
`;

export const stylesheetFor = (fonts: Iterable<ThemeFont>): string =>
  [...fonts].map(fontRules).join('') + rules;
