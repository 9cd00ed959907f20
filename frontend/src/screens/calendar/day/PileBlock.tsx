import { useState, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAfterSheet } from '../../../components/useAfterSheet';
import { themedStyles } from '../../../contexts/palette';
import { useWords } from '../../../contexts/words';
import { EntryRow } from '../../../features/calendarEntries/EntryRow';
import { factsOnDay } from '../../../features/calendarEntries/entryWords';
import { radius } from '../../../theme/scales';
import type { ShownEntry } from '../../../utils/shownEntry';
import { joinFacts } from '../../../utils/words';
import { unlessSwiped } from '../swipeGuard';

interface Props {
  entries: ShownEntry[];
  day: string;
  /** From the first start to the last end, in words. */
  hours: string;
  box: ViewStyle;
  onOpen(entry: ShownEntry): void;
}

/** Stands for the entries of a crowded time that have no room for a block each, and lists them when tapped. */
export function PileBlock({ entries, day, hours, box, onOpen }: Props): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
  const [isListed, setIsListed] = useState(false);
  const close = (): void => setIsListed(false);
  const { closeThen, onGone } = useAfterSheet(close);
  const label = joinFacts(t('calendar.entries', { count: entries.length }), hours);
  return (
    <>
      <Touchable
        label={label}
        onPress={unlessSwiped<void>(() => setIsListed(true))}
        style={[styles.block, box]}
      >
        <Text kind="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {`+${entries.length}`}
        </Text>
      </Touchable>
      <Sheet open={isListed} onClose={close} onGone={onGone} title={hours} gap={4}>
        {entries.map((entry) => (
          <EntryRow
            key={entry.key}
            entry={entry}
            facts={factsOnDay(entry, day)}
            onPress={() => closeThen(() => onOpen(entry))}
          />
        ))}
      </Sheet>
    </>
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
