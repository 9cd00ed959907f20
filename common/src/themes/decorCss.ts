import type { Look } from '../contracts/look';
import type { Palette } from '../rules/palette';
import { postSpacing, postType, type TypeSize } from '../rules/postType';
import { captionStyleOf, coverShade, decorOf, quoteStyleOf, titleTypeOf } from './decor';
import { dividers, ornamentCss, papers, quoteMark } from './ornaments';

/** The names under which a page has declared a look's fonts. */
export interface FontFamilies {
  title: string;
  text: string;
  caption: string;
}

/** The values that `decorRules` reads, for the editor's page and exports. */
export function decorVariables(
  look: Look,
  palette: Palette,
  families: FontFamilies,
  scale = 1,
): Record<string, string> {
  const cuts = {
    title: ['700', families.title],
    regular: ['400', families.text],
    italic: ['italic 400', families.text],
    caption: ['400', families.caption],
  };
  const font = (face: keyof typeof cuts, { fontSize, lineHeight }: TypeSize): string =>
    `${cuts[face][0]} ${fontSize * scale}px/${lineHeight * scale}px ${cuts[face][1]}, system-ui, sans-serif`;

  function quoteVariables(name: 'quote' | 'pull'): Record<string, string> {
    const { padding, ...style } = quoteStyleOf(look, palette, name === 'pull');
    return {
      [`${name}Font`]: font(style.face, style.type),
      [`${name}Bar`]: `${style.bar}px solid ${style.lineColour}`,
      [`${name}Rule`]: `${style.rule}px solid ${style.lineColour}`,
      [`${name}Fill`]: style.hasMark ? ornamentCss(quoteMark, palette.accent) : style.fill,
      [`${name}Radius`]: `${style.radius}px`,
      [`${name}Sides`]: `${padding.start}px ${padding.end}px`,
      [`${name}Ends`]: `${padding.top}px ${padding.bottom}px`,
    };
  }

  const decor = decorOf(look);
  const [paper, divider, caption] = [papers[decor.paper], dividers[decor.divider], captionStyleOf(look)];
  return {
    titleFont: font('title', titleTypeOf(look, postType.title)),
    headingFont: font('title', titleTypeOf(look, postType.heading)),
    subheadingFont: font('title', titleTypeOf(look, postType.subheading)),
    pattern: paper ? ornamentCss(paper, palette.accent) : 'none',
    divider: divider
      ? `${ornamentCss(divider, palette.accent)} center`
      : `linear-gradient(${palette.hairline}, ${palette.hairline}) center / 100% 1px`,
    captionFont: font('caption', caption),
    captionInk: palette[caption.tone],
    captionSpacing: `${caption.letterSpacing ?? 0}px`,
    captionCase: caption.textTransform ?? 'none',
    ...quoteVariables('quote'),
    ...quoteVariables('pull'),
  };
}

const quoteRule = (name: 'quote' | 'pull', markAt: string): string =>
  `font: var(--${name}Font); padding-inline: var(--${name}Sides); padding-block: var(--${name}Ends);
  border-inline-start: var(--${name}Bar); border-block: var(--${name}Rule); border-radius: var(--${name}Radius);
  background: var(--${name}Fill) ${markAt} ${postSpacing.inner}px no-repeat;`;

const shadeStops = coverShade.steps.map(
  (share, step, { length }) =>
    `rgb(0 0 0 / ${(share * coverShade.opacity).toFixed(2)}) ${Math.round((coverShade.fade * step) / (length - 1))}px`,
);

const { margin, block } = postSpacing;

/** By selector. The post's blocks are the children of `.prose`. */
export const decorRules = {
  '.opening': 'flex: none;',
  '.opening-photo': 'position: relative;',
  '.opening-photo .picture': 'overflow: hidden; background: var(--fill);',
  '.opening-photo img': 'position: absolute; object-fit: cover;',
  '.opening-cover': `position: relative; display: flex; flex-direction: column; justify-content: flex-end;
    margin: 0 ${-margin}px ${margin}px; overflow: hidden; color: #fff; caret-color: #fff;`,
  '.opening-cover .opening-photo':
    'position: absolute; top: 0; left: 50%; height: 100%; min-width: 100%; translate: -50%;',
  '.opening-cover .opening-words': `z-index: 1; padding: ${coverShade.fade}px ${margin}px ${block}px;
    background: linear-gradient(${shadeStops.join()});`,
  '.opening-framed': 'text-align: center;',
  '.opening-framed .opening-photo': `max-width: 75%; margin: ${postSpacing.inner}px auto ${margin + postSpacing.inner}px;`,
  '.frame': 'position: absolute; inset: 0;',
  '.frame > *': 'position: absolute; box-sizing: border-box;',
  '.frame > i': 'pointer-events: none;',
  '.prose :is(h1, h2)': 'font: var(--headingFont);',
  '.prose :is(h3, h4, h5, h6)': 'font: var(--subheadingFont);',
  '.prose [data-centred]': 'text-align: center;',
  '.prose hr': `box-sizing: content-box; height: 1px; padding: ${postSpacing.divider}px 0; border: 0;
    background: var(--divider) no-repeat;`,
  '.prose > blockquote': quoteRule('quote', 'var(--markSide, left)'),
  '.prose > blockquote:has(> :first-child:dir(rtl))': '--markSide: right;',
  '.prose > blockquote[data-pull]': `${quoteRule('pull', 'center')} text-align: center;
    margin-block: ${block + postSpacing.aroundPullQuote}px;`,
  '.prose figcaption': `font: var(--captionFont); color: var(--captionInk); letter-spacing: var(--captionSpacing);
    text-transform: var(--captionCase); text-align: center;`,
};
