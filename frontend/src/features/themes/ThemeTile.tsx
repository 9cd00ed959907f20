import type { ThemeColours } from '@porchlight/common/contracts/look';
import type { Theme } from '@porchlight/common/contracts/themes';
import { appLooks } from '@porchlight/common/themes/builtIn';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { themedStyles } from '../../contexts/palette';
import { radius, space } from '../../theme/scales';
import { SYSTEM_THEME_ID } from './appThemeStore';
import { PostThumbnail } from './PostThumbnail';

/** A tiny screen in a theme's colours: a title, two rows and a button. */
function AppThumbnail({ colours: { bg, text, accent } }: { colours: ThemeColours }): ReactNode {
  const row = (
    <View style={[styles.row, { backgroundColor: `${text}1A` }]}>
      <View style={[styles.dot, { backgroundColor: accent }]} />
      <View style={[styles.words, { backgroundColor: text }]} />
    </View>
  );
  return (
    <View style={[styles.screen, { backgroundColor: bg }]}>
      <View style={[styles.title, { backgroundColor: text }]} />
      {row}
      {row}
      <View style={[styles.button, { backgroundColor: accent }]} />
    </View>
  );
}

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
          {theme.scope === 'blog' ? <PostThumbnail look={theme} /> : <AppThumbnail colours={theme.colours} />}
          {theme.id === SYSTEM_THEME_ID && <AppThumbnail colours={appLooks.dark.colours} />}
        </View>
        {chosen && (
          <View style={styles.tick}>
            <Icon icon={Check} size={14} tone="onAccent" />
          </View>
        )}
      </View>
      <Text
        variant={chosen ? 'label' : 'meta'}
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

export const useTileStyles = themedStyles((palette) => ({
  tile: { width: '33.33%', paddingHorizontal: 1, borderRadius: radius.lg },
  ring: { padding: 2, borderWidth: 2, borderRadius: radius.lg, borderColor: 'transparent' },
  chosenRing: { borderColor: palette.accent },
  picture: {
    height: 100,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: palette.hairline,
    overflow: 'hidden',
  },
  blank: {
    alignItems: 'center',
    justifyContent: 'center',
    borderStyle: 'dashed',
    borderColor: palette.accent,
    backgroundColor: palette.accentWash,
  },
  tick: {
    position: 'absolute',
    top: -5,
    right: -5,
    padding: 3,
    borderWidth: 2,
    borderColor: palette.ground,
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
  },
  name: { fontSize: 13, lineHeight: 18, paddingHorizontal: 2 },
}));

export function NewThemeTile({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const styles = useTileStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.tile}>
      <View style={styles.ring}>
        <View style={[styles.picture, styles.blank]}>
          <Icon icon={Plus} size={28} tone="accent" />
        </View>
      </View>
      <Text variant="label" tone="accent" centred maxFontSizeMultiplier={1.25} style={styles.name}>
        {t('themes.new')}
      </Text>
    </Touchable>
  );
}

interface TileGridProps {
  caption: string;
  children: ReactNode;
}

export function TileGrid({ caption, children }: TileGridProps): ReactNode {
  return (
    <View role="group" aria-label={caption} style={styles.section}>
      <Text variant="caption">{caption}</Text>
      <View style={styles.tiles}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xs },
  // Each tile keeps room around it for its ring.
  tiles: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, marginHorizontal: -5 },
  screen: { flex: 1, justifyContent: 'center', gap: 5, padding: space.sm },
  title: { width: '55%', height: 7, marginBottom: 2, borderRadius: radius.pill },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: 5, borderRadius: 5 },
  dot: { width: 9, height: 9, borderRadius: radius.pill },
  words: { flex: 0.7, height: 4, borderRadius: radius.pill, opacity: 0.45 },
  button: { height: 14, borderRadius: radius.xs },
});
