import { colord, type HslColor } from 'colord';
import { useId, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Row } from '../../components/Row';
import { Slider } from '../../components/Slider';
import { Text } from '../../components/Text';
import { usePalette } from '../../contexts/palette';

const HEIGHT = 12;

function GradientTrack({ colours }: { colours: string[] }): ReactNode {
  const id = useId();
  const { hairline } = usePalette();
  return (
    <Svg width="100%" height={HEIGHT}>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="1" y2="0">
          {colours.map((colour, index) => (
            <Stop key={index} offset={index / (colours.length - 1)} stopColor={colour} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={`url(#${id})`} stroke={hairline} />
    </Svg>
  );
}

const channels = [
  { key: 'h', word: 'hue', max: 360, stops: [0, 60, 120, 180, 240, 300, 360] },
  { key: 's', word: 'saturation', max: 100, stops: [0, 100] },
  { key: 'l', word: 'lightness', max: 100, stops: [0, 50, 100] },
] as const;

const hexOf = (hsl: HslColor): string => colord(hsl).toHex().toUpperCase();

export function ColourMixer({
  value,
  onChange,
}: {
  value: string;
  onChange(colour: string): void;
}): ReactNode {
  const { t } = useTranslation();
  // White, black and greys have no hue of their own, so the sliders remember where they were.
  const [mixed, setMixed] = useState<HslColor>();
  const hsl = mixed && hexOf(mixed) === value ? mixed : colord(value).toHsl();
  const vivid = { h: { h: 0, s: 85, l: 55 }, s: { ...hsl, l: 55 }, l: hsl };

  function mix(next: HslColor): void {
    setMixed(next);
    onChange(hexOf(next));
  }

  return (
    <View>
      {channels.map(({ key, word, max, stops }) => (
        <Row key={key}>
          <Text aria-hidden variant="meta" maxFontSizeMultiplier={1.2} style={styles.name}>
            {t(`themes.${word}`)}
          </Text>
          <Slider
            label={t(`themes.${word}`)}
            max={max}
            value={hsl[key]}
            style={styles.slider}
            thumbStyle={[styles.thumb, { backgroundColor: hexOf({ ...vivid[key], [key]: hsl[key] }) }]}
            onSlide={(amount) => mix({ ...hsl, [key]: amount })}
            onChange={(amount) => mix({ ...hsl, [key]: amount })}
            track={<GradientTrack colours={stops.map((stop) => hexOf({ ...vivid[key], [key]: stop }))} />}
          />
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  name: { width: '27%' },
  slider: { flex: 1 },
  thumb: { borderWidth: 3, borderColor: '#FFFFFF', boxShadow: '0 0 0 1px #00000066' },
});
