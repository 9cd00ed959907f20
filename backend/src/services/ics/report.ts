import type { ImportReport, SkipReason } from '@porchlight/common/contracts/calendarFiles';
import { firstCharacters } from '@porchlight/common/contracts/fields';

const TITLES_SHOWN = 3;
const TITLE_LENGTH = 80;

export const emptyReport = (): ImportReport => ({
  importId: null,
  added: 0,
  updated: 0,
  skipped: 0,
  reasons: [],
  shortened: 0,
});

export function noteSkipped(report: ImportReport, reason: SkipReason, title: string): void {
  let line = report.reasons.find((other) => other.reason === reason);
  if (!line) report.reasons.push((line = { reason, count: 0, titles: [] }));
  report.skipped++;
  line.count++;
  if (title && line.titles.length < TITLES_SHOWN) line.titles.push(firstCharacters(title, TITLE_LENGTH));
}
