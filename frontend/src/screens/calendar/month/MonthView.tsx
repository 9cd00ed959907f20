import { useNavigation } from '@react-navigation/native';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../../components/Banner';
import { Caption } from '../../../components/Text';
import { useDevice } from '../../../contexts/device';
import { themedStyles } from '../../../contexts/palette';
import { factsOnDay } from '../../../features/calendar/entryLabels';
import { EntryRow, PostRow } from '../../../features/calendar/EntryRow';
import { UnknownMonth } from '../../../features/calendar/UnknownMonth';
import { WeekdayLetters } from '../../../features/calendar/WeekdayLetters';
import { useMonth } from '../../../services/calendar';
import { space, TOUCH_SIZE } from '../../../theme/scales';
import { useOnline } from '../../../utils/appState';
import { dayOf, useDates } from '../../../utils/dates';
import { monthOf, onDay, weeksOf } from '../../../utils/days';
import { useNow } from '../../../utils/serverClock';
import type { ShownEntry } from '../../../utils/shownEntry';
import { joinFacts } from '../../../utils/text';
import { DragScroller } from '../drag/DragScroller';
import { useMoveEvent } from '../drag/useMoveEvent';
import { EmptyDay, HiddenByFilters } from '../EmptyDay';
import { useFilters } from '../FilterSheet';
import { useOpenEntry } from '../useOpenEntry';
import { DraggedBar, grabIn } from './monthDrag';
import { LANE_HEIGHT, layOutMonth, NUMBER_HEIGHT } from './monthLayout';
import { WeekRow } from './WeekRow';

interface ChosenDayEntriesProps {
  day: string;
  now: number;
  onWrite(entry: ShownEntry): void;
}

function ChosenDayEntries({ day, now, onWrite }: ChosenDayEntriesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const navigation = useNavigation();
  const open = useOpenEntry(onWrite);
  const month = useMonth(monthOf(day));
  const passes = useFilters();
  const all = onDay(month.entries, day);
  const shown = all.filter(passes);
  return (
    <View style={styles.list}>
      <Caption style={styles.caption}>
        {joinFacts(day === dayOf(now) && t('general.today'), dates.longDay(day))}
      </Caption>
      {shown.map((entry, place) => (
        <EntryRow
          key={place}
          entry={entry}
          facts={factsOnDay(entry, day, now, t)}
          isOver={entry.to <= now}
          onPress={open}
          showsPost
        />
      ))}
      {onDay(month.posts, day)
        .filter(passes)
        .map((post) => (
          <PostRow key={post.key} entry={post} onPress={open} />
        ))}
      {!month.known && <UnknownMonth error={month.error} />}
      {month.known && !all.length && <EmptyDay day={day} />}
      {month.known && !month.entries.length && day === dayOf(now) && (
        <Banner
          icon={CalendarArrowDown}
          title={t('calendar.bring.title')}
          text={t('calendar.bring.text')}
          onPress={() => navigation.navigate('OtherCalendars')}
        />
      )}
      <HiddenByFilters count={all.length - shown.length} />
    </View>
  );
}

interface MonthGridProps {
  month: string;
  chosen: string;
  width: number;
  /** In a wide window, the height to fill. */
  height?: number;
  now: number;
  onChoose(day: string): void;
  onStep(months: number): void;
  footer?: ReactNode;
}

/** The window heights from which one more lane of bars still leaves room for the chosen day below. */
const LANE_THRESHOLDS = [0, 700, 920];

function MonthGrid({
  month,
  chosen,
  width,
  height,
  now,
  onChoose,
  onStep,
  footer,
}: MonthGridProps): ReactNode {
  const firstWeekday = useDevice().firstWeekday();
  const windowHeight = useWindowDimensions().height;
  const { entries: all, posts, known, error } = useMonth(month);
  const passes = useFilters();
  // Its rows then close up, which brings the notice below them into view.
  const isMissing = (!useOnline() || !!error) && !known;
  const { entries, canMove, move } = useMoveEvent(all.filter(passes));
  const inset = clamp((width - 7 * TOUCH_SIZE) / 2, 0, 12);
  const dayWidth = (width - 2 * inset) / 7;
  // Choosing a day must not lay the month out again.
  const rows = useMemo(() => {
    const weeks = weeksOf(month, firstWeekday);
    const rowHeight = height && Math.floor(height / weeks.length);
    const lanes = rowHeight
      ? Math.max(2, Math.floor((rowHeight - NUMBER_HEIGHT) / LANE_HEIGHT) - 1)
      : LANE_THRESHOLDS.filter((least) => windowHeight >= least).length;
    return layOutMonth(
      weeks,
      { entries, posts: posts.filter(passes) },
      { lanes: isMissing ? 0 : lanes, dayWidth, rowHeight },
    );
  }, [month, firstWeekday, height, windowHeight, entries, posts, passes, isMissing, dayWidth]);

  return (
    <>
      <View style={{ marginHorizontal: inset }}>
        <WeekdayLetters firstWeekday={firstWeekday} />
      </View>
      <DragScroller
        name="month"
        inset={inset}
        grab={grabIn(rows, dayWidth, canMove)}
        renderTarget={(target) => <DraggedBar {...target} rows={rows} dayWidth={dayWidth} />}
        onDrop={move}
        onSwipe={onStep}
        footer={footer}
      >
        <View role="radiogroup">
          {rows.map((row, place) => (
            // Keys are places, so another month redraws these views instead of making new ones.
            <WeekRow
              key={place}
              row={row}
              dayWidth={dayWidth}
              now={now}
              onChoose={onChoose}
              month={month}
              chosen={row.week.find((day) => day === chosen)}
            />
          ))}
        </View>
      </DragScroller>
    </>
  );
}

interface Props {
  day: string;
  onChoose(day: string): void;
  onStep(months: number): void;
  onWrite(entry: ShownEntry): void;
}

const SIDE_BY_SIDE_FROM = 900;
const SIDE_WIDTH = 340;
/** The header, the toolbar, the weekdays and the tab bar. */
const AROUND_GRID = 196;

export function MonthView({ day, onChoose, onStep, onWrite }: Props): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const now = useNow();
  // The grid answers first, and the list follows it.
  const listed = useDeferredValue(day);
  const list = <ChosenDayEntries day={listed} now={now} onWrite={onWrite} />;
  const grid = { month: monthOf(day), chosen: day, now, onChoose, onStep };

  if (width < SIDE_BY_SIDE_FROM)
    return <MonthGrid {...grid} width={width} footer={<View style={styles.below}>{list}</View>} />;
  return (
    <View style={styles.sideBySide}>
      <View style={styles.grid}>
        <MonthGrid
          {...grid}
          width={width - SIDE_WIDTH}
          height={height - insets.top - insets.bottom - AROUND_GRID}
        />
      </View>
      <ScrollView style={styles.side}>{list}</ScrollView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  list: { paddingHorizontal: space.gutter, paddingBottom: space.md },
  caption: { marginTop: 14, marginBottom: space.xs },
  below: { borderTopWidth: 1, borderColor: palette.hairline },
  sideBySide: { flex: 1, flexDirection: 'row' },
  grid: { flex: 1 },
  side: { width: SIDE_WIDTH, flexGrow: 0, borderLeftWidth: 1, borderColor: palette.hairline },
}));
