import type { OptionTime } from '@porchlight/common/contracts/polls';
import { spanOfOption } from '@porchlight/common/rules/clash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { usePalette } from '../../../contexts/palette';
import { daysOfOption, isChecked, type Schedule } from '../../../features/meetups/useMySchedule';
import { entryInks } from '../../../theme/entryInks';
import { radius, space } from '../../../theme/scales';
import { useDates } from '../../../utils/dates';
import { dayRangeOf, onDay } from '../../../utils/days';
import { useColumnWidth } from '../../../utils/layout';
import type { ShownEntry } from '../../../utils/shownEntry';
import { useRoughWidth } from '../../../utils/text';
import { titlesOf } from '../pollStatus';
import { overlapOf, timelineAround } from './timeline';
import { LANE_HEIGHT, TimelineLane } from './TimelineLane';

const PADDING = 12;
const MAX_LANES = 2;
const MAX_LISTED = 3;
const TICK_SIZE = 12;

interface StripCardProps {
  title: string;
  date: string;
  note: string;
  /** All my entries in words, for a screen reader. */
  summary: string;
  /** Those that are not drawn. */
  more: string;
  children: ReactNode;
}

function StripCard({ title, date, note, summary, more, children }: StripCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="region" aria-label={[title, note, summary].filter(Boolean).join(': ')}>
      <Card style={styles.card}>
        <Row spread>
          <Text variant="caption" maxFontSizeMultiplier={1.4} style={styles.title}>
            {title}
          </Text>
          <Text variant="meta" maxFontSizeMultiplier={1.4} style={styles.date}>
            {date}
          </Text>
        </Row>
        {!!note && (
          <Text variant="meta" maxFontSizeMultiplier={1.4} style={styles.note}>
            {note}
          </Text>
        )}
        {children}
        {!!more && (
          <Text variant="meta" tone="text" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {t('meetups.day.also', { list: more })}
          </Text>
        )}
      </Card>
    </View>
  );
}

interface Props {
  pollId: string;
  option: OptionTime;
  schedule: Schedule;
  /** Days that are missing may still arrive. */
  isChecking: boolean;
}

const entriesDuring = (option: OptionTime, { entries }: Schedule, pollId: string): ShownEntry[] =>
  [...new Set(daysOfOption(option).flatMap((day) => onDay(entries, day)))].filter(({ id }) => id !== pollId);

/** What I have on during an option of whole days, which no timeline of hours could show. */
function WholeDaysStrip({ pollId, option, schedule, isChecking }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const dates = useDates();
  const { firstDay, lastDay } = dayRangeOf(spanOfOption(option));
  const mine = entriesDuring(option, schedule, pollId);
  const isOneDay = firstDay === lastDay;
  const title = isOneDay
    ? t('meetups.day.title', { weekday: dates.weekday(firstDay) })
    : t('meetups.day.several');
  const unknown = t(isChecking ? 'meetups.day.checking' : 'meetups.notChecked');
  const note = isChecked(option, schedule) ? (mine.length > 0 ? '' : t('meetups.day.free')) : unknown;
  const whenOf = ({ allDay, from }: ShownEntry): string => (allDay ? dates.day(from) : dates.when(from));
  const inWords = mine.map((entry) => `${entry.title} ${whenOf(entry)}`);

  return (
    <StripCard
      title={title}
      date={[...new Set([firstDay, lastDay])].map(dates.date).join(' – ')}
      note={note}
      summary={inWords.join(', ')}
      more={titlesOf(mine.slice(MAX_LISTED))}
    >
      {mine.slice(0, MAX_LISTED).map((entry) => (
        <Row key={entry.key} gap={6}>
          <View style={[styles.dot, { backgroundColor: entryInks(palette, entry.colour).mark }]} />
          <Text
            variant="meta"
            tone="text"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.listed}
          >
            {entry.title}
          </Text>
          <Text variant="meta" maxFontSizeMultiplier={1.4}>
            {whenOf(entry)}
          </Text>
        </Row>
      ))}
    </StripCard>
  );
}

/** My own day around one option. */
export function DayStrip(props: Props): ReactNode {
  return props.option.day ? <WholeDaysStrip {...props} /> : <HoursStrip {...props} />;
}

function HoursStrip({ pollId, option, schedule, isChecking }: Props): ReactNode {
  const roughWidthOf = useRoughWidth();
  const { t } = useTranslation();
  const palette = usePalette();
  const dates = useDates();
  const width = useColumnWidth() - 2 * (space.gutter + PADDING);
  const span = spanOfOption(option);
  const tickWidth = roughWidthOf(dates.hour(span.from), TICK_SIZE) + 10;
  const timeline = timelineAround(span, Math.max(3, Math.min(6, Math.floor(width / tickWidth))));

  const mine = entriesDuring(option, schedule, pollId);
  const nearest = mine
    .filter((entry) => overlapOf(entry, timeline) > 0)
    .sort((a, b) => Number(b.busy) - Number(a.busy) || overlapOf(b, span) - overlapOf(a, span))
    .slice(0, MAX_LANES);
  const drawn = mine.filter((entry) => nearest.includes(entry));
  const others = mine.filter((entry) => !nearest.includes(entry));

  const inWords = (entries: ShownEntry[]): string =>
    entries
      .map(({ title, allDay, from, to }) => (allDay ? title : `${title} ${dates.hours(from, to)}`))
      .join(', ');
  function remark(): string {
    if (!isChecked(option, schedule)) return t(isChecking ? 'meetups.day.checking' : 'meetups.notChecked');
    if (drawn.length > 0) return '';
    return t(others.length > 0 ? 'meetups.day.freeAround' : 'meetups.day.free');
  }
  const title = t('meetups.day.title', { weekday: dates.weekday(span.from) });
  const note = remark();

  return (
    <StripCard
      title={title}
      date={dates.date(span.from)}
      note={note}
      summary={inWords(mine)}
      more={inWords(others)}
    >
      {drawn.map((entry) => (
        <TimelineLane
          key={entry.key}
          span={entry}
          timeline={timeline}
          width={width}
          label={entry.title}
          paint={entryInks(palette, entry.colour)[entry.busy && entry.kind !== 'option' ? 'solid' : 'open']}
          isDashed={entry.kind === 'option'}
        />
      ))}
      <TimelineLane
        span={span}
        timeline={timeline}
        width={width}
        label={t('meetups.day.option')}
        paint={{ borderColor: palette.accent, color: palette.accent }}
        isDashed
      />
      <Row gap={0} aria-hidden>
        {timeline.ticks.map((tick) => (
          <Text
            key={tick}
            variant="meta"
            centred
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.tick}
          >
            {dates.hour(tick)}
          </Text>
        ))}
      </Row>
    </StripCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingHorizontal: PADDING, paddingVertical: 10 },
  title: { flexShrink: 1 },
  date: { flexShrink: 0 },
  note: { lineHeight: LANE_HEIGHT },
  tick: { flex: 1, fontSize: TICK_SIZE },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  listed: { flex: 1 },
});
