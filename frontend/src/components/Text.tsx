import { use, type ComponentProps, type ReactNode } from 'react';
import { Platform, StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { themedStyles, TitleFaceProvider } from '../contexts/palette';
import type { Tone } from '../theme/palettes';
import { typeScale, type TextKind } from '../theme/scales';

/** A browser that is still fetching the face would otherwise draw in its serif. */
export const withFallback = (face: string): string => (Platform.OS === 'web' ? `${face}, sans-serif` : face);

interface Props extends TextProps {
  variant?: TextKind;
  /** Meta text and captions are muted unless told otherwise. */
  tone?: Tone;
  centred?: boolean;
}

export function Text({ variant = 'body', tone, centred, style, ...rest }: Props): ReactNode {
  const ink = useInks()[tone ?? (variant === 'meta' || variant === 'caption' ? 'muted' : 'text')];
  const titleFace = (variant === 'title' || variant === 'heading') && {
    fontFamily: withFallback(use(TitleFaceProvider)),
  };
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      lineBreakStrategyIOS="hangul-word"
      {...rest}
      style={[kinds[variant], titleFace, centred && styles.centred, ink, style]}
    />
  );
}

const kinds = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typeScale).map(([kind, style]) => [
      kind,
      { ...style, fontFamily: withFallback(style.fontFamily) },
    ]),
  ),
);
const styles = StyleSheet.create({ centred: { textAlign: 'center' } });

// A screen has hundreds of texts, and styles made ahead cost far less to apply than inline ones.
const useInks = themedStyles((palette) => ({
  text: { color: palette.text },
  muted: { color: palette.muted },
  accent: { color: palette.accent },
  onAccent: { color: palette.onAccent },
  danger: { color: palette.danger },
  good: { color: palette.good },
  caution: { color: palette.caution },
  ground: { color: palette.ground },
}));

/** The small heading of one part of a screen. */
export function Caption(props: ComponentProps<typeof Text>): ReactNode {
  return <Text role="heading" aria-level={2} variant="caption" {...props} />;
}
