import { spanOfOption } from '@porchlight/common/rules/clash';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { usePalette } from '../../../contexts/palette';
import { useWords } from '../../../contexts/words';
import { daysOfOption, type Schedule } from '../../../features/meetups/useMySchedule';
import { entryInks } from '../../../theme/entryInks';
import { space } from '../../../theme/scales';
import { useColumnWidth } from '../../../utils/columnWidth';
import { useDates } from '../../../utils/dates';
import { onDay } from '../../../utils/days';
import { roughWidthOf } from '../../../utils/roughWidth';
import type { ShownEntry } from '../../../utils/shownEntry';
import { overlapOf, timelineAround } from './timeline';
import { LANE_HEIGHT, TimelineLane } from './TimelineLane';

const PADDING = 12;
const MOST_LANES = 2;
const TICK_SIZE = 12;

interface Props {
  pollId: string;
  start: string;
  durationMin: number;
  isConfirmed: boolean;
  schedule: Schedule;
  /** Days that are missing may still arrive. */
  isChecking: boolean;
}

/** My own day around one option. */
export const DayStrip = memo(function DayStrip({
  pollId,
  isConfirmed,
  schedule,
  isChecking,
  ...option
}: Props): ReactNode {
  const { t } = useWords();
  const palette = usePalette();
  const dates = useDates();
  const width = useColumnWidth() - 2 * (space.gutter + PADDING);
  const span = spanOfOption(option);
  const tickWidth = roughWidthOf(dates.hour(span.from), TICK_SIZE) + 10;
  const timeline = timelineAround(span, Math.max(3, Math.min(6, Math.floor(width / tickWidth))));

  const days = daysOfOption(option);
  const mine = [...new Set(days.flatMap((day) => onDay(schedule.entries, day)))].filter(
    ({ id }) => id !== pollId,
  );
  const nearest = mine
    .filter((entry) => overlapOf(entry, timeline) > 0)
    .sort((a, b) => Number(b.busy) - Number(a.busy) || overlapOf(b, span) - overlapOf(a, span))
    .slice(0, MOST_LANES);
  const drawn = mine.filter((entry) => nearest.includes(entry));
  const others = mine.filter((entry) => !nearest.includes(entry));

  const inWords = (entries: ShownEntry[]): string =>
    entries
      .map(({ title, allDay, from, to }) => (allDay ? title : `${title} ${dates.hours(from, to)}`))
      .join(', ');
  function remark(): string {
    if (!days.every((day) => schedule.knownDays.has(day)))
      return t(isChecking ? 'meetups.day.checking' : 'meetups.notChecked');
    if (drawn.length > 0) return '';
    return t(others.length > 0 ? 'meetups.day.freeAround' : 'meetups.day.free');
  }
  const title = t('meetups.day.title', { weekday: dates.weekday(span.from) });
  const note = remark();

  return (
    <View accessible role="region" aria-label={[title, note, inWords(mine)].filter(Boolean).join(': ')}>
      <Card style={styles.card}>
        <Row spread>
          <Text kind="caption" maxFontSizeMultiplier={1.4} style={styles.title}>
            {title}
          </Text>
          <Text kind="meta" maxFontSizeMultiplier={1.4} style={styles.date}>
            {dates.date(span.from)}
          </Text>
        </Row>
        {!!note && (
          <Text kind="meta" maxFontSizeMultiplier={1.4} style={styles.note}>
            {note}
          </Text>
        )}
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
          label={t(isConfirmed ? 'meetups.day.meetup' : 'meetups.day.option')}
          paint={{
            borderColor: palette.accent,
            color: palette.accent,
            backgroundColor: isConfirmed ? palette.accentWash : undefined,
          }}
          isDashed={!isConfirmed}
        />
        <Row gap={0} aria-hidden>
          {timeline.ticks.map((tick) => (
            <Text
              key={tick}
              kind="meta"
              centred
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={styles.tick}
            >
              {dates.hour(tick)}
            </Text>
          ))}
        </Row>
        {others.length > 0 && (
          <Text kind="meta" tone="text" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {t('meetups.day.also', { list: inWords(others) })}
          </Text>
        )}
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingHorizontal: PADDING, paddingVertical: 10 },
  title: { flexShrink: 1 },
  date: { flexShrink: 0 },
  note: { lineHeight: LANE_HEIGHT },
  tick: { flex: 1, fontSize: TICK_SIZE },
});
