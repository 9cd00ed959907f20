import type { Look, ThemeFont } from '@porchlight/common/contracts/look';
import type { ThemeScope } from '@porchlight/common/contracts/themes';
import { derivePalette, inkOn } from '@porchlight/common/rules/palette';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { PaletteProvider, usePalette } from '../../contexts/palette';
import { faces, radius, space } from '../../theme/scales';
import { useTitleFace } from '../../theme/useThemeFaces';
import { SamplePost } from './SamplePost';

function SampleScreen({ font }: { font: ThemeFont }): ReactNode {
  const { t } = useTranslation();
  const { fill, accent } = usePalette();
  const fontFamily = useTitleFace(font) ?? faces.title;
  return (
    <View style={styles.screen}>
      <Row spread>
        <Text variant="title" {...oneLine} style={{ fontFamily }}>
          {t('general.tabs.groups')}
        </Text>
        <Icon icon={Bell} />
      </Row>
      <Row gap={12} style={[styles.card, { backgroundColor: fill }]}>
        <Icon icon={CalendarCheck} tone="accent" />
        <View style={styles.words}>
          <Text variant="strong" {...oneLine}>
            {t('themes.sample.meetup')}
          </Text>
          <Text variant="meta" {...oneLine}>
            {t('themes.sample.when')}
          </Text>
        </View>
      </Row>
      <View style={[styles.action, { backgroundColor: accent }]}>
        <Text variant="strong" tone="onAccent" centred {...oneLine}>
          {t('themes.sample.action')}
        </Text>
      </View>
    </View>
  );
}

// The sample keeps one height, so that choosing a font moves nothing under the finger.
const oneLine = { allowFontScaling: false, numberOfLines: 1 };

/** The theme at work, with its inks exactly as chosen, so that a poor pair looks poor. */
export function ThemeSample({ scope, look }: { scope: ThemeScope; look: Look }): ReactNode {
  const { t } = useTranslation();
  const { hairline } = usePalette();
  const { bg, text, accent } = look.colours;
  const palette = { ...derivePalette({ bg, text, accent }), text, accent, onAccent: inkOn(accent) };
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
  card: { padding: 12, borderRadius: radius.md },
  words: { flex: 1 },
  action: { padding: 10, marginBottom: 4, borderRadius: radius.sm },
  screen: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: 12 },
  sample: { borderWidth: 1, borderRadius: radius.lg, overflow: 'hidden' },
});
