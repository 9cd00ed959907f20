import type { ThemeColours } from '@porchlight/common/contracts/look';
import { unreadableInks } from '@porchlight/common/rules/themeColours';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useWords } from '../../contexts/words';

export function ContrastNote({ colours, onFix }: { colours: ThemeColours; onFix(): void }): ReactNode {
  const { t } = useWords();
  const [first, second] = unreadableInks(colours);
  const tone = first ? 'danger' : 'good';
  return (
    <Row style={styles.note}>
      <Icon glyph={first ? TriangleAlert : CircleCheck} size={18} tone={tone} />
      <Text aria-live="polite" kind="meta" maxFontSizeMultiplier={1.3} tone={tone} style={styles.words}>
        {first ? t(`themes.unreadable.${second ? 'both' : first}`) : t('themes.readable')}
      </Text>
      {first && <Button compact look="plain" label={t('themes.fix')} onPress={() => onFix()} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The same height either way, so that a slider does not jump while it is dragged.
  note: { minHeight: 48, paddingLeft: 4 },
  words: { flex: 1 },
});
