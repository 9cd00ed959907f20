import { dateWords } from '../../utils/dates';
import { translator } from '../../utils/language';

const counts: Record<string, string> = {};

/** What a screen reader says of a day. A grid asks for up to 42 at once, so each count is translated only once. */
export function dayLabel(day: string, count: number): string {
  const date = dateWords().longDay(day);
  if (!count) return date;
  return `${date}, ${(counts[translator.language + count] ??= translator.t('calendar.entries', { count }))}`;
}
