import { photoShapes, type PhotoShape } from '@porchlight/common/contracts/postBody';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { usePalette } from '../../../contexts/palette';
import { radius } from '../../../theme/scales';

const outlines: Record<PhotoShape, ViewStyle> = {
  original: { width: 34, height: 26 },
  square: { width: 28, height: 28 },
  tall: { width: 24, height: 32 },
  wide: { width: 38, height: 21 },
  circle: { width: 30, height: 30, borderRadius: 15 },
  arch: { width: 26, height: 32, borderTopLeftRadius: 13, borderTopRightRadius: 13 },
};

interface Props {
  /** Left out for photos that differ. */
  value?: PhotoShape;
  onChange(shape: PhotoShape): void;
}

export function ShapeChoices({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { accent, muted } = usePalette();
  return (
    <Row role="radiogroup" aria-label={t('editor.photo.shape')} gap={0} style={styles.choices}>
      {photoShapes.map((shape) => {
        const chosen = shape === value;
        const ink = chosen ? { backgroundColor: accent } : { backgroundColor: muted, opacity: 0.4 };
        return (
          <Touchable
            key={shape}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(shape)}
            style={styles.choice}
          >
            <View style={styles.drawing}>
              <View style={[styles.outline, outlines[shape], ink]} />
            </View>
            <Text
              variant={chosen ? 'tag' : 'meta'}
              tone={chosen ? 'text' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={styles.name}
            >
              {t(`editor.shapes.${shape}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  choices: { marginHorizontal: -12, marginBottom: 6 },
  choice: { flex: 1, alignItems: 'center', borderRadius: radius.sm },
  drawing: { height: 36, justifyContent: 'center' },
  outline: { borderRadius: radius.xs },
  name: { fontSize: 12, lineHeight: 16 },
});
