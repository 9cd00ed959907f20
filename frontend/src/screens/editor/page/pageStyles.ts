import { blend } from '@porchlight/common/rules/palette';
import {
  HIGHLIGHT_SHARE,
  PHOTO_BACKGROUND,
  postSpacing,
  postType,
  type TypeSize,
} from '@porchlight/common/rules/postType';
import { decorRules, decorVariables } from '@porchlight/common/themes/decorCss';
import type { PageTheme } from '../../../device/editor';
import { radius, space, TOUCH_SIZE, typeScale } from '../../../theme/scales';

export function applyPageTheme(
  page: HTMLElement,
  { look, palette, families, fontScale, space: room }: PageTheme,
): void {
  const { isDark, ...colours } = palette;
  const variables = {
    ...colours,
    ...decorVariables(look, palette, families, fontScale),
    highlight: blend(palette.ground, palette.accent, HIGHLIGHT_SHARE),
    paper: isDark ? PHOTO_BACKGROUND : palette.ground,
    textFamily: families.text,
    plainFamily: families.plain,
    scale: String(fontScale),
    column: `${room.columnWidth}px`,
  };
  for (const [name, value] of Object.entries(variables)) page.style.setProperty(`--${name}`, value);
  page.style.colorScheme = isDark ? 'dark' : 'light';
  page.classList.add('themed');
}

const font = (weight: 400 | 700, { fontSize, lineHeight }: TypeSize, family: 'text' | 'plain'): string =>
  `font: ${weight} calc(${fontSize}px * var(--scale)) / calc(${lineHeight}px * var(--scale)) var(--${family}Family), system-ui, sans-serif;`;

const ON_PHOTO = 'color: #fff; background: #000000a6;';

const headRules = {
  '.title': 'display: grid; font: var(--titleFont);',
  '.title::after': `content: attr(data-copy) ' '; visibility: hidden; white-space: pre-wrap; grid-area: 1 / 1;`,
  textarea: `grid-area: 1 / 1; width: 100%; margin: 0; padding: 0; border: 0; outline: 0; resize: none;
    overflow: hidden; overflow-wrap: inherit; font: inherit; color: inherit; text-align: inherit; background: none;`,
  'textarea::placeholder': 'color: var(--muted); opacity: 1;',
  '.title-error': `color: var(--danger); ${font(400, typeScale.meta, 'plain')}`,
  '.part > :not(.part-heading)': 'display: none;',
  '.part .part-heading': `margin-bottom: ${space.md}px; color: var(--accent); ${font(700, postType.subheading, 'text')}`,
  '.chips': `display: flex; column-gap: ${space.sm}px; margin-bottom: ${space.xs}px;`,
  '.chip': `min-width: ${TOUCH_SIZE}px; min-height: ${TOUCH_SIZE}px; border-radius: ${radius.pill}px;
    color: var(--muted); ${font(700, typeScale.tag, 'plain')}`,
  '.chip:first-child': 'flex: none;',
  '.pill': `display: flex; align-items: center; gap: ${space.xs}px; padding: 6px 10px; border-radius: inherit;
    background: var(--fill);`,
  '.pill span': 'overflow: hidden; white-space: nowrap; text-overflow: ellipsis;',
  '.linked .pill': 'color: var(--accent); background: var(--accentWash);',
  '.opening-framed .chips': 'justify-content: center;',
  '.opening-cover .chips': `margin-bottom: ${-space.xs}px;`,
  '.opening-cover .pill': 'color: #fff; background: rgb(0 0 0 / 0.45);',
  '.opening-cover .title-error': 'color: inherit;',
  '.opening-cover textarea::placeholder': 'color: #ffffffe6;',
};

const textRules = {
  '.text': 'flex: 1 0 auto; display: flex; flex-direction: column;',
  // TenTap writes a padding of its own here on Android.
  '.tiptap': `flex: 1 0 auto; width: var(--column); outline: 0; white-space: pre-wrap;
    padding-bottom: calc(var(--covered, 0px) + 96px) !important; ${font(400, postType.text, 'text')}`,
  ':where(.tiptap) :is(p, h1, h2, h3, h4, h5, h6, ul, ol, blockquote)': `margin: 0 0 ${postSpacing.block}px;`,
  '.tiptap :is(li, blockquote) > :not(hr)': `margin: 0 0 ${postSpacing.inner}px;`,
  '.tiptap blockquote > :last-child': 'margin-bottom: 0;',
  '.tiptap > p:only-child:has(> br:only-child)::before':
    'content: var(--hint); float: left; height: 0; color: var(--muted); pointer-events: none;',
  ':is(ul, ol)': 'padding: 0;',
  ul: 'list-style: disc;',
  li: `margin-inline-start: ${postSpacing.listIndent}px;`,
  // A marker or a quote's bar stands on the side where its words start.
  ':is(li, blockquote)': 'direction: ltr;',
  ':is(li, blockquote):has(> :first-child:dir(rtl))': 'direction: rtl;',
  blockquote: `padding-inline-start: ${postSpacing.quoteIndent}px; border-inline-start: ${postSpacing.quoteBar}px solid var(--accent);`,
  hr: `margin: 0 0 ${postSpacing.block}px;`,
  'hr.ProseMirror-selectednode': `border-radius: ${radius.sm}px; outline: 2px solid var(--accent);`,
  a: 'color: var(--accent);',
  mark: 'color: inherit; background: var(--highlight);',
  '.ProseMirror-gapcursor::after': 'top: -8px; width: 32px; border-top: 2px solid var(--accent);',
};

const photoRules = {
  figure: `position: relative; display: flow-root; margin: 0; white-space: normal; ${font(400, postType.caption, 'plain')}`,
  '.ends-row': `margin-bottom: ${postSpacing.block}px;`,
  '.mount': `position: absolute; z-index: 1; left: var(--left); top: var(--top); width: var(--width);
    height: var(--height); touch-action: pan-y;`,
  '.photo-button': 'overflow: hidden; isolation: isolate; background: var(--fill);',
  '.photo-button:active': 'opacity: 0.85;',
  '.photo-button img': 'position: absolute; background: var(--paper); pointer-events: none;',
  '.photo-button img:not([src])': 'visibility: hidden;',
  '.ProseMirror-focused .ProseMirror-selectednode:not(.chosen) .photo-button':
    'box-shadow: 0 0 0 2px var(--ground), 0 0 0 4px var(--accent);',
  '.captions': 'display: flex;',
  '.captions > * > :not(:last-child) > figcaption::before': 'content: var(--topCaption);',
  figcaption: `margin-top: ${postSpacing.aboveCaption}px;`,
  '.badge': `position: absolute; left: var(--inset); bottom: var(--inset); padding: 4px 10px; border-radius: ${radius.pill}px;
    white-space: nowrap; ${ON_PHOTO} ${font(700, typeScale.tag, 'plain')}`,
  ':is(.badge, figcaption):empty': 'display: none;',
  '.sending': `position: absolute; top: calc(var(--topInset) - 4px); right: calc(var(--topInset) - 4px);
    width: ${TOUCH_SIZE}px; height: ${TOUCH_SIZE}px;`,
  '.cancel': `position: absolute; inset: 0; width: 100%; padding: 4px; border-radius: 50%; font-size: 16px;
    line-height: 0; ${ON_PHOTO} background-clip: content-box;`,
  '.meter': `position: absolute; inset: 6px; z-index: 1; border-radius: 50%; pointer-events: none;
    background: conic-gradient(#fff var(--sent), #ffffff4d 0);
    -webkit-mask: radial-gradient(closest-side, transparent 80%, #000 84%);`,
  '.failed': `display: flex; flex-wrap: wrap; justify-content: center; margin-top: ${postSpacing.aboveCaption}px;
    padding: 10px ${space.sm}px 0; border-radius: ${radius.md}px; background: var(--dangerWash);`,
  '.alone.refused:not(.pictured)': 'padding-top: 0 !important;',
  '.alone.refused:not(.pictured) .mount': 'display: none;',
  '.cause': 'width: 100%; text-align: center; text-wrap: balance;',
  '.choice': `min-height: ${TOUCH_SIZE}px; padding: 0 12px; color: var(--danger); ${font(700, typeScale.label, 'plain')}`,
};

const handleRules = {
  '.mount:has(> .handles)': 'z-index: 2;',
  '.handles': `position: absolute; inset: 0; outline: 2px solid var(--accent); outline-offset: 3px;
    pointer-events: none; -webkit-user-select: none; user-select: none;`,
  '.handle': `position: absolute; z-index: 1; display: grid; place-items: center; width: ${TOUCH_SIZE}px; height: ${TOUCH_SIZE}px;
    margin: ${-TOUCH_SIZE / 2}px; pointer-events: auto; touch-action: none;`,
  '.handle::after': `content: ''; box-sizing: border-box; width: 18px; height: 18px; border-radius: 50%;
    border: 3px solid var(--accent); background: #fff;`,
  '.handle.held::after': 'scale: 1.3;',
  // They stay above the sheet on a tall photo, and on the screen beside one that runs edge to edge.
  '.handle:not(.corner)': `top: min(50%, var(--room, 100vh) - 2 * ${TOUCH_SIZE}px); cursor: ew-resize;
    --side: max(-4px, -4px - var(--left));`,
  '.handle.left': 'left: var(--side);',
  '.handle.right': 'right: var(--side);',
  '.corner': '--in: calc(var(--radius) + 8px); top: var(--in); left: var(--in); cursor: move;',
  '.corner::after': 'border-color: #fff; background: var(--accent); box-shadow: 0 0 0 1px #0003;',
  '.at-right .corner': 'left: auto; right: var(--in);',
  '.arched .corner': 'top: auto; bottom: var(--in);',
  '.bar': `position: absolute; left: 0; right: 0; bottom: 100%; height: ${TOUCH_SIZE}px; display: flex; align-items: center;
    justify-content: center; gap: 6px; white-space: nowrap; ${font(700, typeScale.tag, 'plain')}
    font-size: calc(${typeScale.tag.fontSize}px * min(var(--scale), 1.2)); line-height: 16px;`,
  '.at-left .bar': 'justify-content: flex-start;',
  '.at-right .bar': 'justify-content: flex-end;',
  '.label': `flex: none; padding: 5px 10px; border-radius: ${radius.pill}px; color: var(--ground); background: var(--text);`,
  '.above': `flex: none; height: 100%; border-radius: ${radius.pill}px; font: inherit; pointer-events: auto;`,
  '.above .pill': 'padding-block: 5px; color: var(--onAccent); background: var(--accent);',
};

const pageRules = {
  '': `position: absolute; inset: 0; isolation: isolate; display: flex; flex-direction: column; padding: 0 ${postSpacing.margin}px;
    overflow: hidden auto; overscroll-behavior: contain; scrollbar-width: none; overflow-wrap: anywhere;
    color: var(--text); background: var(--pattern) var(--ground); caret-color: var(--accent);
    -webkit-user-select: text; -webkit-tap-highlight-color: transparent; -webkit-text-size-adjust: none;`,
  ':lang(ko)': 'word-break: keep-all;',
  '[hidden]': 'display: none !important;',
  button: 'margin: 0; padding: 0; border: 0; background: none; cursor: pointer;',
  ':where(button):active': 'opacity: 0.6;',
  'button:focus-visible': 'outline: 2px solid var(--accent); outline-offset: 2px;',
  svg: `flex: none; width: 1.17em; height: 1.17em; fill: none; stroke: currentColor; stroke-width: 2;
    stroke-linecap: round; stroke-linejoin: round;`,
};

/** Every rule is held to the page, which shares its document with the app in a browser. */
export const pageStyles = Object.entries({
  ...pageRules,
  ...headRules,
  ...textRules,
  ...photoRules,
  ...handleRules,
  ...decorRules,
})
  .map(([selector, rule]) => `.post-page ${selector} { ${rule} }`)
  .concat('.post-page:is(.unseen, :not(.themed)) { visibility: hidden; }')
  .join('\n');
