import type { ImportReport, NamedOutcome, SkipReason } from '@porchlight/common/contracts/calendarFiles';
import { truncate } from '@porchlight/common/contracts/fields';

const TITLES_SHOWN = 3;
const TITLES_NAMED = 100;
const TITLE_LENGTH = 80;

export const emptyReport = (): ImportReport => ({
  importId: null,
  added: 0,
  restored: 0,
  updated: 0,
  removed: 0,
  skipped: 0,
  outdated: 0,
  titles: { updated: [], restored: [], removed: [], outdated: [] },
  reasons: [],
  shortened: 0,
});

export function noteSkipped(report: ImportReport, reason: SkipReason, title: string): void {
  let line = report.reasons.find((other) => other.reason === reason);
  if (!line) report.reasons.push((line = { reason, count: 0, titles: [] }));
  report.skipped++;
  line.count++;
  if (title && line.titles.length < TITLES_SHOWN) line.titles.push(truncate(title, TITLE_LENGTH));
}

export type Outcome = 'added' | NamedOutcome | SkipReason;

const isNamed = (report: ImportReport, outcome: Outcome): outcome is NamedOutcome => outcome in report.titles;

export function noteOutcome(report: ImportReport, outcome: Outcome, title: string): void {
  if (outcome === 'added' || outcome === 'restored') report.added++;
  if (outcome === 'outdated') noteSkipped(report, 'unchanged', '');
  if (isNamed(report, outcome)) {
    if (++report[outcome] <= TITLES_NAMED) report.titles[outcome].push(truncate(title, TITLE_LENGTH));
  } else if (outcome !== 'added') {
    noteSkipped(report, outcome, title);
  }
}
