import type { Decor } from '../contracts/look';
import type { Palette } from '../rules/palette';
import { clamp, radiusCss, rectCss, type PhotoBox } from '../rules/photoLayout';

export interface FrameLayer extends PhotoBox {
  fill?: string;
  border?: { width: number; colour: string; style: 'solid' | 'dashed' };
  /** As CSS and React Native both write a box shadow. */
  shadow?: string;
  degrees?: number;
}

/** Every box is measured from the corner of the photo's place in its row. */
export interface FramedPhoto {
  under: FrameLayer[];
  picture: PhotoBox;
  over: FrameLayer[];
  /** The tilt of it all. */
  degrees: number;
}

const PRINT_PAPER = '#FFFDF9';
const PRINT_SHADOW = '0 1px 4px #00000038';
/** How far a tilt may move a corner, which keeps neighbours in a row apart. */
const TILT_REACH = 3;

/** `depth` points inside the box, and parallel to a picture that lies `inset` inside it with the photo's own radius. */
function boxWithin(box: PhotoBox, inset: number, depth: number): PhotoBox {
  const roundest = Math.min(box.width, box.height) / 2 - depth;
  const follow = (radius: number): number => radius && Math.min(radius + inset - depth, roundest);
  return {
    left: depth,
    top: depth,
    width: box.width - 2 * depth,
    height: box.height - 2 * depth,
    radius: follow(box.radius),
    topRadius: follow(box.topRadius),
  };
}

/** A frame takes its room from inside the photo's box, so that no theme moves a layout. */
export function framePhoto(box: PhotoBox, frame: Decor['frame'], palette: Palette): FramedPhoto {
  const side = Math.min(box.width, box.height);
  const margin = Math.min(clamp(Math.round(side / 20), 5, 11), side / 4);
  const at = (depth: number, inset = margin): PhotoBox => boxWithin(box, inset, depth);
  const solid = (width: number, colour: string): FrameLayer['border'] => ({ width, colour, style: 'solid' });
  const framed = (under: FrameLayer[], picture = at(margin)): FramedPhoto => ({
    under,
    picture,
    over: [],
    degrees: 0,
  });
  const print = framed([{ ...at(0), fill: PRINT_PAPER, shadow: PRINT_SHADOW }]);
  const runsEdgeToEdge = Math.round(box.left) < 0;

  switch (runsEdgeToEdge ? 'none' : frame) {
    case 'line':
      return framed([{ ...at(0), fill: palette.ground, border: solid(1, palette.text) }]);
    case 'double':
      return framed([
        { ...at(0), fill: palette.ground, border: solid(margin > 7 ? 2 : 1, palette.accent) },
        { ...at(Math.round(margin / 2)), border: solid(1, `${palette.accent}99`) },
      ]);
    case 'stitched':
      return framed([
        { ...at(0), fill: palette.accent },
        { ...at(Math.floor(margin / 2)), border: { width: 1, colour: palette.ground, style: 'dashed' } },
      ]);
    case 'glow': {
      const rim = margin / 5;
      return framed(
        [{ ...at(0, rim), fill: palette.accent, shadow: `0 0 14px ${palette.accent}59` }],
        at(rim, rim),
      );
    }
    case 'shadow': {
      const offset = margin * 0.7;
      const picture = { ...at(offset / 2, offset / 2), left: 0, top: 0 };
      return framed([{ ...picture, left: offset, top: offset, fill: palette.text }], picture);
    }
    case 'print':
      return print;
    case 'taped': {
      // Neighbours lean apart: the way follows the photo's place, so every screen agrees on it.
      const lean = (Math.round(box.left / box.width) + Math.sign(box.top)) % 2 ? 1 : -1;
      const radians = TILT_REACH / (Math.max(box.width, box.height) / 2);
      const [width, height] = [clamp(box.width / 3, 20, 76), margin * 2];
      const tape = {
        left: (box.width - width) / 2,
        top: -margin * 0.6,
        width,
        height,
        radius: 1,
        topRadius: 1,
      };
      return {
        ...print,
        over: [{ ...tape, fill: `${palette.accent}59`, degrees: -3 * lean }],
        degrees: lean * Math.min(2, (radians * 180) / Math.PI),
      };
    }
    default:
      return framed([], at(0, 0));
  }
}

/** For the editor's page and exports. A picture's box is a layer too. */
export function layerCss(layer: FrameLayer, box: PhotoBox): string {
  const { fill, border, shadow, degrees } = layer;
  return [
    rectCss(layer, box),
    `border-radius:${radiusCss(layer)}`,
    fill && `background:${fill}`,
    border && `border:${border.width}px ${border.style} ${border.colour}`,
    shadow && `box-shadow:${shadow}`,
    degrees && `rotate:${degrees}deg`,
  ]
    .filter(Boolean)
    .join(';');
}
