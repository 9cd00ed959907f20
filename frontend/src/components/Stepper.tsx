import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { themedStyles } from '../contexts/palette';
import { faces, radius, TOUCH_SIZE } from '../theme/scales';

interface Props {
  label: string;
  /** The value in words, beside the control. */
  words: string;
  value: number;
  most: number;
  onChange(value: number): void;
}

/** A whole number from 1 up, stepped or typed. */
export function Stepper({ label, words, value, most, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [emptied, setEmptied] = useState(false);

  function set(next: number): void {
    setEmptied(next === 0);
    if (next > 0) onChange(Math.min(next, most));
  }

  return (
    <Row>
      <Text style={styles.words}>{words}</Text>
      <Row gap={0} style={styles.control}>
        <IconButton
          icon={Minus}
          size={18}
          label={t('events.repeat.fewer', { label })}
          disabled={value <= 1}
          onPress={() => set(value - 1)}
        />
        <TextInput
          aria-label={label}
          inputMode="numeric"
          selectTextOnFocus
          maxFontSizeMultiplier={1.4}
          value={emptied ? '' : String(value)}
          onChangeText={(text) => set(Number(text.normalize('NFKC').replace(/\D/g, '')))}
          onBlur={() => setEmptied(false)}
          style={styles.number}
        />
        <IconButton
          icon={Plus}
          size={18}
          label={t('events.repeat.more', { label })}
          disabled={value >= most}
          onPress={() => set(value + 1)}
        />
      </Row>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  words: { flex: 1 },
  control: { borderRadius: radius.pill, backgroundColor: palette.fill },
  number: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    padding: 0,
    textAlign: 'center',
    fontFamily: faces.bold,
    fontSize: 16,
    color: palette.text,
  },
}));
