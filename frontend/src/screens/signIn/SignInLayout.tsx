import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { Lantern } from '../../components/Lantern';
import { Screen, ScrollBody } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Text } from '../../components/Text';
import { usePalette } from '../../contexts/palette';
import { darkPalette } from '../../theme/palettes';
import { space } from '../../theme/scales';

const GLOW = 260;
const ROOMY = 480;

interface Props {
  title: string;
  text?: string;
  children: ReactNode;
}

/** The frame of every sign-in step. The lantern gives up its room when the keyboard needs it. */
export function SignInLayout({ title, text, children }: Props): ReactNode {
  const [isCramped, setCramped] = useState(false);
  const { isDark } = usePalette();
  return (
    <Screen>
      <View onLayout={({ nativeEvent }) => setCramped(nativeEvent.layout.height < ROOMY)} style={styles.room}>
        <ScrollBody>
          <View style={styles.column}>
            {!isCramped && (
              <View aria-hidden style={styles.lamp}>
                <Svg width={GLOW} height={GLOW} style={styles.glow}>
                  <Defs>
                    <RadialGradient id="porchGlow">
                      <Stop offset={0} stopColor={darkPalette.accent} stopOpacity={0.5} />
                      <Stop offset={0.5} stopColor={darkPalette.accent} stopOpacity={0.14} />
                      <Stop offset={1} stopColor={darkPalette.accent} stopOpacity={0} />
                    </RadialGradient>
                  </Defs>
                  <Circle cx={GLOW / 2} cy={GLOW / 2} r={GLOW / 2} fill="url(#porchGlow)" />
                </Svg>
                <View>
                  <Lantern size={112} bare={isDark} />
                </View>
              </View>
            )}
            <ScreenTitle variant="title" centred>
              {title}
            </ScreenTitle>
            {!!text && (
              <Text tone="muted" centred>
                {text}
              </Text>
            )}
            <View style={styles.form}>{children}</View>
          </View>
        </ScrollBody>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 340,
    paddingTop: 12,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  lamp: { height: 160, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  glow: { position: 'absolute' },
  form: { gap: space.sm, marginTop: space.md },
});
