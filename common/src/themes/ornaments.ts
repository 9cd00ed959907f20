import type { Decor } from '../contracts/look';

/** A vector drawing in one colour. The app draws it with native views, and pages as a CSS image. */
export interface Ornament {
  width: number;
  height: number;
  /** SVG path data, stroked. */
  line?: string;
  /** SVG path data, filled. */
  solid?: string;
  opacity?: number;
}

export const ORNAMENT_STROKE = 1.3;

const dot = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

const sparkle = (x: number, y: number, r: number): string =>
  `M${x} ${y - r}q0 ${r} ${r} ${r}q${-r} 0 ${-r} ${r}q0 ${-r} ${-r} ${-r}q${r} 0 ${r} ${-r}z`;

const diamond = (x: number, y: number, r: number): string =>
  `M${x} ${y - r}l${r} ${r} ${-r} ${r} ${-r} ${-r}z`;

/** From its stalk at `x`, `y` to its tip, `dx`, `dy` away. */
const leaf = (x: number, y: number, dx: number, dy: number): string =>
  `M${x} ${y}q${(dx - dy) / 2} ${(dy + dx) / 2} ${dx} ${dy}q${(dy - dx) / 2} ${-(dy + dx) / 2} ${-dx} ${-dy}z`;

const pine = (x: number, y: number): string => `M${x} ${y}l5 8h-2.5l5 8h-6.5v4h-2v-4h-6.5l5-8h-2.5z`;

const asterisk = (x: number): string => `M${x} 6.5v12M${x - 5} 9.5l10 6M${x - 5} 15.5l10-6`;

const comma = (x: number): string => `M${x} 15C${x} 8 ${x + 4} 3 ${x + 11} 1l1 2c-4 2-6 4-6 6a6 6 0 1 1-6 6z`;

/** Tiles, faint enough to read over. */
export const papers: Record<Decor['paper'], Ornament | undefined> = {
  plain: undefined,
  dots: { width: 18, height: 18, opacity: 0.22, solid: dot(9, 9, 1.1) },
  grid: { width: 22, height: 22, opacity: 0.11, solid: 'M0 0h22v1H1v21H0z' },
  waves: { width: 56, height: 30, opacity: 0.12, line: 'M0 15q14-10 28 0t28 0' },
  lattice: { width: 40, height: 64, opacity: 0.1, line: 'M0 0l40 64M40 0L0 64' },
  stars: {
    width: 150,
    height: 170,
    opacity: 0.3,
    solid: [
      sparkle(11, 28, 6),
      sparkle(82, 96, 5),
      sparkle(128, 150, 3.5),
      dot(62, 14, 1),
      dot(118, 44, 1.3),
      dot(44, 72, 0.8),
      dot(140, 98, 0.8),
      dot(8, 118, 1.2),
      dot(58, 148, 1),
    ].join(''),
  },
  leaves: {
    width: 124,
    height: 132,
    opacity: 0.11,
    solid: [
      leaf(10, 34, 14, -16),
      leaf(9, 33, -6, -13),
      leaf(72, 88, 19, 9),
      leaf(72, 86, 10, -11),
      dot(88, 28, 2),
      dot(28, 102, 2),
    ].join(''),
  },
  pines: {
    width: 122,
    height: 128,
    opacity: 0.13,
    solid: [pine(10, 14), pine(26, 22), pine(78, 80), dot(86, 30, 1.2), dot(28, 96, 1.2)].join(''),
  },
};

const divider = (paths: Pick<Ornament, 'line' | 'solid'>): Ornament => ({ width: 200, height: 25, ...paths });

/** Without a drawing, a divider is a hairline across the column. */
export const dividers: Record<Decor['divider'], Ornament | undefined> = {
  line: undefined,
  sun: divider({
    line: 'M24 20h152M100 2v5M91 4.5l2.5 4.3M109 4.5l-2.5 4.3M84.4 11l4.3 2.5M115.6 11l-4.3 2.5',
    solid: 'M91 20a9 9 0 0 1 18 0z',
  }),
  moon: divider({
    solid: [
      'M100 3.5a9 9 0 1 0 9 10a7 7 0 0 1-9-10z',
      sparkle(72, 12.5, 6),
      sparkle(128, 12.5, 6),
      dot(50, 12.5, 1.5),
      dot(150, 12.5, 1.5),
    ].join(''),
  }),
  sprig: divider({
    line: 'M56 12.5h76',
    solid:
      [70, 86, 102, 118].map((x) => leaf(x, 12, 11, -9) + leaf(x, 13, 11, 9)).join('') +
      leaf(131, 12.5, 14, 0),
  }),
  heart: divider({
    line: [4, 18, 32, 46, 60, 74, 119, 133, 147, 161, 175, 189].map((x) => `M${x} 12.5h7`).join(''),
    solid: 'M100 21c-6-4.5-9-7.5-9-11.2a4.8 4.8 0 0 1 9-2.3a4.8 4.8 0 0 1 9 2.3c0 3.7-3 6.7-9 11.2z',
  }),
  diamond: divider({
    line: `M10 12.5h62M128 12.5h62${diamond(100, 12.5, 10)}`,
    solid: diamond(100, 12.5, 5) + diamond(81, 12.5, 3) + diamond(119, 12.5, 3),
  }),
  flame: divider({
    line: 'M20 22h18l12-10 7 6 8-11 14 15h5M116 22h5l14-15 8 11 7-6 12 10h18',
    solid: 'M100 1c1 6 8 8 8 14.5a8 7.5 0 0 1-16 0c0-3 1.5-5 3-6.5c0 2.5 1 3.5 2 4c-1-5 0-9 3-12z',
  }),
  wave: divider({ line: 'M52 9q8-8 16 0t16 0t16 0t16 0t16 0t16 0M68 17q8 8 16 0t16 0t16 0t16 0' }),
  asterisks: divider({ line: [72, 100, 128].map(asterisk).join('') }),
};

export const quoteMark: Ornament = { width: 30, height: 22, solid: comma(1) + comma(16) };

export function ornamentCss(
  { width, height, line = '', solid = '', opacity = 1 }: Ornament,
  colour: string,
): string {
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">` +
    `<path d="${solid}" fill="${colour}" fill-opacity="${opacity}"/>` +
    `<path d="${line}" fill="none" stroke="${colour}" stroke-opacity="${opacity}" stroke-width="${ORNAMENT_STROKE}" stroke-linecap="round"/></svg>`;
  return `url(data:image/svg+xml,${encodeURIComponent(svg)})`;
}
