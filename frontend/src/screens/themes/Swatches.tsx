import type { ThemeColours } from '@porchlight/common/contracts/look';
import { inkOn } from '@porchlight/common/rules/palette';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { themedStyles } from '../../contexts/palette';
import { useWords } from '../../contexts/words';
import { radius } from '../../theme/scales';

// Each first row goes with the others' first rows for a light theme, and the second rows make a dark one.
const swatches: Record<keyof ThemeColours, string[][]> = {
  bg: [
    ['#FFFFFF', '#FBF3E4', '#FFF4B8', '#E4F1DE', '#D8F1F4', '#FFE9EE'],
    ['#000000', '#211711', '#3B0F1A', '#0E1F19', '#16213A', '#2E1233'],
  ],
  text: [
    ['#111111', '#3A2A1E', '#4A1F2E', '#1C3322', '#0C3440', '#2B2260'],
    ['#FFFFFF', '#F7E9DA', '#FFE3E8', '#DDF3E4', '#DCE9FF', '#EFE2FF'],
  ],
  accent: [
    ['#C0122C', '#9A481C', '#256230', '#055F73', '#1F4FB5', '#7B3FB5'],
    ['#FF9AA6', '#FFC978', '#8BDDAA', '#7ADCE8', '#9DBEFF', '#F4A9D9'],
  ],
};

interface Props {
  part: keyof ThemeColours;
  value: string;
  onChange(colour: string): void;
}

export function Swatches({ part, value, onChange }: Props): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
  return (
    <Row wrap gap={0} role="radiogroup" aria-label={t(`themes.parts.${part}`)}>
      {swatches[part].flat().map((colour) => (
        <Touchable
          key={colour}
          role="radio"
          label={t('themes.swatch', { colour })}
          aria-checked={colour === value}
          onPress={() => onChange(colour)}
          style={styles.target}
        >
          <View style={[styles.swatch, { backgroundColor: colour }]}>
            {colour === value && <Icon glyph={Check} size={18} colour={inkOn(colour)} />}
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { width: '16.66%', height: 48, alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: `${palette.text}40`,
  },
}));
