import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { themedStyles } from '../../../contexts/palette';
import { useWords } from '../../../contexts/words';
import { radius } from '../../../theme/scales';
import type { ShownEntry } from '../../../utils/shownEntry';
import { joinFacts } from '../../../utils/words';

export interface Pile {
  entries: ShownEntry[];
  /** From the first start to the last end, in words. */
  hours: string;
}

interface Props extends Pile {
  box: ViewStyle;
  onPress(pile: Pile): void;
}

/** Stands for the entries of a crowded time that have no room for a block each. */
export function PileBlock({ entries, hours, box, onPress }: Props): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
  const label = joinFacts(t('calendar.entries', { count: entries.length }), hours);
  return (
    <Touchable label={label} onPress={() => onPress({ entries, hours })} style={[styles.block, box]}>
      <Text kind="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {`+${entries.length}`}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  block: {
    position: 'absolute',
    alignItems: 'center',
    paddingTop: 11,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.sm,
    backgroundColor: palette.fill,
  },
}));
