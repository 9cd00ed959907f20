import type { ThemeColours } from '@porchlight/common/contracts/look';
import { inkOn, readHex } from '@porchlight/common/rules/palette';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { FormField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { themedStyles } from '../../contexts/palette';
import { radius } from '../../theme/scales';
import { ColourMixer } from './ColourMixer';
import type { ThemeFormHandle } from './useThemeForm';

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

function Swatches({ part, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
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
            {colour === value && <Icon icon={Check} size={18} colour={inkOn(colour)} />}
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const parts = ['bg', 'text', 'accent'] as const;

/** Sets one of a theme's three colours at a time: by swatch, by mixing or by its hex code. */
export function ColourEditor({ form, colours }: { form: ThemeFormHandle; colours: ThemeColours }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [part, setPart] = useState<keyof ThemeColours>('bg');
  const { control, getValues, setValue, subscribe } = form;
  const colour = colours[part];
  const setColour = (chosen: string): void =>
    setValue('colours', { ...colours, [part]: chosen }, { shouldDirty: true });

  useEffect(() => {
    if (readHex(getValues('hex')) !== colour)
      setValue('hex', colour, { shouldValidate: true, shouldDirty: true });
  }, [part, colour, getValues, setValue]);
  useEffect(
    () =>
      subscribe({
        name: 'hex',
        formState: { values: true },
        callback({ values, type }) {
          const typed = type === 'change' && readHex(values.hex);
          if (typed) setValue('colours', { ...values.colours, [part]: typed }, { shouldDirty: true });
        },
      }),
    [part, setValue, subscribe],
  );

  return (
    <>
      <Text variant="caption">{t('themes.colours')}</Text>
      <Segmented
        label={t('themes.colours')}
        options={parts.map((value) => ({ value, label: t(`themes.parts.${value}`) }))}
        value={part}
        onChange={(chosen) => setPart(chosen)}
      />
      <Swatches part={part} value={colour} onChange={setColour} />
      <ColourMixer value={colour} onChange={setColour} />
      <FormField
        control={control}
        name="hex"
        label={t('themes.hex')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        keyboardType="ascii-capable"
        returnKeyType="done"
        trailing={<View style={[styles.well, { backgroundColor: colour }]} />}
      />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  well: { width: 26, height: 26, borderRadius: radius.pill, borderWidth: 1, borderColor: palette.outline },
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
