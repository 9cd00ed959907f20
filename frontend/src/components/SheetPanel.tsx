import BottomSheet, { BottomSheetView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useState, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PaletteProvider, themedStyles, useAppPalette } from '../contexts/palette';
import { radius, space, TOUCH_SIZE } from '../theme/scales';
import { useCountedAsSheet } from './feedback';
import { Row } from './Row';
import { Text } from './Text';

export const SHEET_MOTION = { duration: 180, easing: Easing.out(Easing.cubic) };

export const HANDLE_HEIGHT = 20;

export interface SheetPanelProps {
  title: string;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  /** Called once the panel has slid in. A field can take the focus only then, or a browser scrolls it out of place. */
  onUp?(): void;
  /** Called once the panel has slid away. */
  onClose(): void;
  /** The height of the panel's content, for keeping something in view above it. */
  onHeight?(height: number): void;
  gap?: number;
  ref?: Ref<BottomSheet>;
  children: ReactNode;
}

// The library's own handle and background announce themselves as sliders, in English.
function Handle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

function Ground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().ground]} />;
}

export function PanelTitle({ children }: { children: string }): ReactNode {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="heading"
      maxFontSizeMultiplier={1.4}
      style={useStyles().title}
    >
      {children}
    </Text>
  );
}

/** A panel as high as its content, at the foot of its parent. `Sheet` makes it modal. */
export function SheetPanel({
  title,
  actions,
  onUp,
  onClose,
  onHeight,
  gap = 12,
  ref,
  children,
}: SheetPanelProps): ReactNode {
  const insets = useSafeAreaInsets();
  const topInset = insets.top + space.lg;
  const [room, setRoom] = useState(useWindowDimensions().height);
  const styles = useStyles();
  useCountedAsSheet();
  return (
    <PaletteProvider value={useAppPalette()}>
      <View
        // For a rule in page.css. React Native's types lack this prop.
        {...{ dataSet: { sheetRoom: '' } }}
        style={[StyleSheet.absoluteFill, styles.room]}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      >
        <BottomSheet
          ref={ref}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose
          enableContentPanningGesture={false}
          topInset={topInset}
          animationConfigs={SHEET_MOTION}
          handleComponent={Handle}
          backgroundComponent={Ground}
          onChange={(index) => index === 0 && onUp?.()}
          onClose={onClose}
        >
          {/* The library's own scroll view mismeasures its content in browsers. */}
          <BottomSheetView>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              // One point short of the room: the library ignores a move to position 0.
              style={{ maxHeight: room - topInset - HANDLE_HEIGHT - 1 }}
            >
              <View
                onLayout={({ nativeEvent }) => onHeight?.(nativeEvent.layout.height)}
                style={[styles.content, { gap, paddingBottom: insets.bottom + space.gutter }]}
              >
                <Row gap={0} style={styles.head}>
                  <PanelTitle>{title}</PanelTitle>
                  {actions}
                </Row>
                {children}
              </View>
            </ScrollView>
          </BottomSheetView>
        </BottomSheet>
      </View>
    </PaletteProvider>
  );
}

const useStyles = themedStyles((palette) => ({
  ground: {
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: palette.ground,
    boxShadow: palette.isDark ? `0 0 0 1px ${palette.outline}` : '0 -4px 20px #00000024',
  },
  room: { pointerEvents: 'box-none' },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 36, height: 4, borderRadius: radius.pill, backgroundColor: palette.hairline },
  content: { paddingHorizontal: space.gutter },
  head: { minHeight: TOUCH_SIZE, marginRight: -10, marginBottom: -space.xs },
  title: { flex: 1, minWidth: 0 },
}));
