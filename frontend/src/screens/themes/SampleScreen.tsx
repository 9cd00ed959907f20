import type { ThemeFont } from '@porchlight/common/contracts/look';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { usePalette } from '../../contexts/palette';
import { faces, radius } from '../../theme/scales';
import { useTitleFace } from '../../theme/useThemeFaces';

export function SampleScreen({ font }: { font: ThemeFont }): ReactNode {
  const { t } = useTranslation();
  const { fill, accent } = usePalette();
  const fontFamily = useTitleFace(font) ?? faces.title;
  const oneLine = { allowFontScaling: false, numberOfLines: 1 };
  return (
    <>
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
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, borderRadius: radius.md },
  words: { flex: 1 },
  action: { padding: 10, marginBottom: 4, borderRadius: radius.sm },
});
