import { AA_CONTRAST, blend, contrastOf, inkOn } from '@porchlight/common/rules/palette';
import { colord } from 'colord';
import { StyleSheet } from 'react-native';
import type { Palette } from './palettes';
import { struckThrough } from './scales';

interface Paint {
  backgroundColor: string;
  borderColor: string;
  borderStyle?: 'dashed';
  color: string;
  textDecorationLine?: 'line-through';
}

interface EntryInks {
  /** For dots and stripes on the ground. */
  mark: string;
  solid: Paint;
  past: Paint;
  /** For an option that is still being voted on. */
  open: Paint;
  /** For a meetup that I can't go to. */
  declined: Paint;
}

const MARK_CONTRAST = 3;
const known = new Map<string, EntryInks>();

/** Changes only lightness: mixing in white or black would turn different groups the same grey. */
function shadeOn(ground: string, colour: string, contrast: number): string {
  const direction = inkOn(ground) === '#FFFFFF' ? 1 : -1;
  for (let amount = 0; amount < 1; amount += 0.02) {
    const shade = colord(colour)
      .lighten(direction * amount)
      .toHex();
    if (contrastOf(shade, ground) >= contrast) return shade;
  }
  return inkOn(ground);
}

/** A group's or calendar's colour, shifted as far as this theme needs for it to be seen and read. */
export function entryInks({ ground, isDark }: Palette, colour: string): EntryInks {
  let inks = known.get(ground + colour);
  if (!inks) {
    const mark = shadeOn(ground, colour, MARK_CONTRAST);
    const wash = blend(ground, mark, isDark ? 0.36 : 0.16);
    // Thin coloured letters need more than AA to look clear on a dark ground.
    const textContrast = isDark ? 7 : AA_CONTRAST;
    const ink = shadeOn(ground, colour, textContrast);
    inks = {
      mark,
      ...StyleSheet.create({
        solid: { backgroundColor: mark, borderColor: mark, color: inkOn(mark) },
        past: { backgroundColor: wash, borderColor: wash, color: shadeOn(wash, ink, textContrast) },
        open: { backgroundColor: ground, borderColor: ink, borderStyle: 'dashed', color: ink },
        declined: { backgroundColor: ground, borderColor: ink, color: ink, ...struckThrough },
      }),
    };
    known.set(ground + colour, inks);
  }
  return inks;
}

/** How an entry's bar or block is painted: dashed as an option, struck through if I can't go, and tinted once it is over. */
export function paintOf(
  palette: Palette,
  entry: { kind: string; colour: string; to: number; myAnswer?: string | null },
  now: number,
): Paint {
  const inks = entryInks(palette, entry.colour);
  if (entry.kind === 'option') return inks.open;
  if (entry.myAnswer === 'no') return inks.declined;
  return entry.to <= now ? inks.past : inks.solid;
}
