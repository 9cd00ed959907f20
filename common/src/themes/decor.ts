import type { Decor, Look } from '../contracts/look';
import { photosOf, type PhotoAttrs, type PostBody } from '../contracts/postBody';
import type { Palette } from '../rules/palette';
import { placeRow, type PhotoBox, type PhotoSpace } from '../rules/photoLayout';
import { photosInRow, rowsOf } from '../rules/photoRows';
import { postSpacing, postType, type TypeSize } from '../rules/postType';
import { facesOfFont, type FaceName, type FaceRole } from './faces';

export const plainDecor: Decor = {
  opening: 'plain',
  paper: 'plain',
  frame: 'none',
  caption: 'plain',
  divider: 'line',
  quote: 'bar',
};

export const decorOf = (look: Look): Decor => look.decor ?? plainDecor;

/** A size in the title face. Handwriting runs small, but a look without decor must keep its sizes. */
export function titleTypeOf({ font, decor }: Look, size: TypeSize): TypeSize {
  if (font !== 'caveat' || !decor) return size;
  return { fontSize: Math.round(size.fontSize * 1.3), lineHeight: Math.round(size.lineHeight * 1.2) };
}

export interface CaptionStyle extends TypeSize {
  face: FaceName;
  tone: 'muted' | 'text';
  letterSpacing?: number;
  textTransform?: 'uppercase';
}

export function captionStyleOf(look: Look): CaptionStyle {
  switch (decorOf(look).caption) {
    case 'italic':
      return { face: facesOfFont[look.font].italic, tone: 'muted', fontSize: 14, lineHeight: 20 };
    case 'handwritten':
      return { face: 'Caveat_700Bold', tone: 'text', fontSize: 19, lineHeight: 22 };
    case 'typed':
      return { face: 'SpaceMono_400Regular', tone: 'text', fontSize: 12, lineHeight: 18 };
    case 'capitals':
      return {
        face: 'Roboto_700Bold',
        tone: 'muted',
        fontSize: 11,
        lineHeight: 18,
        letterSpacing: 1,
        textTransform: 'uppercase',
      };
    default:
      return { face: 'Roboto_400Regular', tone: 'muted', ...postType.caption };
  }
}

export interface QuoteStyle {
  face: Extract<FaceRole, 'regular' | 'italic' | 'title'>;
  type: TypeSize;
  /** The width of the line where the words start, and of those above and below them. */
  bar: number;
  rule: number;
  lineColour: string;
  fill: string;
  radius: number;
  padding: { start: number; end: number; top: number; bottom: number };
  /** A quotation mark stands in the padding: above a pull quote, and before any other. */
  hasMark: boolean;
}

/** For a quote that stands in the column. One inside a list or another quote always takes the bar. */
export function quoteStyleOf(look: Look, palette: Palette, pull: boolean): QuoteStyle {
  const around = (sides: number, ends: number): QuoteStyle['padding'] => ({
    start: sides,
    end: sides,
    top: ends,
    bottom: ends,
  });
  const bare: QuoteStyle = {
    face: 'italic',
    type: pull ? postType.pullQuote : postType.text,
    bar: 0,
    rule: 0,
    lineColour: palette.accent,
    fill: 'transparent',
    radius: 0,
    padding: around(16, pull ? 18 : 12),
    hasMark: false,
  };
  const upright: QuoteStyle = pull
    ? { ...bare, face: 'title', type: titleTypeOf(look, bare.type) }
    : { ...bare, face: 'regular' };

  switch (decorOf(look).quote) {
    case 'rules':
      return { ...bare, rule: 1, lineColour: palette.text };
    case 'marks':
      return {
        ...bare,
        hasMark: true,
        padding: pull ? { ...around(16, 6), top: 34 } : { ...around(0, 2), start: 42 },
      };
    case 'note':
      return {
        ...upright,
        fill: palette.accentWash,
        radius: { square: 0, soft: 10, round: 18 }[look.cornerStyle],
      };
    default:
      return pull
        ? { ...upright, rule: postSpacing.quoteBar }
        : {
            ...upright,
            bar: postSpacing.quoteBar,
            padding: { ...around(0, 0), start: postSpacing.quoteIndent },
          };
  }
}

/** Black lies under words on a photo, strong enough for white to read at AA on a white one. It fades out above them. */
export const coverShade = {
  opacity: 0.58,
  fade: 96,
  /** Shares of the opacity, at even steps down the fade. */
  steps: [0, 0.1, 0.35, 0.65, 0.9, 1],
} as const;

/** The writer's choice, or else the first of several photos that would not stand just below itself. */
function openingPhotoOf(body: PostBody): PhotoAttrs | undefined {
  const photos = photosOf(body);
  const chosen = photos.find(({ cover }) => cover);
  if (chosen || photos.length < 2) return chosen;
  const [first = [], second = []] = rowsOf(body.content).slice(0, 2).map(photosInRow);
  const tooNear = first.length || (second.length === 1 ? 1 : 0);
  return photos[tooNear] ?? photos.at(-1);
}

export interface Opening {
  /** A post with no photo to open on has a plain opening in place of a cover, and a framed one without its picture. */
  kind: Decor['opening'];
  cover?: { photo: PhotoAttrs; box: PhotoBox };
}

const MAX_COVER_HEIGHT = 400;

export function openingOf(look: Look, body: PostBody, space: PhotoSpace): Opening {
  const { opening: kind } = decorOf(look);
  const photo = kind === 'plain' ? undefined : openingPhotoOf(body);
  if (!photo) return { kind: kind === 'framed' ? kind : 'plain' };
  const maxHeight = Math.min(space.maxHeight, MAX_COVER_HEIGHT);
  if (kind === 'framed') {
    const shape = look.cornerStyle === 'round' ? 'circle' : 'arch';
    const alone: PhotoAttrs = { ...photo, size: 'medium', shape, align: null };
    return { kind, cover: placeRow([alone], { ...space, maxHeight }).photos[0] };
  }
  const width = space.columnWidth + 2 * postSpacing.margin;
  const height = Math.min(Math.round(width * 0.85), maxHeight);
  return {
    kind,
    cover: { photo, box: { left: -postSpacing.margin, top: 0, width, height, radius: 0, topRadius: 0 } },
  };
}
