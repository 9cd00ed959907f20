import { use, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { usePalette } from '../contexts/palette';
import { TitleFaceProvider } from '../contexts/titleFace';
import type { Tone } from '../theme/palettes';
import { typeScale, type TextKind } from '../theme/scales';

interface Props extends TextProps {
  kind?: TextKind;
  /** Meta text and captions are muted unless told otherwise. */
  tone?: Tone;
  centred?: boolean;
}

export function Text({ kind = 'body', tone, centred, style, ...rest }: Props): ReactNode {
  const color = usePalette()[tone ?? (kind === 'meta' || kind === 'caption' ? 'muted' : 'text')];
  const titleFace = (kind === 'title' || kind === 'heading') && { fontFamily: use(TitleFaceProvider) };
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      lineBreakStrategyIOS="hangul-word"
      {...rest}
      style={[styles[kind], titleFace, centred && styles.centred, { color }, style]}
    />
  );
}

const styles = StyleSheet.create({ ...typeScale, centred: { textAlign: 'center' } });
