import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { Sheet, useAfterSheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { themedStyles } from '../../../contexts/palette';
import { factsOnDay } from '../../../features/calendar/entryLabels';
import { EntryRow } from '../../../features/calendar/EntryRow';
import { radius } from '../../../theme/scales';
import { useNow } from '../../../utils/serverClock';
import type { ShownEntry } from '../../../utils/shownEntry';
import { joinFacts } from '../../../utils/text';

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
  const { t } = useTranslation();
  const styles = useStyles();
  const label = joinFacts(t('calendar.entries', { count: entries.length }), hours);
  return (
    <Touchable label={label} onPress={() => onPress({ entries, hours })} style={[styles.block, box]}>
      <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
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

interface PileSheetProps extends Pile {
  day: string;
  open: boolean;
  onClose(): void;
  onOpen(entry: ShownEntry): void;
}

export function PileSheet({ entries, hours, day, open, onClose, onOpen }: PileSheetProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { closeThen, onGone } = useAfterSheet(onClose);
  return (
    <Sheet open={open} onClose={onClose} onGone={onGone} title={hours} gap={4}>
      {entries.map((entry) => (
        <EntryRow
          key={entry.key}
          entry={entry}
          facts={factsOnDay(entry, day, now, t)}
          onPress={() => closeThen(() => onOpen(entry))}
        />
      ))}
    </Sheet>
  );
}
