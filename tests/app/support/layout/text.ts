// Measures text with the font files that the app ships.
import { StyleSheet } from 'react-native';
import { mockDisplay } from '../native/display';
import { nodeRequire } from './nodeRequire';

const fonts = new Map<string, { file: any; widths: Map<string, number> }>();

/** A face is named as `PlayfairDisplay_700Bold_Italic`. Roboto stands in for the system's fonts. */
function fontOf(family?: string) {
  const face = family?.includes('_') ? family : 'Roboto_400Regular';
  if (!fonts.has(face)) {
    const [, name, weight] = /^(.+?)_(.+)$/.exec(face)!;
    const folder = name!.replace(/\B[A-Z]/g, '-$&').toLowerCase();
    const path = nodeRequire.resolve(`@expo-google-fonts/${folder}/${weight}/${face}.ttf`);
    fonts.set(face, { file: nodeRequire('fontkit').openSync(path), widths: new Map() });
  }
  return fonts.get(face)!;
}

/** What the font lacks, such as Korean or an emoji, is taken as one em wide. */
function emsOf(text: string, { file, widths }: ReturnType<typeof fontOf>): number {
  if (!widths.has(text)) {
    const { glyphs, positions } = file.layout(text);
    let ems = 0;
    glyphs.forEach(({ id }: any, at: number) => (ems += id ? positions[at].xAdvance / file.unitsPerEm : 1));
    widths.set(text, ems);
  }
  return widths.get(text)!;
}

interface Word {
  width: number;
  /** The space after it, which takes no room at the end of a line. */
  gap: number;
  lineHeight: number;
  endsLine: boolean;
}

const BREAKS = /(?<=\n)|(?<=[ \u200b\-–/\u3040-\u9fff])(?![ \n])/;

function wordsOf(node: any, inherited: any): Word[] {
  if (typeof node !== 'string') {
    const { allowFontScaling = inherited.allowFontScaling, style } = node.props;
    const most = node.props.maxFontSizeMultiplier ?? inherited.most;
    const look = { ...inherited, ...StyleSheet.flatten(style), allowFontScaling, most };
    const { value, defaultValue, placeholder } = node.props;
    const parts = node.type === 'TextInput' ? [value || defaultValue || placeholder || ' '] : node.children;
    return (parts ?? []).flatMap((part: unknown) => wordsOf(part, look));
  }
  const { fontFamily, fontSize = 14, letterSpacing = 0, textTransform, allowFontScaling, most } = inherited;
  const font = fontOf(fontFamily);
  const { ascent, descent, unitsPerEm } = font.file;
  const scale = allowFontScaling === false ? 1 : Math.min(mockDisplay.current.fontScale, most || Infinity);
  const lineHeight = scale * (inherited.lineHeight ?? (fontSize * (ascent - descent)) / unitsPerEm);
  const widthOf = (text: string) => emsOf(text, font) * fontSize * scale + letterSpacing * text.length;
  return (textTransform === 'uppercase' ? node.toUpperCase() : node).split(BREAKS).map((word) => ({
    width: widthOf(word.trimEnd()),
    gap: word.endsWith(' ') ? widthOf(' ') : 0,
    lineHeight,
    endsLine: word.endsWith('\n'),
  }));
}

/** Gives the size that a Text or TextInput needs at a given width. */
export function measurerOf(node: any) {
  const words = wordsOf(node, {});
  const isOneLine = node.type === 'TextInput' && !node.props.multiline;
  const mostLines = isOneLine ? 1 : node.props.numberOfLines || Infinity;
  const lineHeight = Math.max(0, ...words.map((word) => word.lineHeight));
  return (room: number) => {
    // Yoga rounds a box to whole pixels.
    const limit = Math.max(room, 1) + 0.5;
    let [lines, x, widest] = [1, 0, 0];
    for (const { width, gap, endsLine } of words) {
      if (x && x + width > limit) [lines, x, widest] = [lines + 1, 0, room];
      for (x += width; x > limit; x -= limit) [lines, widest] = [lines + 1, room];
      widest = Math.max(widest, x);
      [lines, x] = endsLine ? [lines + 1, 0] : [lines, x + gap];
    }
    return { width: Math.min(widest, room), height: Math.min(lines, mostLines) * lineHeight };
  };
}
