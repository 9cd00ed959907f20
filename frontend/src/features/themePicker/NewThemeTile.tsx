import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useWords } from '../../contexts/words';
import { useTileStyles } from './tileStyles';

export function NewThemeTile({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useWords();
  const styles = useTileStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.tile}>
      <View style={styles.ring}>
        <View style={[styles.picture, styles.blank]}>
          <Icon glyph={Plus} size={28} tone="accent" />
        </View>
      </View>
      <Text kind="label" tone="accent" centred maxFontSizeMultiplier={1.25} style={styles.name}>
        {t('themes.new')}
      </Text>
    </Touchable>
  );
}
