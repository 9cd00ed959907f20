import { themeFont, type ThemeFont } from '@porchlight/common/contracts/look';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { themedStyles } from '../../contexts/palette';
import { faces, radius, space } from '../../theme/scales';
import { useTitleFace } from '../../theme/useThemeFaces';

/** A typeface's name is the same in every language. */
const fontNames: Record<ThemeFont, string> = {
  roboto: 'Prompt',
  lora: 'Lora',
  nunito: 'Nunito',
  playfair: 'Playfair',
  caveat: 'Caveat',
  spaceMono: 'Mono',
};

interface Props {
  value: ThemeFont;
  onChange(font: ThemeFont): void;
}

function FontOption({ font, value, onChange }: Props & { font: ThemeFont }): ReactNode {
  const styles = useStyles();
  const fontFamily = useTitleFace(font) ?? faces.title;
  const chosen = font === value;
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={() => onChange(font)}
      style={[styles.option, chosen && styles.chosen]}
    >
      <Text
        tone={chosen ? 'ground' : 'text'}
        centred
        maxFontSizeMultiplier={1.2}
        style={[styles.name, { fontFamily }]}
      >
        {fontNames[font]}
      </Text>
    </Touchable>
  );
}

export function FontChoice(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('themes.font')} style={useStyles().options}>
      {themeFont.options.map((font) => (
        <FontOption key={font} font={font} {...props} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 48,
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: palette.fill,
  },
  chosen: { backgroundColor: palette.text },
  name: { fontSize: 17, lineHeight: 26 },
}));
