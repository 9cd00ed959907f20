import type { ThemeColours } from '@porchlight/common/contracts/look';
import { readHex } from '@porchlight/common/rules/themeColours';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FormField } from '../../components/FormField';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { themedStyles } from '../../contexts/palette';
import { useWords } from '../../contexts/words';
import { radius } from '../../theme/scales';
import { ColourMixer } from './ColourMixer';
import { Swatches } from './Swatches';
import type { ThemeFormHandle } from './useThemeForm';

const parts = ['bg', 'text', 'accent'] as const;

/** Sets one of a theme's three colours at a time: by swatch, by mixing or by its hex code. */
export function ColourEditor({ form, colours }: { form: ThemeFormHandle; colours: ThemeColours }): ReactNode {
  const { t } = useWords();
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
      <Text kind="caption">{t('themes.colours')}</Text>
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
}));
