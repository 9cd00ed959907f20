import { use, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { themedStyles } from '../contexts/palette';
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
  const ink = useInks()[tone ?? (kind === 'meta' || kind === 'caption' ? 'muted' : 'text')];
  const titleFace = (kind === 'title' || kind === 'heading') && { fontFamily: use(TitleFaceProvider) };
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      lineBreakStrategyIOS="hangul-word"
      {...rest}
      style={[styles[kind], titleFace, centred && styles.centred, ink, style]}
    />
  );
}

const styles = StyleSheet.create({ ...typeScale, centred: { textAlign: 'center' } });

// A screen has hundreds of texts, and styles made ahead cost far less to apply than inline ones.
const useInks = themedStyles((palette) => ({
  text: { color: palette.text },
  muted: { color: palette.muted },
  accent: { color: palette.accent },
  onAccent: { color: palette.onAccent },
  danger: { color: palette.danger },
  good: { color: palette.good },
  ground: { color: palette.ground },
}));
