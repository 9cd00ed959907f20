import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HEADER_HEIGHT, space } from '../theme/scales';
import { IconButton } from './IconButton';
import { ScreenTitle } from './ScreenTitle';
import { Text } from './Text';

interface Props {
  title?: string;
  /** Smaller, and on more lines, for words that have little room and show nowhere else. */
  dense?: boolean;
  subtitle?: string;
  /** A tab's header has none, and takes the large title. */
  onBack?(): void;
  /** Draws a cross in place of the arrow, as editors do. */
  closes?: boolean;
  /** Actions, at the far end. */
  children?: ReactNode;
}

export function Header({ title, dense, subtitle, onBack, closes, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon={closes ? X : ArrowLeft}
          label={t(closes ? 'general.close' : 'general.back')}
          onPress={() => onBack()}
        />
      )}
      <View style={[styles.titles, !onBack && styles.first]}>
        {!!title && (
          <ScreenTitle
            variant={onBack ? 'heading' : 'title'}
            numberOfLines={dense ? 2 : 1}
            style={dense && styles.dense}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </ScreenTitle>
        )}
        {!!subtitle && (
          <Text variant="meta" numberOfLines={title && !dense ? 1 : 2} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

// An icon sits 10 inside its target, so this padding lines icons up with the screen's gutter.
const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: space.sm,
  },
  titles: { flex: 1, paddingHorizontal: space.xs },
  dense: { fontSize: 17, lineHeight: 21 },
  first: { paddingLeft: 10 },
});
