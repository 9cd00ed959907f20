import type { Theme } from '@porchlight/common/contracts/themes';
import { appLooks } from '@porchlight/common/themes/builtIn';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { AppMiniature } from './AppMiniature';
import { PostMiniature } from './PostMiniature';
import { SYSTEM_THEME_ID } from './systemTheme';
import { useTileStyles } from './tileStyles';

interface Props {
  theme: Theme;
  /** Left out for a tile that opens its theme rather than choosing it. */
  chosen?: boolean;
  onPress(theme: Theme): void;
}

export function ThemeTile({ theme, chosen, onPress }: Props): ReactNode {
  const styles = useTileStyles();
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      onPress={() => onPress(theme)}
      style={styles.tile}
    >
      <View aria-hidden style={[styles.ring, chosen && styles.chosenRing]}>
        <View style={styles.picture}>
          {theme.scope === 'blog' ? <PostMiniature look={theme} /> : <AppMiniature colours={theme.colours} />}
          {theme.id === SYSTEM_THEME_ID && <AppMiniature colours={appLooks.dark.colours} />}
        </View>
        {chosen && (
          <View style={styles.tick}>
            <Icon glyph={Check} size={14} tone="onAccent" />
          </View>
        )}
      </View>
      <Text
        kind={chosen ? 'label' : 'meta'}
        tone="text"
        centred
        numberOfLines={2}
        maxFontSizeMultiplier={1.25}
        style={styles.name}
      >
        {theme.name}
      </Text>
    </Touchable>
  );
}
