import type { Look } from '@porchlight/common/contracts/look';
import { blend, derivePalette, type Palette } from '@porchlight/common/rules/palette';
import { photoSpaceOf } from '@porchlight/common/rules/photoLayout';
import { HIGHLIGHT_SHARE, postSpacing, postType, type TypeSize } from '@porchlight/common/rules/postType';
import { captionStyleOf, coverShade, decorOf } from '@porchlight/common/themes/decor';
import { decorRules, decorVariables } from '@porchlight/common/themes/decorCss';
import { ornamentCss, papers } from '@porchlight/common/themes/ornaments';
import { LRUCache } from 'lru-cache';

/** Photos are laid out for a laptop's window, and shrink with the column on a smaller one. */
export const pageSpace = photoSpaceOf(680, 960);

/** Two rows fit on a sheet of A4 or Letter. */
export const bookSpace = { ...pageSpace, maxHeight: 430 };

const palettes = new LRUCache<string, Palette>({
  max: 100,
  memoMethod: (colours) => derivePalette(JSON.parse(colours)),
});

export const paletteOf = ({ colours }: Look): Palette => palettes.memo(JSON.stringify(colours));

const declarations = (variables: Record<string, string>): string =>
  Object.entries(variables)
    .map(([name, value]) => `--${name}:${value}`)
    .join(';');

/** A `style` attribute that gives an element, and all inside it, a theme's colours and fonts. */
export function colourVariables(look: Look): string {
  const { ground, text, muted, fill, hairline, accent, accentWash } = paletteOf(look);
  const highlight = blend(ground, accent, HIGHLIGHT_SHARE);
  const faces = { titleFace: `${look.font}-title`, textFace: `${look.font}-text` };
  return declarations({ ground, text, muted, fill, hairline, accent, accentWash, highlight, ...faces });
}

/** The same with the theme's decor. */
export function themeVariables(look: Look): string {
  const families = { title: 'var(--titleFace)', text: 'var(--textFace)', caption: captionStyleOf(look).face };
  return `${colourVariables(look)};${declarations(decorVariables(look, paletteOf(look), families))}`;
}

/** Carries a theme's paper to the edges of a printed sheet, which no element's variables reach. */
export function printedPageRule(look: Look, pageName = ''): string {
  const { ground, muted, accent } = paletteOf(look);
  const paper = papers[decorOf(look).paper];
  return `@page ${pageName} { color: ${muted}; background: ${paper ? ornamentCss(paper, accent) : ''} ${ground}; }`;
}

const size = ({ fontSize, lineHeight }: TypeSize): string => `${fontSize}px/${lineHeight}px`;
const plain = 'roboto-text, system-ui, sans-serif';
const { margin, block, inner, aboveCaption, listIndent, quoteBar, quoteIndent } = postSpacing;

const postRules = `
* { margin: 0; box-sizing: border-box; }
body, .card, .chapter { background: var(--ground); color: var(--text); font: ${size(postType.text)} var(--textFace), system-ui, sans-serif; }
body, .chapter { background-image: var(--pattern); }
.column { max-width: ${pageSpace.columnWidth + 2 * margin}px; margin: auto; padding: 32px ${margin}px 48px; overflow-wrap: anywhere; }
h1 { font: var(--titleFont); }
p, h2, h3 { white-space: pre-wrap; }
a { color: var(--accent); }
img { display: block; object-fit: cover; }
mark { background: var(--highlight); color: inherit; }
ul, ol { padding-left: ${listIndent}px; }
blockquote { padding-left: ${quoteIndent}px; border-left: ${quoteBar}px solid var(--accent); }
li + li, li > * + *, blockquote > * + * { margin-top: ${inner}px; }
.prose > * { margin-bottom: ${block}px; }
.prose p { min-height: ${postType.text.lineHeight}px; }
footer { margin-top: 32px; padding-top: 16px; border-top: 1px solid var(--hairline); }
.meta, footer, .label, .entry, .home, .hint { font: ${size(postType.caption)} ${plain}; color: var(--muted); }
.label { margin: 28px 0 12px; font-weight: bold; letter-spacing: 0.4px; text-transform: uppercase; }
.home { display: inline-block; margin: -16px 0 8px; padding: 12px 0; font-size: 15px; font-weight: bold; color: var(--accent); text-decoration: none; }
.entry { display: inline-block; padding: 4px 12px; border-radius: 13px; font-weight: bold; color: var(--accent); background: var(--accentWash); }
.opening-words { padding-bottom: ${margin}px; }
.opening-words p { margin-top: 8px; }
.opening-cover { min-height: var(--coverHeight); --muted: #fff; --accent: #fff; --accentWash: #00000059; }
.opening-framed .opening-photo { width: var(--coverWidth); }
.photos, .cover { position: relative; }
.bleeds { margin-inline: -${margin}px; }
.picture, .cover, .photos > .missing { overflow: hidden; }
.photos > *, .picture img, .cover img { position: absolute; }
figcaption { display: flex; }
figcaption span { display: block; margin-top: ${aboveCaption}px; }
.signature { display: flex; align-items: center; gap: 12px; margin: 32px 0 ${block}px; font: var(--subheadingFont); color: var(--accent); }
.signature::before, .signature::after { content: ''; flex: 1; border-top: 1px solid; opacity: 0.5; }
.thread { font: 15px/21px ${plain}; }
.thread ul { padding: 0; }
.thread li { display: flex; justify-content: space-between; gap: 12px; margin-top: 12px; }
.thread b { margin-right: 4px; }
.thread img { flex: none; width: 44px; height: 44px; margin: 0; border-radius: 8px; }
.missing { display: grid; align-content: center; gap: 8px; padding: 16px; border: 1px dashed var(--muted); border-radius: 12px; font: 15px/21px ${plain}; }
${Object.entries(decorRules)
  .map(([selector, rule]) => `${selector} { ${rule} }`)
  .join('\n')}
`;

const frontRules = `
.front { display: grid; justify-items: start; gap: 8px; margin-bottom: 20px; }
.front .entry { padding: 13px 18px; border-radius: 22px; text-decoration: none; }
.card { display: grid; gap: 6px; margin-bottom: 16px; padding: 16px; border: 1px solid var(--hairline); border-radius: 16px; font-size: 15px; line-height: 22px; text-decoration: none; }
.card h3 { font: bold ${size(postType.subheading)} var(--titleFace), system-ui, sans-serif; }
.cover { margin-bottom: 6px; border-radius: var(--radius); }
`;

const bookRules = `
.hint { padding: 12px ${margin}px; text-align: center; background: var(--fill); }
.title-page { padding-top: 12vh; text-align: center; }
.title-page .cover { width: min(440px, 80%); margin: 0 auto 48px; border-radius: 220px 220px 0 0; }
.title-page h1 { margin-bottom: 12px; font-size: 56px; line-height: 1.15; }
.contents h2 { text-align: center; }
.contents ol { padding: 0; list-style: none; }
.contents a { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; gap: 0 16px; padding: 10px 0; border-bottom: 1px solid var(--hairline); color: inherit; text-decoration: none; }
`;

// A sheet has a margin only at its foot, for its number, so that a cover can reach the other three edges.
// Containment makes a box unbreakable, without which Chromium puts its placed pictures on other sheets.
// The shade under a title is flat, since some PDF readers leave out a gradient with transparency.
const printRules = `
@page { margin: 0 0 18mm; @bottom-center { content: counter(page); font: 11px ${plain}; } }
@page :first { @bottom-center { content: none; } }
@media print {
  html { print-color-adjust: exact; -webkit-print-color-adjust: exact; }
  body { background: none; }
  main:not(:has(.chapter)) { background: var(--pattern) var(--ground); }
  .home, .hint, .front .entry { display: none; }
  .column:not(.title-page) { padding-block: 18mm 0; box-decoration-break: clone; }
  .contents, .chapter { break-before: page; }
  figure, blockquote, .opening, .card, .thread li, .contents li { break-inside: avoid; }
  h2, h3, footer { break-after: avoid; }
  .opening h1 { zoom: 1.35; }
  .photos { contain: size layout; }
  .opening-cover { contain: strict; height: 125mm; margin: -18mm calc(50% - 50vw) 10mm; }
  .opening-cover .opening-words { padding-inline: max(${margin}px, 50vw - ${pageSpace.columnWidth / 2}px); padding-block: 7mm; background: rgb(0 0 0 / ${coverShade.opacity}); }
  .bleeds { margin-inline: calc(50% - 50vw); }
  .thread ul { columns: 2; column-gap: 32px; font-size: 13px; line-height: 18px; }
  .thread li { margin: 0; padding-bottom: 12px; }
}
`;

export const stylesheet = postRules + frontRules + bookRules + printRules;
