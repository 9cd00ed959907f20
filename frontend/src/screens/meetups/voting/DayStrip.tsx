import { spanOfOption, type Span } from '@porchlight/common/rules/clash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { usePalette } from '../../../contexts/palette';
import { daysOfOption, type Schedule } from '../../../features/meetups/useMySchedule';
import { entryInks } from '../../../theme/entryInks';
import { radius, space } from '../../../theme/scales';
import { useDates } from '../../../utils/dates';
import { onDay } from '../../../utils/days';
import { useColumnWidth } from '../../../utils/layout';
import type { ShownEntry } from '../../../utils/shownEntry';
import { useRoughWidth } from '../../../utils/text';
import { overlapOf, shareOf, timelineAround } from './timeline';

const LANE_HEIGHT = 24;
const FONT_SIZE = 12;
const INSET = 5;

interface TimelineLaneProps {
  span: Span;
  timeline: Span;
  width: number;
  label: string;
  paint: { backgroundColor?: string; borderColor: string; color: string };
  isDashed?: boolean;
}

/** One bar on the timeline. A label too long for it goes where there is most room. */
function TimelineLane({
  span,
  timeline,
  width,
  label,
  paint: { color, ...fill },
  isDashed,
}: TimelineLaneProps): ReactNode {
  const roughWidthOf = useRoughWidth();
  const left = shareOf(span.from, timeline) * width;
  const length = Math.max(INSET, shareOf(span.to, timeline) * width - left);
  const right = width - left - length;
  const isInside = length >= Math.min(roughWidthOf(label, FONT_SIZE) * 0.95, Math.max(left, right));
  const beside =
    right >= left
      ? { marginLeft: left + length, width: right }
      : ({ width: left, textAlign: 'right' } as const);
  return (
    <View style={styles.lane}>
      <View style={[styles.bar, fill, { left, width: length }, isDashed && styles.dashed]} />
      <Text
        variant="meta"
        tone="text"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={[styles.label, isInside ? { marginLeft: left, width: length, color } : beside]}
      >
        {label}
      </Text>
    </View>
  );
}

const PADDING = 12;
const MAX_LANES = 2;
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
export function DayStrip({ pollId, isConfirmed, schedule, isChecking, ...option }: Props): ReactNode {
  const roughWidthOf = useRoughWidth();
  const { t } = useTranslation();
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
    .slice(0, MAX_LANES);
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
          <Text variant="caption" maxFontSizeMultiplier={1.4} style={styles.title}>
            {title}
          </Text>
          <Text variant="meta" maxFontSizeMultiplier={1.4} style={styles.date}>
            {dates.date(span.from)}
          </Text>
        </Row>
        {!!note && (
          <Text variant="meta" maxFontSizeMultiplier={1.4} style={styles.note}>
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
        {others.length > 0 && (
          <Text variant="meta" tone="text" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {t('meetups.day.also', { list: inWords(others) })}
          </Text>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingHorizontal: PADDING, paddingVertical: 10 },
  title: { flexShrink: 1 },
  date: { flexShrink: 0 },
  note: { lineHeight: LANE_HEIGHT },
  tick: { flex: 1, fontSize: TICK_SIZE },
  lane: { minHeight: LANE_HEIGHT, justifyContent: 'center' },
  bar: { position: 'absolute', top: 0, bottom: 0, borderWidth: 1, borderRadius: radius.xs },
  dashed: { borderStyle: 'dashed' },
  label: { fontSize: FONT_SIZE, paddingHorizontal: INSET },
});
