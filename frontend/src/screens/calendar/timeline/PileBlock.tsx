import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet, useAfterSheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { themedStyles } from '../../../contexts/palette';
import { factsOnDay } from '../../../features/calendar/entryLabels';
import { EntryRow } from '../../../features/calendar/EntryRow';
import { radius, TOUCH_SIZE } from '../../../theme/scales';
import { useDates, type DateFormats } from '../../../utils/dates';
import { useNow } from '../../../utils/serverClock';
import type { ShownEntry } from '../../../utils/shownEntry';
import { joinFacts } from '../../../utils/text';
import type { Box } from '../drag/DragLabel';
import { smallTitle } from './EntryBlock';

export interface Pile {
  entries: ShownEntry[];
  day: string;
}

/** From the first start to the last end. */
const hoursOf = (entries: ShownEntry[], dates: DateFormats): string =>
  dates.hours(Math.min(...entries.map(({ from }) => from)), Math.max(...entries.map(({ to }) => to)));

interface Props extends Pile {
  box: Box;
  t: TFunction;
  dates: DateFormats;
  onPress(pile: Pile): void;
}

/** Stands for the entries of a crowded time that have no room for a block each. */
export function PileBlock({ entries, day, box, t, dates, onPress }: Props): ReactNode {
  const styles = useStyles();
  const label = joinFacts(t('calendar.entries', { count: entries.length }), hoursOf(entries, dates));
  const isNarrow = box.width < TOUCH_SIZE;
  return (
    <Touchable
      label={label}
      onPress={() => onPress({ entries, day })}
      style={[styles.block, isNarrow && styles.narrow, box]}
    >
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={isNarrow ? 1 : 1.3}
        style={isNarrow && smallTitle}
      >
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
  narrow: { paddingTop: 3, borderRadius: radius.xs },
}));

interface PileSheetProps extends Pile {
  open: boolean;
  onClose(): void;
  onOpen(entry: ShownEntry): void;
}

export function PileSheet({ entries, day, open, onClose, onOpen }: PileSheetProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const dates = useDates();
  const { closeThen, onGone } = useAfterSheet(onClose);
  return (
    <Sheet open={open} onClose={onClose} onGone={onGone} title={hoursOf(entries, dates)} gap={4}>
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
