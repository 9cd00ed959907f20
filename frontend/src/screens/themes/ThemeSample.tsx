import type { Look } from '@porchlight/common/contracts/look';
import type { ThemeScope } from '@porchlight/common/contracts/themes';
import { derivePalette, inkOn } from '@porchlight/common/rules/palette';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaletteProvider, usePalette } from '../../contexts/palette';
import { useWords } from '../../contexts/words';
import { radius, space } from '../../theme/scales';
import { SamplePost } from './SamplePost';
import { SampleScreen } from './SampleScreen';

/** The theme at work, with its inks exactly as chosen, so that a poor pair looks poor. */
export function ThemeSample({ scope, look }: { scope: ThemeScope; look: Look }): ReactNode {
  const { t } = useWords();
  const { hairline } = usePalette();
  const { bg, text, accent } = look.colours;
  const palette = useMemo(
    () => ({ ...derivePalette({ bg, text, accent }), text, accent, onAccent: inkOn(accent) }),
    [bg, text, accent],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('themes.sample.label')}
      style={[styles.sample, { backgroundColor: bg, borderColor: hairline }]}
    >
      <PaletteProvider value={palette}>
        {scope === 'blog' ? <SamplePost look={look} /> : <SampleScreen font={look.font} />}
      </PaletteProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  sample: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: radius.lg,
  },
});
