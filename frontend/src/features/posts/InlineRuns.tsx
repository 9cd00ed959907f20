import type { InlineNode, TextMark } from '@porchlight/common/contracts/postBody';
import { blend, readableOn } from '@porchlight/common/rules/palette';
import { HIGHLIGHT_SHARE } from '@porchlight/common/rules/postType';
import type { ReactNode } from 'react';
import { Text, type TextStyle } from 'react-native';
import { openAddress } from '../../components/feedback';
import { usePalette } from '../../contexts/palette';
import type { ThemeFaces } from '../../theme/fonts';
import type { Palette } from '../../theme/palettes';
import { heavy } from '../../theme/scales';

interface Props {
  nodes: InlineNode[];
  faces: ThemeFaces;
}

function styleOf(marks: TextMark[], faces: ThemeFaces, palette: Palette): TextStyle {
  const has = (name: TextMark['type']): boolean => marks.some(({ type }) => type === name);
  const [upright, slanted] = has('bold') ? [faces.bold, faces.boldItalic] : [faces.regular, faces.italic];
  const underlined = has('underline') || has('link');
  const ink = has('link') ? palette.accent : palette.text;
  const style: TextStyle = {
    fontFamily: has('italic') ? slanted : upright,
    color: ink,
    ...(has('bold') && heavy),
  };
  if (has('strike')) style.textDecorationLine = underlined ? 'underline line-through' : 'line-through';
  else if (underlined) style.textDecorationLine = 'underline';
  if (!has('highlight')) return style;
  const backgroundColor = blend(palette.ground, palette.accent, HIGHLIGHT_SHARE);
  return { ...style, backgroundColor, color: readableOn(backgroundColor, ink) };
}

/** The words of one paragraph or heading, with their marks. */
export function InlineRuns({ nodes, faces }: Props): ReactNode {
  const palette = usePalette();
  return nodes.map((node, index) => {
    if (node.type === 'hardBreak') return '\n';
    if (!node.marks?.length) return node.text;
    const href = node.marks.find((mark) => mark.type === 'link')?.attrs.href;
    return (
      <Text
        key={index}
        style={styleOf(node.marks, faces, palette)}
        {...(href !== undefined && { role: 'link', onPress: () => openAddress(href) })}
      >
        {node.text}
      </Text>
    );
  });
}
